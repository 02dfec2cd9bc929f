import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Position } from '@/src/contract/common';
import { zoomed } from '@/src/domain/map/camera';
import type { Camera, Viewport } from '@/src/domain/shapes/viewport';
import { useCameraLink } from '@/src/hooks/map/useCameraLink';
import { useLiveSpot } from '@/src/hooks/map/useLiveSpot';
import { usePlanGesture } from '@/src/hooks/map/usePlanGesture';
import { useWheelZoom } from '@/src/hooks/useWheelZoom';
import { PlanDrawing } from './PlanDrawing';
import { OVERSCAN, useDrawing, type SurfaceProps } from './surface';

/** Lets a browser move the finished picture without painting it again. */
const ownLayer = Platform.select({ web: { willChange: 'transform', contain: 'strict' } as ViewStyle });
const MOST_STRETCH = 2;

function LiveDot({ origin, view }: { origin: Position; view: Viewport }): ReactNode {
  const { t } = useTranslation('map');
  const live = useLiveSpot(origin);
  if (!live) return null;
  const { x, y } = view.toSpot(live);
  return (
    <View
      accessible
      role="img"
      aria-label={t('you')}
      className="absolute h-[34px] w-[34px] items-center justify-center rounded-full bg-position/20"
      style={{ left: x - 17, top: y - 17 }}
    >
      <View className="h-[18px] w-[18px] rounded-full border-2 border-surface bg-position" />
    </View>
  );
}

/** The plan as drawn for one camera. A gesture slides and stretches it, and asks for another when it wears out. */
function PlanSheet({ live, onCamera, ...surface }: SurfaceProps & { live: SharedValue<Camera> }): ReactNode {
  const { camera, size, content } = surface;
  const drawing = useDrawing(surface);
  const { width, height } = drawing.view;

  function shiftTo(now: Camera): { x: number; y: number; stretch: number } {
    'worklet';
    return {
      x: (camera.e - now.e) * now.scale,
      y: (now.n - camera.n) * now.scale,
      stretch: now.scale / camera.scale,
    };
  }

  const moved = useAnimatedStyle(() => {
    const { x, y, stretch } = shiftTo(live.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: stretch }] };
  });

  useAnimatedReaction(
    () => {
      const { x, y, stretch } = shiftTo(live.get());
      const covers =
        width * stretch - 2 * Math.abs(x) >= size.width && height * stretch - 2 * Math.abs(y) >= size.height;
      return covers && stretch <= MOST_STRETCH;
    },
    (serves, served) => {
      if (served && !serves) scheduleOnRN(onCamera, live.get());
    },
  );

  return (
    <Animated.View
      pointerEvents="none"
      style={[{ position: 'absolute', left: -OVERSCAN, top: -OVERSCAN, width, height }, ownLayer, moved]}
    >
      <PlanDrawing {...drawing} />
      <LiveDot origin={content.origin} view={drawing.view} />
    </Animated.View>
  );
}

/** The site on squared paper, in metres east and north. It needs no key and no network. */
export function PlanView(surface: SurfaceProps): ReactNode {
  const { camera, size, onCamera, onTap } = surface;
  const live = useSharedValue(camera);
  const report = useCameraLink(camera, onCamera, (wanted) => live.set(wanted));
  const gesture = usePlanGesture(live, size, report, onTap);
  const frame = useWheelZoom(live, zoomed, report);

  return (
    <View ref={frame} className="absolute inset-0 bg-surface">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
          {/* A new sheet brings its own transform, so the picture and its place change in the same frame. */}
          <PlanSheet
            key={`${camera.e} ${camera.n} ${camera.scale}`}
            {...surface}
            live={live}
            onCamera={report}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
