import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { Easing, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Planar } from '@/src/domain/geodesy/plane';
import type { Size } from '@/src/domain/images/sizes';
import { panned, zoomed } from '@/src/domain/map/camera';
import type { Camera } from '@/src/domain/shapes/viewport';
import { useSteady } from '../useSteady';

/** A gloved thumb is slow. */
const LONGEST_TAP_MS = 3000;
const LEAST_FLING_SPEED = 300;
const GLIDE = { duration: 360, easing: Easing.out(Easing.cubic) };
/** A cubic ease starts at three times its mean speed, so the glide takes over at the finger's. */
const GLIDE_REACH_S = GLIDE.duration / 3000;

export function usePlanGesture(
  live: SharedValue<Camera>,
  { width, height }: Size,
  onRest: (camera: Camera) => void,
  onTap: (at: Planar) => void,
): ComposedGesture {
  const tell = useSteady(onTap);
  return useMemo(() => {
    const rest = (): void => {
      'worklet';
      scheduleOnRN(onRest, live.get());
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .minDistance(8)
      .onChange(({ changeX, changeY }) => live.set(panned(live.get(), { x: changeX, y: changeY })))
      .onEnd(({ velocityX, velocityY }) => {
        if (Math.hypot(velocityX, velocityY) < LEAST_FLING_SPEED) return rest();
        const end = panned(live.get(), { x: velocityX * GLIDE_REACH_S, y: velocityY * GLIDE_REACH_S });
        live.set(withTiming({ ...end }, GLIDE, rest));
      });

    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) =>
        live.set(zoomed(live.get(), scaleChange, { x: focalX - width / 2, y: focalY - height / 2 })),
      )
      .onEnd(() => rest());

    const tap = Gesture.Tap()
      .maxDuration(LONGEST_TAP_MS)
      .onStart(({ x, y }) => scheduleOnRN(tell, panned(live.get(), { x: width / 2 - x, y: height / 2 - y })));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [live, width, height, onRest, tell]);
}
