import type { Position } from '@/src/contract/common';
import { toRadians } from './angles';
import { fromEcef, toEcef } from './ecef';
import type { Planar } from './plane';

/** Metres east, north and up from an origin. */
export interface Enu extends Planar {
  u: number;
}

export interface TangentPlane {
  toEnu(position: Position): Enu;
  toPosition(enu: Enu): Position;
}

/** The plane that is level at `origin`. */
export function tangentPlaneAt(origin: Position): TangentPlane {
  const centre = toEcef(origin);
  const sinLat = Math.sin(toRadians(origin.lat));
  const cosLat = Math.cos(toRadians(origin.lat));
  const sinLon = Math.sin(toRadians(origin.lon));
  const cosLon = Math.cos(toRadians(origin.lon));

  return {
    toEnu(position) {
      const { x, y, z } = toEcef(position);
      const outward = cosLon * (x - centre.x) + sinLon * (y - centre.y);
      return {
        e: cosLon * (y - centre.y) - sinLon * (x - centre.x),
        n: cosLat * (z - centre.z) - sinLat * outward,
        u: sinLat * (z - centre.z) + cosLat * outward,
      };
    },
    toPosition({ e, n, u }) {
      const outward = cosLat * u - sinLat * n;
      return fromEcef({
        x: centre.x + cosLon * outward - sinLon * e,
        y: centre.y + sinLon * outward + cosLon * e,
        z: centre.z + cosLat * n + sinLat * u,
      });
    },
  };
}
