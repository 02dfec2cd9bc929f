import type { Size } from '../images/sizes';
import type { Planar } from '../geodesy/plane';
import { extentOf, fitViewport, roundStep, type Camera, type Spot } from '../shapes/viewport';

/** Pixels per metre: from a province on one screen to 50 pixels for a centimetre. */
const LEAST_SCALE = 0.0005;
const GREATEST_SCALE = 5000;
/** A lone point is shown with a few metres around it. */
const GREATEST_FITTED_SCALE = 30;
const LABEL_ROOM = 64;
const CONTROLS_ROOM = 80;
const SHORTEST_BAR = 48;

export function panned({ e, n, scale }: Camera, by: Spot): Camera {
  'worklet';
  return { e: e - by.x / scale, n: n + by.y / scale, scale };
}

/** The place under `pivot`, which is measured from the middle of the view, stays there. */
export function zoomed(camera: Camera, factor: number, pivot: Spot = { x: 0, y: 0 }): Camera {
  'worklet';
  const scale = Math.min(GREATEST_SCALE, Math.max(LEAST_SCALE, camera.scale * factor));
  return panned({ ...panned(camera, { x: -pivot.x, y: -pivot.y }), scale }, pivot);
}

export function fittedCamera(places: readonly Planar[], { width, height }: Size): Camera {
  const { scale } = fitViewport(places, { width, height: height - CONTROLS_ROOM, margin: LABEL_ROOM });
  return {
    ...extentOf(places).centre,
    scale: Math.min(scale, GREATEST_FITTED_SCALE),
  };
}

export function scaleBarOf(scale: number): { width: number; text: string } {
  const metres = roundStep(SHORTEST_BAR / scale);
  const [amount, unit] =
    metres < 1 ? [metres * 100, 'cm'] : metres < 1000 ? [metres, 'm'] : [metres / 1000, 'km'];
  return { width: metres * scale, text: `${Math.round(amount)} ${unit}` };
}
