import { z } from 'zod';
import { idSchema, nameSchema } from './common';
import { imageRefSchema } from './images';

export const planOverlaySchema = z.object({
  buildingId: idSchema,
  name: nameSchema,
  image: imageRefSchema,
  rotationDeg: z.number(),
  scale: z.number().positive(),
  offsetX: z.number(),
  offsetY: z.number(),
});
