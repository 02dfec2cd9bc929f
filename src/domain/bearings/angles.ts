import { toDegrees, toRadians } from '../geodesy/angles';
import { formatNumber } from '../text/numbers';

/** Brings an angle into [0, 360). One that is already there comes back unchanged. */
export function wrapDegrees(degrees: number): number {
  const rest = degrees % 360;
  return rest < 0 ? (rest + 360) % 360 : rest + 0;
}

/** The short way from one direction to another, clockwise positive, in [−180, 180). */
export function turnBetween(from: number, to: number): number {
  return wrapDegrees(to - from + 180) - 180;
}

/** The one rounding of a direction: whole tenths from 0 to 3599. Every label derives from this number. */
export function tenthsOf(degrees: number): number {
  return Math.round(wrapDegrees(degrees) * 10) % 3600;
}

export function roundDegrees(degrees: number): number {
  return tenthsOf(degrees) / 10;
}

/** A direction, such as `12.6°`. 359.96 reads `0.0°`. */
export function formatDegrees(degrees: number): string {
  return `${roundDegrees(degrees).toFixed(1)}°`;
}

/** A signed angle that is not a direction, such as a declination of `−7.0°`. */
export function formatAngle(degrees: number): string {
  return `${formatNumber(degrees, 1)}°`;
}

/** The mean of directions, and the angle between the two that lie farthest to its either side. */
export function circularMean(directions: readonly number[]): { degrees: number; spreadDeg: number } {
  const sum = (part: (radians: number) => number): number =>
    directions.reduce((total, direction) => total + part(toRadians(direction)), 0);
  const degrees = wrapDegrees(toDegrees(Math.atan2(sum(Math.sin), sum(Math.cos))));
  const offsets = directions.map((direction) => turnBetween(degrees, direction));
  return { degrees, spreadDeg: Math.max(...offsets) - Math.min(...offsets) };
}

/** The item at any whole position of a list that runs in a circle. */
export function around<Item>(circle: ArrayLike<Item>, position: number): Item {
  return circle[((position % circle.length) + circle.length) % circle.length] as Item;
}

/** Which of `count` equal cells holds a direction, when cell 0 begins at `startDeg`. A cell includes its start. */
export function cellAt(degrees: number, count: number, startDeg: number): number {
  return Math.floor((((tenthsOf(degrees) - tenthsOf(startDeg) + 3600) % 3600) * count) / 3600);
}
