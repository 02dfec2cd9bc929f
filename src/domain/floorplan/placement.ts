import type { North } from '@/src/contract/common';
import type { PlanOverlay } from '@/src/contract/floorplan';
import type { ImageRef } from '@/src/contract/images';
import type { Size } from '../images/sizes';
import type { Spot } from '../shapes/viewport';

/** What is drawn of an overlay. */
export type Overlay = Omit<PlanOverlay, 'buildingId' | 'name'>;

/** What a gesture changes. */
export type Placement = Pick<Overlay, 'rotationDeg' | 'scale' | 'offsetX' | 'offsetY'>;

/** Where an image's top left corner is drawn, and how large one of its pixels is. */
export interface Projection extends Spot {
  scale: number;
}

export const AS_IT_IS: Projection = { x: 0, y: 0, scale: 1 };

export function freshOverlay(image: ImageRef, north: North): Overlay {
  return {
    image,
    rotationDeg: 0,
    north,
    declinationDeg: null,
    scale: 0.9,
    offsetX: image.width / 2,
    offsetY: image.height / 2,
    opacity: 0.85,
    sectors: 8,
    outline: [],
  };
}

export function projected({ x, y }: Spot, view: Projection): Spot {
  'worklet';
  return { x: view.x + x * view.scale, y: view.y + y * view.scale };
}

/** The dial's centre and reach as they are drawn. */
export function discOf(placement: Placement, image: Size, view: Projection): Spot & { radius: number } {
  'worklet';
  return {
    ...projected({ x: placement.offsetX, y: placement.offsetY }, view),
    radius: (placement.scale * Math.min(image.width, image.height) * view.scale) / 2,
  };
}
