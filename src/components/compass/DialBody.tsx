import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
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

/** For the view that turns the face. */
export const rotorProps = { testID: 'dial', style: [StyleSheet.absoluteFill, paintedOnce] };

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

export interface DialLook {
  size: number;
  /** Keep its identity: a new object draws the face again. */
  design: DialDesign;
  /** Where the needle lies on the face. Null draws none. */
  needleDeg?: number | null;
  crossHair?: boolean;
  /** Turns with the face. */
  children?: ReactNode;
}

export interface DialBodyProps extends DialLook {
  /** Wraps the face in the view that turns it. */
  turn(face: ReactNode): ReactNode;
}

/** The one luopan of Home, the compass, the camera and the floor plan. It takes no touches. */
export function DialBody({
  size,
  design,
  turn,
  needleDeg = 0,
  crossHair = true,
  children,
}: DialBodyProps): ReactNode {
  const face = useMemo(() => faceMarks(design), [design]);
  const needle = useMemo(
    () => (needleDeg === null ? [] : needleMarks(design, needleDeg)),
    [design, needleDeg],
  );

  return (
    <View aria-hidden pointerEvents="none" style={{ width: size, height: size, overflow: 'hidden' }}>
      {turn(
        <>
          <Layer marks={face} />
          {needle.length > 0 && <Layer marks={needle} />}
          {children}
        </>,
      )}
      {crossHair && <Layer marks={crossHairMarks} />}
    </View>
  );
}
