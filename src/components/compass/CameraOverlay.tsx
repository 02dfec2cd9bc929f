import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RecordedFacing } from '@/src/contract/compass';
import { directionOf, divisionWordingOf, wordingOf } from '@/src/domain/bearings/direction';
import { clearDial } from '@/src/domain/compass/dial';
import { dialColours } from '@/src/domain/compass/dialColours';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import type { LiveFacing } from '@/src/hooks/compass/useLiveFacing';
import { Serif } from '../bearings/Serif';
import { Text } from '../ui/Text';
import { Live } from './Live';
import { LiveDial } from './LiveDial';

function Readout({ facing }: { facing: RecordedFacing }): ReactNode {
  const { t } = useTranslation('compass');
  const text = useBearingText();
  const direction = directionOf(facing.degrees);
  const { division, leaning, voidLine } = direction;
  return (
    <View role="group" aria-label={t('reading.title')} className="items-center bg-black/70 px-2 py-2">
      <Text variant="heading" ink="white" numeric className="text-center">
        {t('camera.facing', { bearing: text.bearing(facing) })}
      </Text>
      <Text ink="white" className="text-center">
        <Serif>{`${wordingOf(direction)} ${divisionWordingOf(direction)}`}</Serif>
      </Text>
      <Text variant="caption" ink="white" numeric className="text-center">
        {voidLine ? text.voidLine(voidLine) : text.leaning(leaning)}
        {'\n'}
        {t('camera.division', { index: division.index })}
      </Text>
    </View>
  );
}

/** No platform tells the field of view, so only the centre line claims to match the picture. */
export function CameraOverlay({ live }: { live: LiveFacing }): ReactNode {
  const [size, setSize] = useState(0);
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      >
        <View className="absolute inset-0 items-center justify-center">
          <View className="absolute h-full w-px" style={{ backgroundColor: dialColours.thread }} />
          <LiveDial live={live} design={clearDial} size={size} />
        </View>
      </View>
      <Live of={live.facingAtom}>{(facing) => facing && <Readout facing={facing} />}</Live>
    </View>
  );
}
