import type { Bearing, North } from '@/src/contract/common';
import { wrapDegrees } from './angles';

export function otherNorth(north: North): North {
  return north === 'true' ? 'magnetic' : 'true';
}

/**
 * The same direction from the given north: true = magnetic + declination. `fallbackDeg` serves a
 * bearing that carries no declination. Null when the conversion needs one and there is none.
 */
export function inNorth(bearing: Bearing, north: North, fallbackDeg: number | null = null): Bearing | null {
  const declinationDeg = bearing.declinationDeg ?? fallbackDeg;
  if (bearing.north === north) return { degrees: bearing.degrees, north, declinationDeg };
  if (declinationDeg === null) return null;
  const turn = north === 'true' ? declinationDeg : -declinationDeg;
  return { degrees: wrapDegrees(bearing.degrees + turn), north, declinationDeg };
}

/** The sitting of a facing, or the facing of a sitting. */
export function reversed({ degrees, north, declinationDeg }: Bearing): Bearing {
  return { degrees: wrapDegrees(degrees + 180), north, declinationDeg };
}
