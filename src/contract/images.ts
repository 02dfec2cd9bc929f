import { z } from 'zod';
import { idSchema } from './common';
import type { EndpointTable } from './endpoint';

/** How every row, post and product names a picture. It holds no address, so it is the same on every device. */
export const imageRefSchema = z.object({
  id: idSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  /** SHA-256 of the file as its owner's device made it. */
  checksum: z.hash('sha256'),
});
export type ImageRef = z.infer<typeof imageRefSchema>;

export const imagesEndpoints = {} satisfies EndpointTable;

export const imagesErrors = {} as const;
