import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { verticesOf, type Shape } from '@/src/domain/shapes/shape';
import { fitViewport } from '@/src/domain/shapes/viewport';
import { ShapeLayer } from './ShapeLayer';

interface ThumbnailProps {
  shapes: readonly Shape[];
  size: number;
}

/** A small square plan for a list row. */
export const Thumbnail = memo(function Thumbnail({ shapes, size }: ThumbnailProps): ReactNode {
  const view = fitViewport(verticesOf(shapes), { width: size, height: size, margin: size / 6 });
  return (
    <View aria-hidden className="rounded-lg bg-tint">
      <Svg width={size} height={size}>
        <ShapeLayer view={view} shapes={shapes} />
      </Svg>
    </View>
  );
});
