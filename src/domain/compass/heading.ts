import { turnBetween, wrapDegrees } from '../bearings/angles';
import { toDegrees, toRadians } from '../geodesy/angles';
import { cross, magnitude, unit, type Vector } from './vectors';

/** How the phone lies: gravity and the magnetic field in its own axes, each of any length. */
export interface Attitude {
  down: Vector;
  field: Vector;
}

/** What a screen sights along: the phone's top edge, or its back camera. */
export type Sight = 'edge' | 'lens';

/** Each sight fails as it nears the vertical, so between these tilts it hands over to the other, without a jump. */
const handOverDeg: Record<Sight, [edgeUpTo: number, lensFrom: number]> = { edge: [60, 75], lens: [15, 30] };

/** A field within 2° of vertical has no north to speak of. */
const LEAST_LEVEL_FIELD = Math.sin(toRadians(2));
/** Tilted farther than this, the lens looks at the sky. */
const MOST_TILT_DEG = 160;

/** The heading from magnetic north, whether the phone is flat, tilted or upright. Null where there is none. */
export function headingOf(attitude: Attitude, sight: Sight): number | null {
  const down = unit(attitude.down);
  const east = cross(down, unit(attitude.field));
  const north = cross(east, down);
  const tiltDeg = toDegrees(Math.atan2(Math.hypot(down.x, down.y), -down.z));
  const isReadable = magnitude(east) > LEAST_LEVEL_FIELD && tiltDeg < MOST_TILT_DEG;
  if (!isReadable) return null;

  const alongEdge = toDegrees(Math.atan2(east.y, north.y));
  const alongLens = toDegrees(Math.atan2(-east.z, -north.z));
  const [edgeUpTo, lensFrom] = handOverDeg[sight];
  const lensShare = Math.min(1, Math.max(0, (tiltDeg - edgeUpTo) / (lensFrom - edgeUpTo)));
  return wrapDegrees(alongEdge + lensShare * turnBetween(alongEdge, alongLens));
}

/** The attitude for the W3C's orientation angles. Its field is a level unit vector to the north. */
export function attitudeAt(alphaDeg: number, betaDeg: number, gammaDeg: number): Attitude {
  const [alpha, beta, gamma] = [toRadians(alphaDeg), toRadians(betaDeg), toRadians(gammaDeg)];
  const { sin, cos } = Math;
  return {
    down: { x: cos(beta) * sin(gamma), y: -sin(beta), z: -cos(beta) * cos(gamma) },
    field: {
      x: sin(alpha) * cos(gamma) + cos(alpha) * sin(beta) * sin(gamma),
      y: cos(alpha) * cos(beta),
      z: sin(alpha) * sin(gamma) - cos(alpha) * sin(beta) * cos(gamma),
    },
  };
}
