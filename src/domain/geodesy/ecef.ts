import type { Position } from '@/src/contract/common';
import { toDegrees, toRadians } from './angles';

/** Metres from the Earth's centre. */
export interface Ecef {
  x: number;
  y: number;
  z: number;
}

/** The WGS84 ellipsoid. */
const EQUATORIAL_RADIUS_M = 6_378_137;
const FLATTENING = 1 / 298.257223563;
const POLAR_RADIUS_M = EQUATORIAL_RADIUS_M * (1 - FLATTENING);
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);

const primeVerticalRadius = (sinLat: number): number =>
  EQUATORIAL_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat);

export function toEcef({ lat, lon, h }: Position): Ecef {
  const sinLat = Math.sin(toRadians(lat));
  const radius = primeVerticalRadius(sinLat);
  const fromAxis = (radius + h) * Math.cos(toRadians(lat));
  return {
    x: fromAxis * Math.cos(toRadians(lon)),
    y: fromAxis * Math.sin(toRadians(lon)),
    z: (radius * (1 - ECCENTRICITY_SQUARED) + h) * sinLat,
  };
}

/** Bowring's formula, good to a few micrometres anywhere that a person can stand. */
export function fromEcef({ x, y, z }: Ecef): Position {
  const fromAxis = Math.hypot(x, y);
  const reducedLat = Math.atan2(z * EQUATORIAL_RADIUS_M, fromAxis * POLAR_RADIUS_M);
  const lat = Math.atan2(
    z + (ECCENTRICITY_SQUARED / (1 - ECCENTRICITY_SQUARED)) * POLAR_RADIUS_M * Math.sin(reducedLat) ** 3,
    fromAxis - ECCENTRICITY_SQUARED * EQUATORIAL_RADIUS_M * Math.cos(reducedLat) ** 3,
  );
  const sinLat = Math.sin(lat);
  return {
    lat: toDegrees(lat),
    lon: toDegrees(Math.atan2(y, x)),
    h: fromAxis * Math.cos(lat) + z * sinLat - EQUATORIAL_RADIUS_M ** 2 / primeVerticalRadius(sinLat),
  };
}
