import { z } from 'zod';
import {
  bearingSchema,
  degreesSchema,
  idSchema,
  instantSchema,
  nameSchema,
  positionSchema,
  textSchema,
} from './common';

/** `lat`, `lon` and `h` (ellipsoidal, at the pole's tip) are the truth. E/N/U follow from the project origin. */
export const pointSchema = positionSchema.extend({
  id: idSchema,
  name: nameSchema,
  e: z.number(),
  n: z.number(),
  u: z.number(),
  fix: z.enum(['fixed', 'float']),
  hAccM: z.number().nonnegative(),
  accuracySource: z.enum(['gst', 'spread']),
  capturedAt: instantSchema,
  poleHeightM: z.number().nonnegative(),
  sampleCount: z.int().nonnegative(),
  spreadM: z.number().nonnegative(),
  satellites: z.int().nullable(),
  hdop: z.number().nullable(),
  correctionAgeS: z.number().nullable(),
  geoidSeparationM: z.number().nullable(),
  /** The caster that corrected the point; null when the receiver had a link of its own. */
  corrections: z
    .object({ host: textSchema(255), port: z.int(), mountpoint: textSchema(255), frame: textSchema(120) })
    .nullable(),
  /** Set when the point was worked out from two others and taped distances. */
  construction: z
    .object({
      method: z.enum(['distances', 'offsets']),
      fromIds: z.tuple([idSchema, idSchema]),
      lengthsM: z.tuple([z.number(), z.number()]),
      side: z.enum(['left', 'right']),
    })
    .optional(),
});
export type SurveyPoint = z.infer<typeof pointSchema>;

export const axisSchema = z.object({
  origin: pointSchema,
  /** The true azimuth, fixed when the axis is set. */
  azimuthDeg: degreesSchema,
  /** The direction as the user gave it. */
  facing: bearingSchema,
});
export type Axis = z.infer<typeof axisSchema>;

export const measurementRecordSchema = z.object({
  buildingId: idSchema,
  name: nameSchema,
  type: z.enum(['point', 'line', 'area', 'stakeout']),
  points: z.array(pointSchema).max(1000),
  axis: axisSchema.nullable(),
  areaM2: z.number().nullable(),
  heightDiffM: z.number().nullable(),
  slopeDeg: z.number().nullable(),
});
