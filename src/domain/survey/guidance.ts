import type { Position } from '@/src/contract/common';
import type { Offsets } from '../geodesy/plane';
import { roundStep } from '../shapes/viewport';
import { offsetsFrom, type Ray } from './stakeout';

export const RING_COUNT = 3;
const FINEST_RING_M = 0.02;
const LEAVE_FACTOR = 1.5;

/** Anywhere on an axis, a stake on one, or a point that has no axis and so is approached with north up. */
export interface Target extends Ray {
  kind: 'axis' | 'stake' | 'point';
}

export type Trust = 'fixed' | 'float' | 'stale';
export type Way = 'left' | 'right' | 'forward' | 'back' | 'west' | 'east' | 'north' | 'south';

export interface Leg {
  way: Way;
  distanceM: number;
}

type Legs = Record<'across' | 'along', Leg>;

export interface Guidance {
  trust: Trust;
  /** From the target's origin. */
  offsets: Offsets;
  /** From the nearest place on the target. */
  miss: Offsets;
  /** Within tolerance on a fixed position, and never on any other. */
  onTarget: boolean;
  /** Holds from coming on target until well clear of it, so that noise at the edge is one arrival. */
  arrived: boolean;
  /** The gap between the view's rings. */
  ringM: number;
}

/** The view keeps its scale over a wide band, or it would jump with every wobble of the pole. */
function ringFor(missM: number, lastM = 0): number {
  const fits = missM > 0.8 * lastM && missM <= RING_COUNT * lastM;
  return fits ? lastM : roundStep(Math.max(FINEST_RING_M, missM / 2.2));
}

export function guide(
  target: Target,
  toleranceM: number,
  position: Position,
  trust: Trust,
  last: Guidance | null,
): Guidance {
  const offsets = offsetsFrom(target, position);
  const miss = target.kind === 'axis' ? { ...offsets, alongM: 0 } : offsets;
  const missM = Math.hypot(miss.alongM, miss.rightM);
  const onTarget = trust === 'fixed' && missM <= toleranceM;
  const arrived = onTarget || (last?.arrived === true && missM <= LEAVE_FACTOR * toleranceM);
  return { trust, offsets, miss, onTarget, arrived, ringM: ringFor(missM, last?.ringM) };
}

export function legOf(metres: number, positive: Way, negative: Way): Leg {
  return { way: metres < 0 ? negative : positive, distanceM: Math.abs(metres) };
}

/** Offsets in the words that suit the target. */
export function legsOf(kind: Target['kind'], { alongM, rightM }: Offsets): Legs {
  return kind === 'point'
    ? { across: legOf(rightM, 'east', 'west'), along: legOf(alongM, 'north', 'south') }
    : { across: legOf(rightM, 'right', 'left'), along: legOf(alongM, 'forward', 'back') };
}

/** The moves that make up for a miss. */
export function movesFor(kind: Target['kind'], { alongM, rightM }: Offsets): Legs {
  return legsOf(kind, { alongM: -alongM, rightM: -rightM });
}
