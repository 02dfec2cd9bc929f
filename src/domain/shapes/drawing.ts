import { planarDistance, type Planar } from '../geodesy/plane';
import { pairsOf, signedArea } from '../survey/outline';
import type { ArrowShape, PathShape } from './shape';
import { roundStep, type Spot, type Viewport } from './viewport';

const LEAST_GRID_GAP = 22;
const SHORTEST_LABELLED_EDGE = 64;
const LABEL_GAP = 9;

/** Where an edge's length is written. `y` is the middle of the text. */
export interface EdgeLabel extends Spot {
  lengthM: number;
  anchor: 'start' | 'middle' | 'end';
}

/** SVG path data through some places. */
export function pathData(view: Viewport, places: readonly Planar[], closed = false): string {
  const steps = places.map(view.toSpot).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${steps.join('L')}${closed ? 'Z' : ''}`;
}

/** SVG path data for a line, a polygon or an arrow with its head. */
export function shapeData(view: Viewport, shape: PathShape | ArrowShape): string {
  const head = 'head' in shape ? pathData(view, shape.head) : '';
  return pathData(view, shape.vertices, shape.type === 'polygon') + head;
}

/** SVG path data for a grid at round numbers of metres. */
export function gridData({ width, height, scale, toSpot }: Viewport): string {
  const gap = roundStep(LEAST_GRID_GAP / scale) * scale;
  const zero = toSpot({ e: 0, n: 0 });
  let data = '';
  for (let x = zero.x % gap; x < width; x += gap) data += `M${x.toFixed(1)} 0V${height}`;
  for (let y = zero.y % gap; y < height; y += gap) data += `M0 ${y.toFixed(1)}H${width}`;
  return data;
}

/** A label outside each edge that is long enough to carry one. */
export function edgeLabels(view: Viewport, { type, vertices }: PathShape): EdgeLabel[] {
  const outward = signedArea(vertices) < 0 ? -1 : 1;
  return pairsOf(vertices, type === 'polygon').flatMap(([from, to]): EdgeLabel[] => {
    const lengthM = planarDistance(from, to);
    if (lengthM * view.scale < SHORTEST_LABELLED_EDGE) return [];
    const { x, y } = view.toSpot({ e: (from.e + to.e) / 2, n: (from.n + to.n) / 2 });
    const right = (outward * (to.n - from.n)) / lengthM;
    const down = (outward * (to.e - from.e)) / lengthM;
    const anchor = Math.abs(right) < 0.25 ? 'middle' : right > 0 ? 'start' : 'end';
    return [{ lengthM, anchor, x: x + right * LABEL_GAP, y: y + down * 1.4 * LABEL_GAP }];
  });
}
