import { planarDistance, type Planar } from '../geodesy/plane';
import type { Shape, ShapeRow } from '../shapes/shape';
import { pairsOf, signedArea } from '../survey/outline';

/** In pixels: a dot is a 44 px target. */
const DOT_REACH = 22;
const LINE_REACH = 10;
/** No finger can tell apart two things as near as this. */
const SAME_SPOT = 3;
const MOST_CHOICES = 8;

function distanceToSegment(at: Planar, from: Planar, to: Planar): number {
  const [east, north] = [to.e - from.e, to.n - from.n];
  const along = ((at.e - from.e) * east + (at.n - from.n) * north) / (east ** 2 + north ** 2 || 1);
  const share = Math.min(1, Math.max(0, along));
  return planarDistance(at, { e: from.e + share * east, n: from.n + share * north });
}

function distanceToPath(at: Planar, { type, vertices }: Shape): number {
  return pairsOf<Planar>(vertices, type === 'polygon').reduce(
    (least, [from, to]) => Math.min(least, distanceToSegment(at, from, to)),
    Infinity,
  );
}

/** By the even-odd rule. */
export function encloses(corners: readonly Planar[], { e, n }: Planar): boolean {
  const crossed = pairsOf(corners, true).filter(
    ([a, b]) => a.n > n !== b.n > n && e < a.e + ((n - a.n) * (b.e - a.e)) / (b.n - a.n),
  );
  return crossed.length % 2 === 1;
}

/**
 * The rows that a tap means; several only where they lie on top of each other. Small things come
 * first: dots and arrowheads, then lines, then the smallest area around the tap. A facing's shaft
 * comes last, because it starts in the middle of its building.
 */
export function rowsAt(shapes: readonly Shape[], at: Planar, scale: number): ShapeRow[] {
  function least(
    types: Shape['type'][],
    measure: (shape: Shape) => number,
    limit: number,
  ): ShapeRow[] | null {
    const near = shapes
      .filter(({ type }) => types.includes(type))
      .map((shape) => ({ row: shape.row, pixels: measure(shape) * scale }))
      .filter(({ pixels }) => pixels < limit)
      .sort((a, b) => a.pixels - b.pixels);
    const [best] = near;
    if (!best) return null;
    const tied = near.filter(({ pixels }) => pixels - best.pixels <= SAME_SPOT);
    return [...new Map(tied.map(({ row }) => [row.id, row])).values()].slice(0, MOST_CHOICES);
  }

  const toTip = ({ vertices }: Shape): number => planarDistance(at, vertices.at(-1) ?? at);
  const toPath = (shape: Shape): number => distanceToPath(at, shape);
  const breadth = ({ vertices }: Shape): number =>
    encloses(vertices, at) ? Math.sqrt(Math.abs(signedArea(vertices))) : Infinity;

  return (
    least(['point', 'place', 'facing'], toTip, DOT_REACH) ??
    least(['line', 'axis'], toPath, LINE_REACH) ??
    least(['polygon'], breadth, Infinity) ??
    least(['line', 'axis', 'polygon', 'facing'], toPath, DOT_REACH) ??
    []
  );
}
