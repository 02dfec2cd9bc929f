import { memo, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Planar } from '@/src/domain/geodesy/plane';
import { edgeLabels, gridData } from '@/src/domain/shapes/drawing';
import { verticesOf, type Shape } from '@/src/domain/shapes/shape';
import { fitViewport, type Viewport } from '@/src/domain/shapes/viewport';
import { formatMetres } from '@/src/domain/survey/units';
import { useTheme } from '@/src/hooks/useTheme';
import { Panel } from '../ui/Panel';
import { ShapeLayer } from './ShapeLayer';
import { SketchText } from './SketchText';

interface DrawingProps {
  shapes: readonly Shape[];
  /** Writes the length beside each edge. */
  dimensioned?: boolean;
  /** False draws the points as dots. */
  numbered?: boolean;
}

const Drawing = memo(function Drawing({
  view,
  shapes,
  dimensioned,
  numbered = true,
}: DrawingProps & { view: Viewport }): ReactNode {
  const { colours } = useTheme();
  const labels = shapes.flatMap((shape) =>
    dimensioned && (shape.type === 'line' || shape.type === 'polygon') ? edgeLabels(view, shape) : [],
  );
  const northX = view.width - 20;
  return (
    <Svg width={view.width} height={view.height}>
      <Path d={gridData(view)} stroke={colours.border} strokeOpacity={0.7} />
      <SketchText x={northX} y={16} fill={colours.secondary}>
        N
      </SketchText>
      <Path d={`M${northX} 26l6 16l-6 -4l-6 4Z`} fill={colours.secondary} />
      <ShapeLayer view={view} shapes={shapes} numbered={numbered} />
      {labels.map(({ x, y, anchor, lengthM }, at) => (
        <SketchText key={at} x={x} y={y} textAnchor={anchor} fill={colours.secondary}>
          {formatMetres(lengthM)}
        </SketchText>
      ))}
    </Svg>
  );
});

interface SketchProps extends DrawingProps {
  label: string;
  height: number;
  margin?: number;
  /** What to fit in view, in place of all the shapes. */
  focus?: readonly Planar[];
  /** Views to lay over the drawing. */
  children?(view: Viewport): ReactNode;
}

/** Shapes on squared paper, north up. */
export function Sketch({ label, height, margin = 28, focus, children, ...drawing }: SketchProps): ReactNode {
  const [width, setWidth] = useState(0);
  const view = useMemo(
    () => fitViewport(focus ?? verticesOf(drawing.shapes), { width, height, margin }),
    [drawing.shapes, focus, width, height, margin],
  );
  return (
    <Panel>
      <View
        accessible
        role="img"
        aria-label={label}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <Drawing view={view} {...drawing} />}
      </View>
      {width > 0 && children?.(view)}
    </Panel>
  );
}
