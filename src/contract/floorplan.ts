import { z } from 'zod';
import { DIAL_SCALE, LEAST_OPACITY, MOST_CORNERS, SECTOR_COUNTS } from '@/src/domain/floorplan/limits';
import { MAX_IMAGE_SIDE } from '@/src/domain/images/limits';
import { bearingSchema, degreesSchema, idSchema, nameSchema } from './common';
import { imageRefSchema } from './images';

const pixelSchema = z.number().min(0).max(MAX_IMAGE_SIDE);

/** A dial on a plan. Places are in the image's pixels from its top left corner, so no screen size enters into it. */
export const planOverlaySchema = z.object({
  buildingId: idSchema,
  name: nameSchema,
  image: imageRefSchema,
  /** Where the dial's 0° points, clockwise from the top of the image. */
  rotationDeg: degreesSchema,
  /** Which north that is, and the declination used. */
  ...bearingSchema.omit({ degrees: true }).shape,
  /** The dial's width as a share of the image's shorter side. */
  scale: z.number().min(DIAL_SCALE.min).max(DIAL_SCALE.max),
  /** The dial's centre. */
  offsetX: pixelSchema,
  offsetY: pixelSchema,
  opacity: z.number().min(LEAST_OPACITY).max(1),
  /** How many sector lines run across the plan. */
  sectors: z.literal(SECTOR_COUNTS),
  /** The building's corners, if they were traced. */
  outline: z.array(z.object({ x: pixelSchema, y: pixelSchema })).max(MOST_CORNERS),
});
export type PlanOverlay = z.infer<typeof planOverlaySchema>;
