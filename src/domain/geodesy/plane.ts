import { toDegrees, toRadians } from './angles';

/** Metres east and north in a tangent plane. */
export interface Planar {
  e: number;
  n: number;
}

/** A place as seen by someone who looks along a direction. */
export interface Offsets {
  alongM: number;
  rightM: number;
}

export const PLANE_ORIGIN: Planar = { e: 0, n: 0 };

export function planarDistance(from: Planar, to: Planar): number {
  return Math.hypot(to.e - from.e, to.n - from.n);
}

/** Degrees clockwise from the plane's north, from 0 up to 360. */
export function planarAzimuth(from: Planar, to: Planar): number {
  return (toDegrees(Math.atan2(to.e - from.e, to.n - from.n)) + 360) % 360;
}

export function toOffsets({ e, n }: Planar, azimuthDeg: number): Offsets {
  const sin = Math.sin(toRadians(azimuthDeg));
  const cos = Math.cos(toRadians(azimuthDeg));
  return { alongM: e * sin + n * cos, rightM: e * cos - n * sin };
}

export function fromOffsets({ alongM, rightM }: Offsets, azimuthDeg: number): Planar {
  const turnedBack = toOffsets({ e: rightM, n: alongM }, -azimuthDeg);
  return { e: turnedBack.rightM, n: turnedBack.alongM };
}
