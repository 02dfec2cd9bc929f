import { dialColours } from '../compass/dialColours';
import type { PathMark } from '../compass/drawing';
import type { Size } from '../images/sizes';
import type { Spot } from '../shapes/viewport';
import type { Pointer } from './alignment';
import { discOf, projected, type Placement, type Projection } from './placement';

/** Blue, which neither the dial nor a plan's black lines use. */
const TRACE = { line: '#1659c7', fill: 'rgba(22, 89, 199, 0.08)' };

/** What lies on a plan besides the dial. */
export interface Guides {
  image: Size;
  sectors: number;
  /** What the dial reads at the building's facing. */
  facingDeg: number | null;
  outline: readonly Spot[];
  /** The direction that is being marked. */
  pointer: Pointer | null;
}

export function stepFrom({ x, y }: Spot, turnDeg: number, length: number): Spot {
  'worklet';
  const radians = (turnDeg * Math.PI) / 180;
  return { x: x + length * Math.sin(radians), y: y - length * Math.cos(radians) };
}

function through(spots: readonly Spot[]): string {
  'worklet';
  return spots.map(({ x, y }, at) => `${at ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}

/** Where a ray from inside an image leaves it. */
export function edgeToward(from: Spot, turnDeg: number, { width, height }: Size): Spot {
  'worklet';
  const { x, y } = stepFrom({ x: 0, y: 0 }, turnDeg, 1);
  const room = (at: number, side: number, pace: number): number =>
    Math.abs(pace) < 1e-9 ? Infinity : ((pace > 0 ? side : 0) - at) / pace;
  return stepFrom(from, turnDeg, Math.min(room(from.x, width, x), room(from.y, height, y)));
}

function arrowHead(base: Spot, turnDeg: number, length: number): string {
  'worklet';
  const wing = (side: number): Spot => stepFrom(base, turnDeg + side * 110, length / 2);
  return `${through([base, wing(-1), stepFrom(base, turnDeg, length), wing(1)])}Z`;
}

function diamond(centre: Spot, reach: number): string {
  'worklet';
  return `${through([0, 90, 180, 270].map((turnDeg) => stepFrom(centre, turnDeg, reach)))}Z`;
}

function traceMarks({ outline, pointer }: Guides, view: Projection, pen: number): PathMark[] {
  'worklet';
  const corners = outline.map((corner) => projected(corner, view));
  const dots = corners.map((corner) => diamond(corner, 3 * pen)).join('');
  const arrowOf = (tail: Spot, turnDeg: number): string => {
    const neck = stepFrom(tail, turnDeg, 24 * pen);
    return through([tail, neck]) + arrowHead(neck, turnDeg, 10 * pen);
  };
  const arrow = pointer ? arrowOf(projected(pointer, view), pointer.turnDeg) : '';
  const look = { kind: 'path', stroke: TRACE.line, strokeWidth: 2 * pen } as const;
  return [
    { ...look, d: through(corners) + (corners.length > 2 ? 'Z' : ''), fill: TRACE.fill },
    { ...look, d: dots + arrow, fill: TRACE.line },
  ];
}

/**
 * Always the same paths in the same order, some of them empty, so that a gesture can redraw them
 * without React. `pen` is the width of a thin line.
 */
export function guideMarks(guides: Guides, placement: Placement, view: Projection, pen: number): PathMark[] {
  'worklet';
  const { image, sectors, facingDeg } = guides;
  const { offsetX: x, offsetY: y, rotationDeg } = placement;
  const disc = discOf(placement, image, view);
  const ray = (turnDeg: number): string =>
    through([disc, projected(edgeToward({ x, y }, turnDeg, image), view)]);
  const borders = Array.from({ length: sectors }, (_, at) => ray(rotationDeg + ((at + 0.5) * 360) / sectors));
  const axisOf = (turnDeg: number): string =>
    ray(turnDeg) + ray(turnDeg + 180) + arrowHead(stepFrom(disc, turnDeg, disc.radius), turnDeg, 10 * pen);
  const axis = facingDeg === null ? '' : axisOf(rotationDeg + facingDeg);
  return [
    ...traceMarks(guides, view, pen),
    // A pale edge keeps the lines in sight on a dark drawing.
    { kind: 'path', d: borders.join(''), stroke: dialColours.ivory, strokeWidth: 2 * pen },
    { kind: 'path', d: borders.join(''), stroke: dialColours.cinnabar, strokeWidth: pen },
    { kind: 'path', d: axis, fill: dialColours.thread, stroke: dialColours.thread, strokeWidth: 1.6 * pen },
  ];
}
