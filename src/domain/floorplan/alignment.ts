import type { Bearing, North } from '@/src/contract/common';
import { turnBetween, wrapDegrees } from '../bearings/angles';
import { inNorth } from '../bearings/bearing';
import { planarAzimuth, type Planar } from '../geodesy/plane';
import type { Spot } from '../shapes/viewport';
import { crossesItself, pairsOf, signedArea } from '../survey/outline';
import type { Overlay } from './placement';

export type Orientation = Pick<Overlay, 'rotationDeg' | 'north' | 'declinationDeg'>;

/** A direction on the image, clockwise from its top, and the place that it starts from. */
export interface Pointer extends Spot {
  turnDeg: number;
}

const LEAST_AREA_PX = 1;

const planarOf = ({ x, y }: Spot): Planar => ({ e: x, n: -y });
const turnOf = (from: Spot, to: Spot): number => planarAzimuth(planarOf(from), planarOf(to));

/** The dial that reads `bearing` in the image's direction `turnDeg`. */
export function orientedBy(turnDeg: number, { degrees, north, declinationDeg }: Bearing): Orientation {
  return { rotationDeg: wrapDegrees(turnDeg - degrees), north, declinationDeg };
}

/** The same plan under a dial of the given north. Null when that takes a declination and there is none. */
export function withNorth(dial: Orientation, north: North, fallbackDeg: number | null): Orientation | null {
  const zero = inNorth({ ...dial, degrees: 0 }, north, fallbackDeg);
  return zero && orientedBy(dial.rotationDeg, zero);
}

/** What the dial reads at a facing. Null without a facing, or without the declination between their norths. */
export function facingOn(dial: Orientation, facing: Bearing | null): Bearing | null {
  return facing && inNorth(facing, dial.north, dial.declinationDeg);
}

export function alongArrow(tail: Spot, tip: Spot): Pointer {
  return { ...tip, turnDeg: turnOf(tail, tip) };
}

/** Square to a wall from its middle, on the side away from `inside`. */
export function outOfWall(from: Spot, to: Spot, inside: Spot): Pointer {
  const along = turnOf(from, to);
  const insideIsRight = turnBetween(along, turnOf(from, inside)) > 0;
  return {
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    turnDeg: wrapDegrees(along + (insideIsRight ? -90 : 90)),
  };
}

/** Where a card cut to the outline would balance. Null if the outline crosses itself or encloses nothing. */
export function centreOf(outline: readonly Spot[]): Spot | null {
  const corners = outline.map(planarOf);
  const area = signedArea(corners);
  if (Math.abs(area) < LEAST_AREA_PX || crossesItself(corners)) return null;
  const mean = (axis: keyof Planar): number =>
    pairsOf(corners, true).reduce((sum, [a, b]) => sum + (a[axis] + b[axis]) * (a.e * b.n - b.e * a.n), 0) /
    (6 * area);
  return { x: mean('e'), y: -mean('n') };
}
