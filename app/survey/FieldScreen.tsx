import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CaptureStatus } from '@/src/components/rtk/CaptureStatus';
import { PoleButton } from '@/src/components/survey/PoleButton';
import { SourceWarning } from '@/src/components/survey/SourceWarning';
import type { SurveyPoint } from '@/src/contract/survey';
import type { Capture } from '@/src/hooks/rtk/useCapture';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';

interface FieldScreenProps {
  title: string;
  capture: Capture;
  /** Says where the work goes, beside the pole height. */
  place: ReactNode;
  /** The points that new ones will be compared with. */
  earlierPoints: readonly SurveyPoint[];
  buttons: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that is used with the pole in hand. It keeps the display on. */
export function FieldScreen({
  title,
  capture,
  place,
  earlierPoints,
  buttons,
  children,
}: FieldScreenProps): ReactNode {
  const navigation = useAppNavigation();
  // A browser may refuse the lock, and releasing it would then throw.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const footer = (
    <>
      <CaptureStatus capture={capture} onConnect={() => navigation.navigate('RtkConnect')} />
      {buttons}
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <View className="-mb-1 flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-[10rem] flex-1 items-start">{place}</View>
        <PoleButton />
      </View>
      <SourceWarning points={earlierPoints} />
      {children}
    </Screen>
  );
}
