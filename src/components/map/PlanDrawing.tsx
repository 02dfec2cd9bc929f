import { Fragment, memo, type ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { LINE_HEIGHT, type Label } from '@/src/domain/map/labels';
import type { Stroke } from '@/src/domain/map/scene';
import { gridData, pathData } from '@/src/domain/shapes/drawing';
import type { Viewport } from '@/src/domain/shapes/viewport';
import { signedArea } from '@/src/domain/survey/outline';
import { useTheme } from '@/src/hooks/useTheme';
import { SketchText } from '../shapes/SketchText';
import { dotLooks, labelLooks, strokeLooks, type Drawing } from './surface';

function strokeData(view: Viewport, { type, places }: Stroke): string {
  if (type !== 'polygon') return pathData(view, places);
  // In one path, an outline that ran the other way would cut a hole in the one around it.
  return pathData(view, signedArea(places) < 0 ? [...places].reverse() : places, true);
}

function PlanLabel({ view, label }: { view: Viewport; label: Label }): ReactNode {
  const { colours } = useTheme();
  const { lines, rank, middle, width, height } = label;
  const { ink, fontWeight } = labelLooks[rank];
  const { x, y } = view.toSpot(middle);
  const top = y - height / 2;
  return (
    <>
      <Rect
        x={x - width / 2}
        y={top}
        width={width}
        height={height}
        rx={4}
        fill={colours.surface}
        opacity={0.8}
      />
      {lines.map((line, at) => (
        <SketchText
          key={at}
          x={x}
          y={top + (at + 0.5) * LINE_HEIGHT}
          fill={colours[ink]}
          fontWeight={fontWeight}
        >
          {line}
        </SketchText>
      ))}
    </>
  );
}

/** All that looks alike shares one path, so thousands of points are still a few elements. */
export const PlanDrawing = memo(function PlanDrawing({ view, strokes, dots, labels }: Drawing): ReactNode {
  const { colours } = useTheme();
  return (
    <Svg width={view.width} height={view.height}>
      <Path d={gridData(view)} stroke={colours.border} strokeOpacity={0.7} />
      <G strokeLinecap="round" strokeLinejoin="round">
        {Object.entries(strokeLooks).map(([type, { ink, width, fillOpacity }]) => (
          <Path
            key={type}
            d={strokes.map((stroke) => (stroke.type === type ? strokeData(view, stroke) : '')).join('')}
            stroke={colours[ink]}
            strokeWidth={width}
            fill={fillOpacity > 0 ? colours[ink] : 'none'}
            fillOpacity={fillOpacity}
          />
        ))}
        {Object.entries(dotLooks).map(([type, { ring, core, radius }]) => {
          const data = dots
            .map((dot) => (dot.type === type ? `${pathData(view, [dot.at])}h0.1` : ''))
            .join('');
          return (
            <Fragment key={`${type} dots`}>
              <Path d={data} stroke={colours[ring]} strokeWidth={2 * radius + 2} />
              <Path d={data} stroke={colours[core]} strokeWidth={2 * radius - 2} />
            </Fragment>
          );
        })}
      </G>
      {labels.map((label, at) => (
        <PlanLabel key={at} view={view} label={label} />
      ))}
    </Svg>
  );
});
