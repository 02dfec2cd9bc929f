import { z } from 'zod';
import {
  bearingSchema,
  daySchema,
  idSchema,
  nameSchema,
  noteSchema,
  placeSchema,
  positionSchema,
  textSchema,
} from './common';
import { imageRefSchema } from './images';

export const projectSchema = z.object({
  name: nameSchema,
  address: textSchema(300),
  /** The first fixed point. It is one value, and once set it never moves. */
  origin: positionSchema.nullable(),
});

export const facingSchema = bearingSchema.extend({
  source: z.enum(['typed', 'compass', 'rtk']),
  uncertaintyDeg: z.number().nonnegative().nullable(),
});
export type Facing = z.infer<typeof facingSchema>;

export const buildingSchema = z.object({
  projectId: idSchema,
  name: nameSchema,
  kind: z.enum(['yang', 'yin']),
  facing: facingSchema.nullable(),
  notes: noteSchema,
  /** When it was completed or, for a grave, the burial. It decides the Xuan Kong period. */
  completedOn: daySchema.nullable(),
  /** Where the map draws a building that has no surveyed point. */
  pin: placeSchema.nullable(),
});

export const sitePhotoSchema = z.object({
  buildingId: idSchema,
  image: imageRefSchema,
  caption: textSchema(300),
  /** The gallery's gapless order comes from sorting by this and then by id. */
  sortKey: z.number(),
});
