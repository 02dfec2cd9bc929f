import { planarDistance, type Planar } from '../geodesy/plane';

/** A corner captured twice, as when closing a loop on its first peg, lands within this of itself. */
const SAME_CORNER_M = 0.05;

interface Edge {
  from: Planar;
  to: Planar;
  west: number;
  east: number;
  south: number;
  north: number;
}

/** Each item with the next, and for a ring the last with the first. */
export function pairsOf<Item>(items: readonly Item[], ring: boolean): [Item, Item][] {
  return items.flatMap((item, at): [Item, Item][] => {
    const next = items[ring ? (at + 1) % items.length : at + 1];
    return next === undefined ? [] : [[item, next]];
  });
}

/** Twice the triangle's area, positive when `c` is left of the line from `a` to `b`. */
function turnOf(a: Planar, b: Planar, c: Planar): number {
  return (b.e - a.e) * (c.n - a.n) - (b.n - a.n) * (c.e - a.e);
}

/** By the shoelace formula: positive when the corners run anticlockwise. */
export function signedArea(corners: readonly Planar[]): number {
  return pairsOf(corners, true).reduce((sum, [a, b]) => sum + a.e * b.n - b.e * a.n, 0) / 2;
}

function edgesOf(corners: readonly Planar[]): Edge[] {
  const distinct = pairsOf(corners, true)
    .filter(([corner, next]) => planarDistance(corner, next) > SAME_CORNER_M)
    .map(([corner]) => corner);
  return pairsOf(distinct, true).map(([from, to]) => ({
    from,
    to,
    west: Math.min(from.e, to.e),
    east: Math.max(from.e, to.e),
    south: Math.min(from.n, to.n),
    north: Math.max(from.n, to.n),
  }));
}

function straddles({ from, to }: Edge, line: Edge): boolean {
  return turnOf(line.from, line.to, from) > 0 !== turnOf(line.from, line.to, to) > 0;
}

function cross(a: Edge, b: Edge): boolean {
  if (a.north < b.south || b.north < a.south || a.to === b.from || b.to === a.from) return false;
  return straddles(a, b) && straddles(b, a);
}

/** Sweeps from west to east, so that each edge meets only those that share its eastings. */
export function crossesItself(corners: readonly Planar[]): boolean {
  let open: Edge[] = [];
  for (const edge of edgesOf(corners).sort((a, b) => a.west - b.west)) {
    open = open.filter((earlier) => earlier.east >= edge.west);
    if (open.some((earlier) => cross(earlier, edge))) return true;
    open.push(edge);
  }
  return false;
}
