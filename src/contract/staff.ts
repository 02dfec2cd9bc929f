import { z } from 'zod';
import { NAME_LENGTH } from '@/src/domain/text/limits';
import { instantSchema, pageSchema, textSchema } from './common';
import type { EndpointTable } from './endpoint';

/** The query of a searchable list whose cursor is a row's serial number. */
export const listQuerySchema = z.object({
  search: textSchema(NAME_LENGTH).optional(),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

const staffActionSchema = z.object({
  id: z.int(),
  /** `feature.name`. Its wording is `actions.name` in that feature's translations. */
  action: z.string(),
  /** What was acted on, as people name it. */
  subject: z.string(),
  detail: z.string(),
  /** As it was at the time. */
  staffName: z.string(),
  /** Null once the account is deleted. */
  staffPhone: z.string().nullable(),
  at: instantSchema,
});
export type StaffAction = z.infer<typeof staffActionSchema>;

export const staffEndpoints = {
  'GET /staff/actions': {
    summary: 'Who on the staff did what and when, newest first',
    access: 'staff',
    query: listQuerySchema.extend({ subjectId: textSchema(NAME_LENGTH).optional() }),
    reply: pageSchema(staffActionSchema),
  },
} satisfies EndpointTable;
