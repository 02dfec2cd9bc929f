import { z } from 'zod';
import { bearingSchema, idSchema, instantSchema, placeSchema } from './common';
import { imageRefSchema } from './images';

export const compassReadingSchema = z.object({
  buildingId: idSchema,
  facing: bearingSchema,
  takenAt: instantSchema,
  place: placeSchema.nullable(),
  image: imageRefSchema.nullable(),
});
