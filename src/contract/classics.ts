import { z } from 'zod';
import { nameSchema, noteSchema } from './common';
import type { EndpointTable } from './endpoint';

export const annotationSchema = z.object({
  bookId: nameSchema,
  start: z.int(),
  end: z.int(),
  note: noteSchema,
});

export const favoriteSchema = z.object({ bookId: nameSchema });

export const classicsEndpoints = {} satisfies EndpointTable;

export const classicsErrors = {} as const;
