/** A4. */
export const PAGE_MM = { width: 210, height: 297, margin: 15 };

const DRAWING_SCALES = [1, 1.5, 2, 2.5, 3, 4, 5, 7.5];

/** The n of the largest usual drawing scale, 1:n, that is no larger than 1:`least`. */
export function drawingScale(least: number): number {
  const decade = Math.max(10, 10 ** Math.floor(Math.log10(least)));
  return decade * (DRAWING_SCALES.find((multiple) => decade * multiple >= least) ?? 10);
}
