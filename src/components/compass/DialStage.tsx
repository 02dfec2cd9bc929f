import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { DialDesign } from '@/src/domain/compass/dial';
import type { LiveFacing } from '@/src/hooks/compass/useLiveFacing';
import { IconButton } from '../ui/Button';
import { BubbleLevel } from './BubbleLevel';
import { LiveDial } from './LiveDial';

const MOST_ZOOM = 2.4;
const CORNER = 'absolute rounded-full border border-border bg-surface';

interface DialStageProps {
  live: LiveFacing;
  design: DialDesign;
  size: number;
  /** Where the facing is, which stays in view when the dial is magnified. */
  facingEnd: 'top' | 'bottom';
  onType(): void;
  onRings(): void;
}

/** The dial with its tools in the corners. A pinch stretches it, and on release it is drawn sharp at the new size. */
export function DialStage({ live, design, size, facingEnd, onType, onRings }: DialStageProps): ReactNode {
  const { t } = useTranslation('compass');
  const [zoom, setZoom] = useState(1);
  const stretch = useSharedValue(1);
  const stretched = useAnimatedStyle(() => ({ transform: [{ scale: stretch.get() }] }));
  useLayoutEffect(() => stretch.set(1), [stretch, zoom]);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate(({ scale }) => stretch.set(clamp(zoom * scale, 1, MOST_ZOOM) / zoom))
    .onEnd(({ scale }) => setZoom(clamp(zoom * scale, 1, MOST_ZOOM)));
  const magnified = zoom > 1;

  return (
    <View className="self-center" style={{ width: size, height: size }}>
      <GestureDetector gesture={pinch} touchAction="pan-y">
        <View collapsable={false} className="flex-1 overflow-hidden rounded-lg">
          <Animated.View
            style={[
              {
                position: 'absolute',
                left: (size * (1 - zoom)) / 2,
                [facingEnd]: 0,
                transformOrigin: facingEnd,
              },
              stretched,
            ]}
          >
            <LiveDial live={live} design={design} size={size * zoom} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute left-0 top-0">
        <BubbleLevel motion={live} />
      </View>
      <IconButton
        icon={magnified ? 'contract' : 'search'}
        label={t(magnified ? 'whole_dial' : 'magnify')}
        onPress={() => setZoom(magnified ? 1 : MOST_ZOOM)}
        className={`right-0 top-0 ${CORNER}`}
      />
      <IconButton
        icon="keypad"
        label={t('typed.open')}
        onPress={onType}
        className={`bottom-0 left-0 ${CORNER}`}
      />
      <IconButton
        icon="layers"
        label={t('rings.title')}
        onPress={onRings}
        className={`bottom-0 right-0 ${CORNER}`}
      />
    </View>
  );
}
