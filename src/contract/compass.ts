import { z } from 'zod';
import { mountains } from '@/src/domain/bearings/mountains';
import { bearingSchema, degreesSchema, idSchema, instantSchema, noteSchema, placeSchema } from './common';
import { imageRefSchema } from './images';

/** Looking out from the door, the facing is the heading. Looking at the building, it is the opposite. */
const stanceSchema = z.enum(['lookingOut', 'lookingAt']);
export type Stance = z.infer<typeof stanceSchema>;

/** A facing with all that follows from it. It is one value, so that a merge cannot mix two edits of it. */
const recordedFacingSchema = bearingSchema.extend({
  stance: stanceSchema,
  /** Where the phone pointed, from the same north. */
  headingDeg: degreesSchema,
  /** The facing from each north. One is null if no declination was known. */
  trueDeg: degreesSchema.nullable(),
  magneticDeg: degreesSchema.nullable(),
  mountain: z.enum(mountains.map(({ name }) => name)),
  division120: z.int().min(1).max(120),
  /** More than 4.5° from the mountain's centre. */
  leaning: z.boolean(),
});
export type RecordedFacing = z.infer<typeof recordedFacingSchema>;

const sensorWarningSchema = z.enum(['calibration', 'interference']);
export type SensorWarning = z.infer<typeof sensorWarningSchema>;

export const compassReadingSchema = z.object({
  buildingId: idSchema,
  facing: recordedFacingSchema,
  takenAt: instantSchema,
  source: z.enum(['dial', 'camera', 'typed']),
  /** How far the heading wandered in the second before it was taken. It is not accuracy. Null when typed. */
  spreadDeg: z.number().min(0).max(360).nullable(),
  warnings: z.array(sensorWarningSchema).max(sensorWarningSchema.options.length),
  note: noteSchema,
  /** A rough position for the map, never a survey origin. */
  place: placeSchema.nullable(),
  image: imageRefSchema.nullable(),
});
