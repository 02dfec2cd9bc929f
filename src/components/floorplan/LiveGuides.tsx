import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { PathMark } from '@/src/domain/compass/drawing';
import { guideMarks, type Guides } from '@/src/domain/floorplan/guides';
import { AS_IT_IS, type Placement } from '@/src/domain/floorplan/placement';
import type { PlanZoom } from '@/src/hooks/floorplan/usePlanZoom';

const PEN = 1.1;
const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LivePathProps {
  look: PathMark;
  marks: Readonly<SharedValue<PathMark[]>>;
  at: number;
}

function LivePath({ look: { fill = 'none', stroke, strokeWidth }, marks, at }: LivePathProps): ReactNode {
  const data = useAnimatedProps(() => ({ d: marks.get()[at]?.d || 'M0 0' }));
  return <AnimatedPath animatedProps={data} fill={fill} stroke={stroke} strokeWidth={strokeWidth} />;
}

interface LiveGuidesProps {
  guides: Guides;
  resting: Placement;
  placement: SharedValue<Placement>;
  plan: PlanZoom;
}

/** Drawn in the frame's own points, so that lines stay thin and sharp at any zoom. */
export function LiveGuides({
  guides,
  resting,
  placement,
  plan: { view, frame },
}: LiveGuidesProps): ReactNode {
  const marks = useDerivedValue(() => guideMarks(guides, placement.get(), view.get(), PEN));
  return (
    <Svg {...frame} style={StyleSheet.absoluteFill}>
      {guideMarks(guides, resting, AS_IT_IS, PEN).map((look, at) => (
        <LivePath key={at} look={look} marks={marks} at={at} />
      ))}
    </Svg>
  );
}
