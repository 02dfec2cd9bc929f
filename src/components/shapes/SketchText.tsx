import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text, type TextProps } from 'react-native-svg';
import type { Spot } from '@/src/domain/shapes/viewport';

const SIZE = 12;
/** A browser would draw SVG text in its serif. */
const fontFamily = Platform.select({ web: 'system-ui, sans-serif' });

/** Text in a drawing, centred on a spot. */
export function SketchText({ x, y, ...text }: Spot & Omit<TextProps, keyof Spot>): ReactNode {
  return (
    <Text x={x} y={y + SIZE * 0.35} fontSize={SIZE} fontFamily={fontFamily} textAnchor="middle" {...text} />
  );
}
