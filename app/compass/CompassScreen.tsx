import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { DialStage } from '@/src/components/compass/DialStage';
import { DirectionFigures } from '@/src/components/compass/DirectionFigures';
import { Headline } from '@/src/components/compass/Headline';
import { HeldStatus } from '@/src/components/compass/HeldStatus';
import { Live } from '@/src/components/compass/Live';
import { RingsSheet } from '@/src/components/compass/RingsSheet';
import { CalibrationNote, SensorNotices } from '@/src/components/compass/SensorNotices';
import { StanceChoices } from '@/src/components/compass/StanceChoices';
import { TypedBearingSheet } from '@/src/components/compass/TypedBearingSheet';
import { Button } from '@/src/components/ui/Button';
import type { IconName } from '@/src/components/ui/Icon';
import { Wrap } from '@/src/components/ui/Section';
import type { Observation } from '@/src/domain/compass/reading';
import { useCompass, type Compass } from '@/src/hooks/compass/useCompass';
import { useDialLayout } from '@/src/hooks/compass/useDialLayout';
import { useRings } from '@/src/hooks/compass/useRings';
import { useAccount } from '@/src/hooks/useServices';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { NorthRow } from './NorthRow';
import { SaveReadingSheet } from './SaveReadingSheet';

const ICONS_FIT_FROM = 350;

interface ActionsProps {
  compass: Compass;
  onCamera(): void;
  onSave(): void;
}

function Actions({ compass, onCamera, onSave }: ActionsProps): ReactNode {
  const { t } = useTranslation(['compass', 'common']);
  const { held, stance, setStance, lock, release } = compass;
  const hasReading = useAtomValue(useAccount().compass.statusAtom) === 'live' || held !== null;
  const { width } = useWindowDimensions();
  const ifRoom = (icon: IconName): IconName | undefined => (width >= ICONS_FIT_FROM ? icon : undefined);
  return (
    <View className="w-full gap-2">
      <StanceChoices bare value={stance} onChange={setStance} disabled={held?.source === 'typed'} />
      <Wrap>
        <Button
          variant="secondary"
          icon={ifRoom(held ? 'lock-open' : 'lock-closed')}
          label={t(held ? 'lock.release' : 'lock.take')}
          disabled={!hasReading}
          onPress={held ? release : lock}
          className="grow"
        />
        <Button
          variant="secondary"
          icon={ifRoom('camera')}
          label={t('camera.open')}
          onPress={onCamera}
          className="grow"
        />
        <Button
          icon="bookmark"
          label={t('common:save')}
          disabled={!hasReading}
          onPress={onSave}
          className="grow"
        />
      </Wrap>
    </View>
  );
}

export function CompassScreen({ navigation, route }: ScreenProps<'Compass'>): ReactNode {
  const { t } = useTranslation('compass');
  const buildingId = route.params?.buildingId;
  const compass = useCompass(buildingId);
  const rings = useRings();
  const { wide, dialSize } = useDialLayout();
  const [sheet, setSheet] = useState<'rings' | 'typed' | null>(null);
  const [unsaved, setUnsaved] = useState<Observation | null>(null);
  const { facingAtom, held, north, stance } = compass;
  const isTyped = held?.source === 'typed';

  const dial = (
    <DialStage
      live={compass}
      design={rings.design}
      size={dialSize}
      facingEnd={stance === 'lookingOut' ? 'top' : 'bottom'}
      onType={() => setSheet('typed')}
      onRings={() => setSheet('rings')}
    />
  );
  const actions = (
    <Actions
      compass={compass}
      onCamera={() => navigation.navigate('ArCompass', { buildingId, north })}
      onSave={() => setUnsaved(compass.observe())}
    />
  );

  return (
    <Screen title={t('title')} fullWidth={wide} footer={!wide && actions}>
      {!held && (
        <SensorNotices>
          <Button
            variant="secondary"
            icon="keypad"
            label={t('typed.instead')}
            onPress={() => setSheet('typed')}
            className="grow"
          />
        </SensorNotices>
      )}
      <View
        className={wide ? 'grow flex-row flex-wrap content-center items-center justify-evenly gap-4' : ''}
      >
        {wide && dial}
        <View className={`gap-2 ${wide ? 'min-w-[22.5rem] max-w-[26rem] flex-1' : ''}`}>
          <Live of={facingAtom}>
            {(facing) => <Headline facing={facing} figure={isTyped ? 'facing' : 'heading'} />}
          </Live>
          {!wide && dial}
          {held && <HeldStatus held={held} />}
          <Live of={facingAtom} turn={2}>
            {(facing) => <DirectionFigures facing={facing} indicative={!isTyped} />}
          </Live>
          <NorthRow compass={compass} />
          {wide && actions}
          {!held && <CalibrationNote />}
        </View>
      </View>
      {sheet === 'rings' && (
        <RingsSheet rings={rings} facingAtom={facingAtom} onClose={() => setSheet(null)} />
      )}
      {sheet === 'typed' && (
        <TypedBearingSheet north={north} onDone={compass.holdTyped} onClose={() => setSheet(null)} />
      )}
      {unsaved && (
        <SaveReadingSheet observation={unsaved} buildingId={buildingId} onClose={() => setUnsaved(null)} />
      )}
    </Screen>
  );
}
