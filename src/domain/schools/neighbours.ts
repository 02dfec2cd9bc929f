import type { Facing } from '@/src/contract/projects';
import { roundDegrees } from '../bearings/angles';

/** What to allow for when a reading states no error: half a division, a phone's compass, a model's declination. */
export const usualErrorDeg: Record<Facing['source'], number> = { typed: 1.5, compass: 5, rtk: 0.5 };

/** Past half a mountain, more results would only say that the facing is unknown. */
const WIDEST_REACH_DEG = 7.5;

export function errorOf({ source, uncertaintyDeg }: Facing): number {
  return Math.min(180, Math.max(usualErrorDeg[source], uncertaintyDeg ?? 0));
}

export interface Neighbour {
  /** The nearest facing that gives it. */
  degrees: number;
  result: string;
}

/** The other results that a facing could give within its error, nearest first. */
export function neighboursOf(
  degrees: number,
  errorDeg: number,
  resultAt: (degrees: number) => string,
): Neighbour[] {
  const start = roundDegrees(degrees);
  const nearest = new Map<string, number>();
  for (let tenths = 0; tenths <= Math.min(errorDeg, WIDEST_REACH_DEG) * 10; tenths++) {
    for (const side of [-1, 1]) {
      const tried = roundDegrees(start + (side * tenths) / 10);
      const result = resultAt(tried);
      if (!nearest.has(result)) nearest.set(result, tried);
    }
  }
  return Array.from(nearest, ([result, at]) => ({ result, degrees: at })).slice(1);
}
