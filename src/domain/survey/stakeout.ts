import type { Bearing, Position } from '@/src/contract/common';
import type { Axis, SurveyPoint } from '@/src/contract/survey';
import { inNorth } from '../bearings/bearing';
import { tangentPlaneAt } from '../geodesy/enu';
import { fromOffsets, toOffsets, type Offsets } from '../geodesy/plane';

/** A direction through a point. It is worked in that point's tangent plane, whatever the project origin. */
export interface Ray {
  origin: Position;
  azimuthDeg: number;
}

/** Right is to the right when looking along the ray. */
export function offsetsFrom({ origin, azimuthDeg }: Ray, position: Position): Offsets {
  return toOffsets(tangentPlaneAt(origin).toEnu(position), azimuthDeg);
}

/** The position at these offsets, at the height of the ray's origin. */
export function positionAt({ origin, azimuthDeg }: Ray, offsets: Offsets): Position {
  const { lat, lon } = tangentPlaneAt(origin).toPosition({ ...fromOffsets(offsets, azimuthDeg), u: 0 });
  return { lat, lon, h: origin.h };
}

/** Fixes a direction as a true azimuth, so that no later declination can turn it. Null if that needs one and there is none. */
export function axisThrough(origin: SurveyPoint, given: Bearing, declinationDeg: number | null): Axis | null {
  const fromTrue = inNorth(given, 'true', declinationDeg);
  if (!fromTrue) return null;
  const facing = { degrees: given.degrees, north: given.north, declinationDeg: fromTrue.declinationDeg };
  return { origin, azimuthDeg: fromTrue.degrees, facing };
}
