import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import {
  crossHairMarks,
  DIAL_VIEW_BOX,
  faceMarks,
  facingMarks,
  needleMarks,
  type DialDesign,
} from '@/src/domain/compass/dial';
import type { Mark } from '@/src/domain/compass/drawing';
import { Drawing } from './Drawing';

/** Lets a browser paint a layer once and then only turn it, whatever changes around it. */
const paintedOnce = Platform.select({
  web: { willChange: 'transform', contain: 'strict', userSelect: 'none' } as ViewStyle,
});

function Layer({ marks }: { marks: readonly Mark[] }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, paintedOnce]}>
      <Drawing marks={marks} viewBox={DIAL_VIEW_BOX} />
    </View>
  );
}

/** Lights the cells of a facing. It is a child of the dial, so that it can change without the dial drawing again. */
export function DialFacing({ design, degrees }: { design: DialDesign; degrees: number }): ReactNode {
  return <Layer marks={useMemo(() => facingMarks(design, degrees), [design, degrees])} />;
}

interface DialProps {
  size: number;
  /** Keep its identity: a new object draws the face again. */
  design: DialDesign;
  /** The direction that is at the top, in degrees. It may run past 360. */
  heading: Readonly<SharedValue<number>>;
  /** Where the needle lies on the face. Null draws none. */
  needleDeg?: number | null;
  crossHair?: boolean;
  /** Turns with the face. */
  children?: ReactNode;
}

/** The luopan. It turns without being rendered again, and takes no touches. */
export function Dial({
  size,
  design,
  heading,
  needleDeg = 0,
  crossHair = true,
  children,
}: DialProps): ReactNode {
  const face = useMemo(() => faceMarks(design), [design]);
  const needle = useMemo(
    () => (needleDeg === null ? [] : needleMarks(design, needleDeg)),
    [design, needleDeg],
  );
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));

  return (
    <View aria-hidden pointerEvents="none" style={{ width: size, height: size, overflow: 'hidden' }}>
      <Animated.View testID="dial" style={[StyleSheet.absoluteFill, paintedOnce, turned]}>
        <Layer marks={face} />
        {needle.length > 0 && <Layer marks={needle} />}
        {children}
      </Animated.View>
      {crossHair && <Layer marks={crossHairMarks} />}
    </View>
  );
}
