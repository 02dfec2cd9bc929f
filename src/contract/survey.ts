import { z } from 'zod';
import { CHECKS_PER_RECORD, POINTS_PER_RECORD } from '@/src/domain/survey/limits';
import {
  bearingSchema,
  degreesSchema,
  idSchema,
  instantSchema,
  nameSchema,
  positionSchema,
  textSchema,
} from './common';

const constructionSchema = z.object({
  method: z.enum(['distances', 'offsets']),
  fromIds: z.tuple([idSchema, idSchema]),
  /** To each of the two points, or along their line from the first and then across it. */
  lengthsM: z.tuple([z.number(), z.number()]),
  /** As seen from the first point, looking at the second. */
  side: z.enum(['left', 'right']),
});
export type Construction = z.infer<typeof constructionSchema>;

const correctionSourceSchema = z.object({
  host: textSchema(255),
  port: z.int(),
  mountpoint: textSchema(255),
  frame: textSchema(120),
});
export type CorrectionSource = z.infer<typeof correctionSourceSchema>;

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
  corrections: correctionSourceSchema.nullable(),
  /** Set when the point was worked out from two others and taped distances. */
  construction: constructionSchema.optional(),
  /** A point that is kept but is no part of the line or outline, such as one that a tape ran from. */
  referenceOnly: z.boolean().optional(),
  /** Where a stake stands from the origin of its record's axis. */
  stake: z.object({ alongM: z.number(), rightM: z.number() }).optional(),
});
export type SurveyPoint = z.infer<typeof pointSchema>;

/** A later capture of a saved point. It changes none of the record's results. */
const checkSchema = pointSchema.extend({ ofId: idSchema });
export type PointCheck = z.infer<typeof checkSchema>;

const axisSchema = z.object({
  origin: pointSchema,
  /** The true azimuth, fixed when the axis is set. */
  azimuthDeg: degreesSchema,
  /** The direction as the user gave it. */
  facing: bearingSchema,
});
export type Axis = z.infer<typeof axisSchema>;

/**
 * E/N/U, area, height difference and slope are stored as the saving device saw them. Sync can settle
 * on another origin, so whatever shows them works them out again with `settleRecord` or `resultsOf`.
 */
export const measurementRecordSchema = z.object({
  buildingId: idSchema,
  name: nameSchema,
  type: z.enum(['point', 'line', 'area', 'stakeout']),
  points: z.array(pointSchema).max(POINTS_PER_RECORD),
  checks: z.array(checkSchema).max(CHECKS_PER_RECORD),
  axis: axisSchema.nullable(),
  areaM2: z.number().nullable(),
  heightDiffM: z.number().nullable(),
  slopeDeg: z.number().nullable(),
});
export type MeasurementRecord = z.infer<typeof measurementRecordSchema>;
export type RecordType = MeasurementRecord['type'];

/** What was observed, which a draft and a record have in common. */
export type Measurement = Pick<MeasurementRecord, 'type' | 'points' | 'checks' | 'axis'>;
