import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CameraRefused } from '@/src/components/compass/CameraRefused';
import { SensorNotices } from '@/src/components/compass/SensorNotices';
import { StanceChoices } from '@/src/components/compass/StanceChoices';
import { Viewfinder } from '@/src/components/compass/Viewfinder';
import { BuildingPicker } from '@/src/components/projects/BuildingPicker';
import { PlaceButton } from '@/src/components/projects/PlaceButton';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { Loading } from '@/src/components/ui/Progress';
import { useCameraAccess } from '@/src/hooks/compass/useCameraAccess';
import { useLiveFacing } from '@/src/hooks/compass/useLiveFacing';
import { useObserve } from '@/src/hooks/compass/useObserve';
import { usePhotoStance } from '@/src/hooks/compass/usePhotoStance';
import { useShutter, type Shoot } from '@/src/hooks/compass/useShutter';
import { useChosenBuilding } from '@/src/hooks/projects/useChosen';
import { useSetting } from '@/src/hooks/useSaved';
import { useAccount } from '@/src/hooks/useServices';
import { northSetting } from '@/src/services/settings';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';

interface ArCompassProps {
  buildingId?: string;
  north?: string;
  onFailure(): void;
}

function ArCompass({ buildingId, north: askedNorth, onFailure }: ArCompassProps): ReactNode {
  const { t } = useTranslation('compass');
  const [usualNorth] = useSetting(northSetting);
  const north = askedNorth === 'true' || askedNorth === 'magnetic' ? askedNorth : usualNorth;
  const { project, building, choose } = useChosenBuilding(buildingId);
  const [stance, setStance] = usePhotoStance(building?.id);
  const live = useLiveFacing({ sight: 'lens', north, stance: stance ?? 'lookingOut' });
  const shutter = useShutter(useObserve(live, 'camera', building?.id));
  const isLive = useAtomValue(useAccount().compass.statusAtom) === 'live';
  const [camera, setCamera] = useState<{ shoot: Shoot } | null>(null);
  const [picking, setPicking] = useState(false);

  const footer = building ? (
    <View className="w-full gap-2">
      {!stance && <Notice icon="help-circle" title={t('stance.question')} text={t('stance.why')} />}
      <StanceChoices bare value={stance} onChange={setStance} />
      <Button
        icon="camera"
        label={t('camera.shutter')}
        busy={shutter.busy}
        disabled={!camera || !stance || !isLive}
        onPress={() => camera && shutter.run(camera.shoot, building)}
      />
    </View>
  ) : (
    <Button
      icon="folder"
      label={t('camera.choose_building')}
      onPress={() => setPicking(true)}
      className="grow"
    />
  );

  return (
    <Screen title={t('camera.title')} footer={footer}>
      {building && <PlaceButton project={project} building={building} onPress={() => setPicking(true)} />}
      <Viewfinder live={live} onReady={setCamera} onFailure={onFailure}>
        <SensorNotices />
      </Viewfinder>
      {picking && <BuildingPicker value={building?.id} onPick={choose} onClose={() => setPicking(false)} />}
    </Screen>
  );
}

export function ArCompassScreen({ route }: ScreenProps<'ArCompass'>): ReactNode {
  const { t } = useTranslation('compass');
  const { state, ask, fail } = useCameraAccess();
  if (state === 'granted') return <ArCompass {...route.params} onFailure={fail} />;
  return (
    <Screen title={t('camera.title')}>
      {state === 'asking' ? <Loading /> : <CameraRefused reason={state} onRetry={ask} />}
    </Screen>
  );
}
