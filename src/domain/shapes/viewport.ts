import type { Planar } from '../geodesy/plane';

/** Drawing units, with y running down. */
export interface Spot {
  x: number;
  y: number;
}

export interface Extent {
  centre: Planar;
  widthM: number;
  heightM: number;
}

/** The place in the middle of a view, and its drawing units per metre. */
export interface Camera extends Planar {
  scale: number;
}

/** A north-up view of the plane. */
export interface Viewport {
  width: number;
  height: number;
  /** Drawing units per metre. */
  scale: number;
  toSpot(place: Planar): Spot;
  toPlanar(spot: Spot): Planar;
}

/** Keeps a lone point, or a few millimetres of noise, from filling the view. */
const LEAST_SPAN_M = 1;

export function extentOf(places: readonly Planar[]): Extent {
  let { e: west, n: south } = places[0] ?? { e: 0, n: 0 };
  let [east, north] = [west, south];
  for (const { e, n } of places) {
    if (e < west) west = e;
    if (e > east) east = e;
    if (n < south) south = n;
    if (n > north) north = n;
  }
  const centre = { e: (west + east) / 2, n: (south + north) / 2 };
  return { centre, widthM: east - west, heightM: north - south };
}

export function viewportAt(camera: Camera, { width, height }: Pick<Viewport, 'width' | 'height'>): Viewport {
  const { scale } = camera;
  return {
    width,
    height,
    scale,
    toSpot: ({ e, n }) => ({ x: width / 2 + (e - camera.e) * scale, y: height / 2 - (n - camera.n) * scale }),
    toPlanar: ({ x, y }) => ({
      e: camera.e + (x - width / 2) / scale,
      n: camera.n - (y - height / 2) / scale,
    }),
  };
}

/** The largest view that shows every place at least `margin` from the edges. */
export function fitViewport(
  places: readonly Planar[],
  { width, height, margin }: { width: number; height: number; margin: number },
): Viewport {
  const { centre, widthM, heightM } = extentOf(places);
  const scale = Math.min(
    Math.max(1, width - 2 * margin) / Math.max(widthM, LEAST_SPAN_M),
    Math.max(1, height - 2 * margin) / Math.max(heightM, LEAST_SPAN_M),
  );
  return viewportAt({ ...centre, scale }, { width, height });
}

/** The smallest of …, 0.5, 1, 2, 5, 10, … that is at least `least`: for grids, rings and scale bars. */
export function roundStep(least: number): number {
  const decade = 10 ** Math.floor(Math.log10(least));
  return decade * ([1, 2, 5].find((multiple) => decade * multiple >= least) ?? 10);
}
