import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text, type TextProps } from 'react-native-svg';
import type { Spot } from '@/src/domain/shapes/viewport';

/** A browser would draw SVG text in its serif. */
const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, sans-serif',
});

type SketchTextProps = Spot & Omit<TextProps, keyof Spot | 'fontSize'> & { fontSize?: number };

/** Text in a drawing, centred on a spot. */
export function SketchText({ x, y, fontSize = 12, ...text }: SketchTextProps): ReactNode {
  return (
    <Text
      x={x}
      y={y + fontSize * 0.35}
      fontSize={fontSize}
      fontFamily={fontFamily}
      textAnchor="middle"
      {...text}
    />
  );
}
