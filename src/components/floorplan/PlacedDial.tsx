import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { DIAL_VIEW_BOX } from '@/src/domain/compass/dial';
import { KNOB_REACH, knobOf, projectionOf } from '@/src/domain/floorplan/handling';
import { hubMarks, planDial } from '@/src/domain/floorplan/marks';
import { discOf, type Overlay, type Placement } from '@/src/domain/floorplan/placement';
import type { PlanZoom } from '@/src/hooks/floorplan/usePlanZoom';
import { Dial } from '../compass/Dial';
import { DialFacing } from '../compass/DialBody';
import { Drawing } from '../compass/Drawing';
import { Icon } from '../ui/Icon';

/** A phone keeps each layer of the dial as a bitmap. Past this size it is stretched instead. */
const LARGEST_DRAWN = 720;

const aboutOrigin = (reach: number) => ({ position: 'absolute', left: -reach, top: -reach }) as const;

interface PlacedDialProps {
  overlay: Overlay;
  facingDeg: number | null;
  placement: SharedValue<Placement>;
  plan: PlanZoom;
}

/** The dial and its knob. A gesture only transforms them, and the dial is drawn afresh when it ends. */
export function PlacedDial({ overlay, facingDeg, placement, plan }: PlacedDialProps): ReactNode {
  const { image, picture, frame, view, settled } = plan;
  const resting = discOf(overlay, image, projectionOf(settled, image, picture, frame));
  const size = Math.min(LARGEST_DRAWN, 2 * Math.ceil(resting.radius));
  const hub = useMemo(() => hubMarks(overlay.sectors), [overlay.sectors]);
  const heading = useDerivedValue(() => -placement.get().rotationDeg);

  const dial = useAnimatedStyle(() => {
    const { x, y, radius } = discOf(placement.get(), image, view.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: (2 * radius) / size }] };
  });
  const knob = useAnimatedStyle(() => {
    const { x, y } = knobOf(discOf(placement.get(), image, view.get()), frame);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <Animated.View testID="placed-dial" style={[aboutOrigin(size / 2), { opacity: overlay.opacity }, dial]}>
        <Dial size={size} design={planDial} heading={heading} crossHair={false}>
          {facingDeg !== null && <DialFacing design={planDial} degrees={facingDeg} />}
          <Drawing marks={hub} viewBox={DIAL_VIEW_BOX} />
        </Dial>
      </Animated.View>
      <Animated.View testID="dial-knob" style={[aboutOrigin(KNOB_REACH), knob]}>
        <View className="m-[7px] h-[30px] w-[30px] items-center justify-center rounded-full border-2 border-surface bg-primary">
          <Icon name="resize" size={16} ink="onPrimary" />
        </View>
      </Animated.View>
    </>
  );
}
