import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Bearing } from '@/src/contract/common';
import type { Stance } from '@/src/contract/compass';
import { basicDial } from '@/src/domain/compass/dial';
import { useLiveFacing } from '@/src/hooks/compass/useLiveFacing';
import { Headline } from '../compass/Headline';
import { Live } from '../compass/Live';
import { LiveDial } from '../compass/LiveDial';
import { SensorNotices } from '../compass/SensorNotices';
import { StanceChoices } from '../compass/StanceChoices';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

const DIAL_SIZE = 260;

interface CompassSheetProps {
  onRead(facing: Bearing | null): void;
  onClose(): void;
}

/** The live compass. Its sensors run only while this is open. */
export function CompassSheet({ onRead, onClose }: CompassSheetProps): ReactNode {
  const { t } = useTranslation('study');
  const [stance, setStance] = useState<Stance>('lookingOut');
  const live = useLiveFacing({ sight: 'edge', north: 'magnetic', stance });

  function take(facing: Bearing | null): void {
    onRead(facing);
    onClose();
  }

  const footer = (
    <Live of={live.facingAtom}>
      {(facing) => (
        <Button
          icon="checkmark"
          label={t('entry.use')}
          disabled={!facing}
          onPress={() => take(facing)}
          className="grow"
        />
      )}
    </Live>
  );
  return (
    <Sheet title={t('entry.compass')} footer={footer} onClose={onClose}>
      <SensorNotices />
      <Live of={live.facingAtom}>{(facing) => <Headline facing={facing} figure="facing" />}</Live>
      <StanceChoices bare value={stance} onChange={setStance} />
      <View className="items-center">
        <LiveDial live={live} design={basicDial} size={DIAL_SIZE} />
      </View>
    </Sheet>
  );
}
