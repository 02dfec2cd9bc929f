import type { Position } from '@/src/contract/common';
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
