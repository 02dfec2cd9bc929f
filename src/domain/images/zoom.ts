import type { Size } from './sizes';

export interface Offset {
  x: number;
  y: number;
}

/** How far a picture is enlarged, and how far its centre lies from the frame's. */
export interface Zoom extends Offset {
  scale: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

/** Scales about a point, given from the frame's centre, so that what lies under it stays there. */
export function zoomedAbout(zoom: Zoom, point: Offset, factor: number): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale;
  return { scale, x: point.x + (zoom.x - point.x) * growth, y: point.y + (zoom.y - point.y) * growth };
}

/** Keeps a picture's edges from being pulled into the frame. */
export function heldInFrame({ scale, x, y }: Zoom, picture: Size, frame: Size): Zoom {
  'worklet';
  const reachX = Math.max(0, (picture.width * scale - frame.width) / 2);
  const reachY = Math.max(0, (picture.height * scale - frame.height) / 2);
  return { scale, x: Math.min(reachX, Math.max(-reachX, x)), y: Math.min(reachY, Math.max(-reachY, y)) };
}

/** What a swipe asks for, judged by where it would coast to. */
export function swipeMeaning(moved: Offset, velocity: Offset): 'next' | 'previous' | 'close' | null {
  'worklet';
  const [coastS, sidewaysPx, downPx] = [0.15, 80, 140];
  if (Math.abs(moved.y) > Math.abs(moved.x)) return moved.y + velocity.y * coastS > downPx ? 'close' : null;
  const reach = moved.x + velocity.x * coastS;
  if (Math.abs(reach) < sidewaysPx || reach * moved.x < 0) return null;
  return reach < 0 ? 'next' : 'previous';
}
