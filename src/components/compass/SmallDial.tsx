import { useEffect, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import type { DialDesign } from '@/src/domain/compass/dial';
import type { ShownFacing } from '@/src/hooks/compass/useShownFacing';
import { useInView } from '@/src/hooks/useInView';
import { useAccount } from '@/src/hooks/useServices';
import { rotorProps } from './DialBody';
import { FacingDial } from './FacingDial';

const design: DialDesign = { rings: ['trigrams', 'earth'], clear: false };

/** Home's dial. React Native's own animated value turns it, which keeps Reanimated out of the first web load. */
export function SmallDial({ shown, size }: { shown: ShownFacing; size: number }): ReactNode {
  const { compass } = useAccount();
  const inView = useInView();
  const [heading] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (inView) return compass.watch('edge', ({ degrees }) => heading.setValue(degrees + shown.needleDeg));
  }, [compass, inView, heading, shown.needleDeg]);

  const rotate = heading.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] });
  const turn = (face: ReactNode): ReactNode => (
    <Animated.View {...rotorProps} style={[rotorProps.style, { transform: [{ rotate }] }]}>
      {face}
    </Animated.View>
  );
  return <FacingDial shown={shown} design={design} size={size} turn={turn} />;
}
