import { z } from 'zod';
import { IDS_PER_QUESTION, MAX_IMAGE_SIDE } from '@/src/domain/images/limits';
import { doneSchema, idParamsSchema, idSchema } from './common';
import type { EndpointTable } from './endpoint';

const sideSchema = z.int().positive().max(MAX_IMAGE_SIDE);
const checksumSchema = z.hash('sha256').toLowerCase();
const bytesSchema = z
  .custom<Uint8Array>((value) => value instanceof Uint8Array)
  .meta({ type: 'string', format: 'binary' });
const idsSchema = z.object({ ids: z.array(idSchema).max(IDS_PER_QUESTION) });

/** How every row, post and product names a picture. It holds no address, so it is the same on every device. */
export const imageRefSchema = z.object({
  id: idSchema,
  width: sideSchema,
  height: sideSchema,
  /** SHA-256 of the file as its owner's device made it. */
  checksum: checksumSchema,
});
export type ImageRef = z.infer<typeof imageRefSchema>;

const imageSizeSchema = z.enum(['thumb', 'full']);
export type ImageSize = z.infer<typeof imageSizeSchema>;

export const imagesEndpoints = {
  'PUT /images/:id': {
    summary: 'Upload a JPEG, PNG or WebP file as application/octet-stream. Repeating it changes nothing',
    params: idParamsSchema,
    query: z.object({ checksum: checksumSchema }),
    body: bytesSchema,
    reply: idParamsSchema,
  },
  'POST /images/lacking': {
    summary: 'Which of these images the server does not hold for the caller',
    body: idsSchema,
    reply: idsSchema,
  },
  'GET /images/:id/:size': {
    summary: 'An image that the caller may see, as a JPEG file',
    params: idParamsSchema.extend({ size: imageSizeSchema }),
    reply: bytesSchema,
  },
  'DELETE /images/:id': {
    summary: "Erase one of the caller's images, unless something uses it",
    params: idParamsSchema,
    reply: doneSchema,
  },
} satisfies EndpointTable;

export const imagesErrors = {
  'images.damaged': 400,
  'images.not_uploaded': 409,
  'images.over_quota': 413,
  'images.too_many_pixels': 413,
  'images.unsupported': 415,
} as const;
