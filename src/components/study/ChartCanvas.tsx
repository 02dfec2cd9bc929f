import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Trigram } from '@/src/domain/bearings/trigrams';
import { boxPath } from '@/src/domain/compass/drawing';
import { Text } from '../ui/Text';

export const CANVAS_SIZE = 324;

/** A square drawing with its origin in the middle, above its legend. */
export function ChartCanvas({
  label,
  legend,
  children,
}: {
  label: string;
  legend: string;
  children: ReactNode;
}): ReactNode {
  const corner = -CANVAS_SIZE / 2;
  return (
    <View className="-mx-2 items-center gap-2">
      <View accessible role="img" aria-label={label} className="aspect-square w-full max-w-[420px]">
        <Svg width="100%" height="100%" viewBox={`${corner} ${corner} ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
          {children}
        </Svg>
      </View>
      <Text variant="caption" ink="secondary" className="max-w-[420px] px-2 text-center">
        {legend}
      </Text>
    </View>
  );
}

/** A trigram around the origin, its bottom line lowest. */
export function TrigramMark({
  trigram,
  fill,
  transform,
}: {
  trigram: Trigram;
  fill: string;
  transform: string;
}): ReactNode {
  const bars = trigram.lines.map((solid, at) => {
    const top = 3.6 - at * 5;
    return solid ? boxPath(-10, top, 20, 2.8) : boxPath(-10, top, 8, 2.8) + boxPath(2, top, 8, 2.8);
  });
  return (
    <G transform={transform}>
      <Path d={bars.join('')} fill={fill} />
    </G>
  );
}
