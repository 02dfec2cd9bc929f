import type { Place, Position } from '@/src/contract/common';
import { toEcef } from './ecef';
import { tangentPlaneAt } from './enu';
import { PLANE_ORIGIN, planarAzimuth, planarDistance } from './plane';

const MEAN_RADIUS_M = 6_371_008.8;

/** Taken in the tangent plane of `from`, since north in any other plane is not true north there. */
export function trueAzimuth(from: Position, to: Position): number {
  return planarAzimuth(PLANE_ORIGIN, tangentPlaneAt(from).toEnu(to));
}

/** What a level tape would read, for two points of one site. */
export function horizontalDistance(from: Position, to: Position): number {
  return planarDistance(PLANE_ORIGIN, tangentPlaneAt(from).toEnu(to));
}

/** Metres over the ellipsoid, at any range: within a metre up to 500 km, and rougher beyond. */
export function surfaceDistance(from: Place, to: Place): number {
  const a = toEcef({ ...from, h: 0 });
  const b = toEcef({ ...to, h: 0 });
  const chord = Math.hypot(b.x - a.x, b.y - a.y, b.z - a.z);
  return 2 * MEAN_RADIUS_M * Math.asin(Math.min(1, chord / (2 * MEAN_RADIUS_M)));
}
