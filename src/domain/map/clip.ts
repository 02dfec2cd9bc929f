import type { Planar } from '../geodesy/plane';
import { pairsOf } from '../survey/outline';

export interface Bounds {
  least: Planar;
  most: Planar;
}

export function isWithin({ least, most }: Bounds, { e, n }: Planar): boolean {
  return e >= least.e && e <= most.e && n >= least.n && n <= most.n;
}

function cutAt(path: readonly Planar[], closed: boolean, depthOf: (place: Planar) => number): Planar[] {
  const kept = closed ? [] : path.slice(0, 1).filter((first) => depthOf(first) >= 0);
  for (const [from, to] of pairsOf(path, closed)) {
    const [before, after] = [depthOf(from), depthOf(to)];
    if (before >= 0 !== after >= 0) {
      const share = before / (before - after);
      kept.push({ e: from.e + share * (to.e - from.e), n: from.n + share * (to.n - from.n) });
    }
    if (after >= 0) kept.push(to);
  }
  return kept;
}

/**
 * Sutherland–Hodgman: whatever lies outside the bounds runs along their edge instead. At centimetre
 * zoom a field's side is millions of pixels long, which renderers draw slowly or not at all.
 */
export function clipped(path: readonly Planar[], closed: boolean, bounds: Bounds): readonly Planar[] {
  if (path.every((place) => isWithin(bounds, place))) return path;
  const { least, most } = bounds;
  const sides: ((place: Planar) => number)[] = [
    ({ e }) => e - least.e,
    ({ e }) => most.e - e,
    ({ n }) => n - least.n,
    ({ n }) => most.n - n,
  ];
  if (sides.some((depthOf) => path.every((place) => depthOf(place) < 0))) return [];
  return sides.reduce((rest, depthOf) => cutAt(rest, closed, depthOf), path);
}
