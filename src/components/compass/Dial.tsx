import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { DialBody, rotorProps, type DialLook } from './DialBody';

interface Turning {
  /** The direction that is at the top, in degrees. It may run past 360. */
  heading: Readonly<SharedValue<number>>;
}

export function Rotor({ heading, children }: Turning & { children: ReactNode }): ReactNode {
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  return (
    <Animated.View {...rotorProps} style={[rotorProps.style, turned]}>
      {children}
    </Animated.View>
  );
}

/** The luopan, turned by a shared value without being rendered again. */
export function Dial({ heading, ...look }: DialLook & Turning): ReactNode {
  return <DialBody {...look} turn={(face) => <Rotor heading={heading}>{face}</Rotor>} />;
}
