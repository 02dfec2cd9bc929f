import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { pathData, shapeData } from '@/src/domain/shapes/drawing';
import type { PointShape, Shape } from '@/src/domain/shapes/shape';
import type { Viewport } from '@/src/domain/shapes/viewport';
import { shortName } from '@/src/domain/survey/units';
import { useTheme } from '@/src/hooks/useTheme';
import { SketchText } from './SketchText';

const RADIUS = 11;
/** More markers than this would hide the drawing, so they become dots. */
const MOST_MARKERS = 40;

/** A disc for a captured point and a hollow square for a constructed one; grey when outside the outline. */
function Marker({ view, shape }: { view: Viewport; shape: PointShape }): ReactNode {
  const { colours } = useTheme();
  const [point] = shape.vertices;
  const { x, y } = view.toSpot(point);
  const ink = point.referenceOnly ? colours.secondary : colours.primary;
  const half = RADIUS - 1;
  return (
    <>
      {shape.constructed ? (
        <Rect
          x={x - half}
          y={y - half}
          width={2 * half}
          height={2 * half}
          rx={3}
          fill={colours.surface}
          stroke={ink}
          strokeWidth={2}
        />
      ) : (
        <Circle cx={x} cy={y} r={RADIUS} fill={ink} />
      )}
      <SketchText x={x} y={y} fontWeight="bold" fill={shape.constructed ? ink : colours.onPrimary}>
        {shortName(shape.name)}
      </SketchText>
    </>
  );
}

interface ShapeLayerProps {
  view: Viewport;
  shapes: readonly Shape[];
  /** Draws points as numbered markers. */
  numbered?: boolean;
}

/** The shapes, inside an `Svg`. All those of one type share a path, so a large site is still a few elements. */
export function ShapeLayer({ view, shapes, numbered }: ShapeLayerProps): ReactNode {
  const { colours } = useTheme();
  const points = shapes.filter((shape) => shape.type === 'point');
  const marked = numbered && points.length <= MOST_MARKERS;
  const data: Record<Shape['type'], string> = {
    polygon: '',
    line: '',
    axis: '',
    facing: '',
    place: '',
    point: '',
  };
  for (const shape of shapes) {
    const isDot = shape.type === 'point' || shape.type === 'place';
    data[shape.type] += isDot ? `${pathData(view, shape.vertices)}h0.1` : shapeData(view, shape);
  }
  const weight = numbered ? 2 : 1.5;

  return (
    <>
      <G
        fill="none"
        stroke={colours.primary}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={data.polygon} fill={colours.primary} fillOpacity={0.14} />
        <Path d={data.line + data.axis} />
        <Path d={data.facing} stroke={colours.danger} />
        <Path d={data.place + (marked ? '' : data.point)} strokeWidth={3 * weight} />
      </G>
      {marked && points.map((shape) => <Marker key={shape.key} view={view} shape={shape} />)}
    </>
  );
}
