import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { adjusted, dragged, gripAt, pixelAt, projectionOf, type Grip } from '@/src/domain/floorplan/handling';
import type { Tap } from '@/src/domain/floorplan/marking';
import { discOf, type Placement, type Projection } from '@/src/domain/floorplan/placement';
import { heldInFrame } from '@/src/domain/images/zoom';
import { useSteady } from '../useSteady';
import type { PlanZoom } from './usePlanZoom';

/** How far a tap may wander, and how near two taps count as one place, in points. */
const TAP_SLACK = 10;
const LONGEST_TAP_MS = 1500;

export interface StageListeners {
  onPlace(placement: Placement): void;
  onTap(tap: Tap): void;
}

/** A gesture that starts on the dial handles the dial, and any other the plan. While marking there is no dial. */
export function useStageGesture(
  placement: SharedValue<Placement>,
  { zoom, image, picture, frame, zoomedBy, settle }: PlanZoom,
  marking: boolean,
  listeners: StageListeners,
): ComposedGesture {
  const grip = useSharedValue<Grip>('plan');
  const onPlace = useSteady(listeners.onPlace);
  const onTap = useSteady(listeners.onTap);

  return useMemo(() => {
    const view = (): Projection => {
      'worklet';
      return projectionOf(zoom.get(), image, picture, frame);
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .minDistance(marking ? TAP_SLACK : 2)
      .onBegin((spot) =>
        grip.set(marking ? 'plan' : gripAt(spot, discOf(placement.get(), image, view()), frame)),
      )
      .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
        if (grip.get() === 'plan') {
          const now = zoom.get();
          return zoom.set(heldInFrame({ ...now, x: now.x + changeX, y: now.y + changeY }, picture, frame));
        }
        if (numberOfPointers > 1) grip.set('middle');
        const drag = { grip: grip.get(), from: { x: x - changeX, y: y - changeY }, to: { x, y } };
        placement.set(dragged(placement.get(), drag, view(), image));
      })
      .onFinalize(() =>
        grip.get() === 'plan' ? scheduleOnRN(settle, zoom.get()) : scheduleOnRN(onPlace, placement.get()),
      );

    const pinch = Gesture.Pinch().onChange(({ scaleChange: factor, focalX, focalY }) => {
      if (grip.get() !== 'plan') return placement.set(adjusted(placement.get(), { factor }, image));
      zoom.set(zoomedBy(zoom.get(), factor, { x: focalX - frame.width / 2, y: focalY - frame.height / 2 }));
    });

    const twist = Gesture.Rotation().onChange(({ rotationChange }) => {
      const turnDeg = (rotationChange * 180) / Math.PI;
      if (grip.get() !== 'plan') placement.set(adjusted(placement.get(), { turnDeg }, image));
    });

    const tap = Gesture.Tap()
      .withTestId('plan-tap')
      .maxDuration(LONGEST_TAP_MS)
      .onStart((spot) =>
        scheduleOnRN(onTap, { ...pixelAt(spot, view(), image), reach: TAP_SLACK / view().scale }),
      );

    return Gesture.Race(Gesture.Simultaneous(pan, pinch, twist), tap);
  }, [placement, grip, zoom, image, picture, frame, zoomedBy, settle, marking, onPlace, onTap]);
}
