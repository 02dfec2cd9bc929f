import { planarDistance, type Planar } from '../geodesy/plane';
import { pairsOf, signedArea } from '../survey/outline';
import type { ArrowShape, PathShape } from './shape';
import { roundStep, type Spot, type Viewport } from './viewport';

const LEAST_GRID_GAP = 22;
const SHORTEST_LABELLED_EDGE = 64;
const LABEL_GAP = 9;
const LABEL_WIDTH = 48;
const LABEL_HEIGHT = 14;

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

/** `side` is 1 for the right of the edge and −1 for its left. */
function labelBeside(view: Viewport, from: Planar, to: Planar, side: number): EdgeLabel {
  const lengthM = planarDistance(from, to);
  const { x, y } = view.toSpot({ e: (from.e + to.e) / 2, n: (from.n + to.n) / 2 });
  const right = (side * (to.n - from.n)) / lengthM;
  const down = (side * (to.e - from.e)) / lengthM;
  const anchor = Math.abs(right) < 0.25 ? 'middle' : right > 0 ? 'start' : 'end';
  return { lengthM, anchor, x: x + right * LABEL_GAP, y: y + down * 1.4 * LABEL_GAP };
}

const leftOf = ({ x, anchor }: EdgeLabel): number =>
  x - LABEL_WIDTH * { start: 0, middle: 0.5, end: 1 }[anchor];

const overlap = (a: EdgeLabel, b: EdgeLabel): boolean =>
  Math.abs(leftOf(a) - leftOf(b)) < LABEL_WIDTH && Math.abs(a.y - b.y) < LABEL_HEIGHT;

/** A label for each edge that has room for one: outside the shape, unless the view ends there. */
export function edgeLabels(view: Viewport, { type, vertices }: PathShape): EdgeLabel[] {
  const outward = signedArea(vertices) < 0 ? -1 : 1;
  const labels: EdgeLabel[] = [];
  const hasRoom = (label: EdgeLabel): boolean =>
    leftOf(label) >= 0 &&
    leftOf(label) + LABEL_WIDTH <= view.width &&
    !labels.some((other) => overlap(label, other));

  for (const [from, to] of pairsOf(vertices, type === 'polygon')) {
    if (planarDistance(from, to) * view.scale < SHORTEST_LABELLED_EDGE) continue;
    const label = [outward, -outward].map((side) => labelBeside(view, from, to, side)).find(hasRoom);
    if (label) labels.push(label);
  }
  return labels;
}
