import type { Size } from '../images/sizes';
import type { Zoom } from '../images/zoom';
import type { Spot } from '../shapes/viewport';
import { stepFrom } from './guides';
import { DIAL_SCALE } from './limits';
import { discOf, type Placement, type Projection } from './placement';

/** What a drag took hold of: the dial's middle moves it, its ring turns it, and the knob sizes it. */
export type Grip = 'middle' | 'ring' | 'knob' | 'plan';

export const KNOB_REACH = 22;
/** Where the dial's ring begins, as a share of its reach. */
const OPENING = 0.63;

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export function apart(a: Spot, b: Spot): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** `picture` is the image's size when it is fitted to the frame. */
export function projectionOf(zoom: Zoom, image: Size, picture: Size, frame: Size): Projection {
  'worklet';
  return {
    x: zoom.x + (frame.width - picture.width * zoom.scale) / 2,
    y: zoom.y + (frame.height - picture.height * zoom.scale) / 2,
    scale: (picture.width * zoom.scale) / image.width,
  };
}

/** The image's pixel under a place on the screen, or the nearest one. */
export function pixelAt({ x, y }: Spot, view: Projection, image: Size): Spot {
  'worklet';
  return {
    x: clamp((x - view.x) / view.scale, 0, image.width),
    y: clamp((y - view.y) / view.scale, 0, image.height),
  };
}

/** The centre stays on the image, and the size within its limits. */
export function adjusted(
  { offsetX, offsetY, rotationDeg, scale }: Placement,
  by: Partial<Spot & { turnDeg: number; factor: number }>,
  image: Size,
): Placement {
  'worklet';
  const { x = 0, y = 0, turnDeg = 0, factor = 1 } = by;
  const turned = (rotationDeg + turnDeg) % 360;
  return {
    offsetX: clamp(offsetX + x, 0, image.width),
    offsetY: clamp(offsetY + y, 0, image.height),
    rotationDeg: turned < 0 ? (turned + 360) % 360 : turned,
    scale: clamp(scale * factor, DIAL_SCALE.min, DIAL_SCALE.max),
  };
}

/** Beside the dial, but never out of the frame. */
export function knobOf(disc: Spot & { radius: number }, frame: Size): Spot {
  'worklet';
  const { x, y } = stepFrom(disc, 45, disc.radius + KNOB_REACH / 2);
  return {
    x: clamp(x, KNOB_REACH, frame.width - KNOB_REACH),
    y: clamp(y, KNOB_REACH, frame.height - KNOB_REACH),
  };
}

export function gripAt(spot: Spot, disc: Spot & { radius: number }, frame: Size): Grip {
  'worklet';
  if (apart(spot, knobOf(disc, frame)) <= KNOB_REACH) return 'knob';
  if (apart(spot, disc) <= Math.max(KNOB_REACH, disc.radius * OPENING)) return 'middle';
  return apart(spot, disc) <= disc.radius ? 'ring' : 'plan';
}

/** The placement after a finger that holds the dial has gone between two places on the screen. */
export function dragged(
  placement: Placement,
  { grip, from, to }: { grip: Grip; from: Spot; to: Spot },
  view: Projection,
  image: Size,
): Placement {
  'worklet';
  const centre = discOf(placement, image, view);
  const turnTo = ({ x, y }: Spot): number => (Math.atan2(y - centre.y, x - centre.x) * 180) / Math.PI;
  const reachTo = (spot: Spot): number => Math.max(1, apart(spot, centre));
  if (grip === 'ring') return adjusted(placement, { turnDeg: turnTo(to) - turnTo(from) }, image);
  if (grip === 'knob') return adjusted(placement, { factor: reachTo(to) / reachTo(from) }, image);
  return adjusted(placement, { x: (to.x - from.x) / view.scale, y: (to.y - from.y) / view.scale }, image);
}
