import { z } from 'zod';
import { rowKinds } from '@/src/domain/sync/kinds';
import { CHANGES_PER_EDIT, EDITS_PER_PUSH } from '@/src/domain/sync/limits';
import { idSchema, instantSchema } from './common';
import type { EndpointTable } from './endpoint';

const kindSchema = z.enum(rowKinds);
const fieldsSchema = z.record(z.string(), z.unknown());
const versionSchema = z.int().nonnegative();
const deviceTimeSchema = instantSchema.max(30);

/** A place in one user's history. The random tag tells it from the same version on a restored server. */
const stampSchema = z.object({ version: versionSchema, tag: z.string().regex(/^[0-9a-f]{16}$/) });
export type Stamp = z.infer<typeof stampSchema>;

const target = { kind: kindSchema, id: idSchema };
const changeSchema = z.discriminatedUnion('op', [
  z.object({
    op: z.literal('create'),
    ...target,
    fields: fieldsSchema,
    /** Given when the row is older than the edit. */
    createdAt: deviceTimeSchema.optional(),
  }),
  z.object({
    op: z.literal('update'),
    ...target,
    fields: fieldsSchema,
    /** The values that the author saw. */
    before: fieldsSchema,
  }),
  z.object({ op: z.enum(['delete', 'restore']), ...target }),
]);
export type Change = z.infer<typeof changeSchema>;

/** One action of the user's. It is written, sent and applied whole. */
export const editSchema = z.object({
  id: idSchema,
  at: deviceTimeSchema,
  /** The author had seen everything up to here. */
  seen: stampSchema.nullable(),
  changes: z.array(changeSchema).min(1).max(CHANGES_PER_EDIT),
});
export type Edit = z.infer<typeof editSchema>;

/** A confirmed row that a device gives back to a restored server. */
export const offerSchema = z.object({
  ...target,
  fields: fieldsSchema,
  createdAt: deviceTimeSchema,
  updatedAt: deviceTimeSchema,
  stamp: stampSchema,
});
export type Offer = z.infer<typeof offerSchema>;

const pulledRowSchema = z.object({
  kind: kindSchema,
  id: z.string(),
  /** Null once the row is erased. */
  fields: fieldsSchema.nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  deletedAt: z.string().nullable(),
  stamp: stampSchema,
});
export type PulledRow = z.infer<typeof pulledRowSchema>;

/** Each item is checked by itself, so that a bad one cannot fail the rest. */
const batchSchema = z.array(z.unknown()).max(EDITS_PER_PUSH).default([]);

export const syncEndpoints = {
  'POST /sync/push': {
    summary: 'Apply offered rows and then edits, in order, stopping after the first that is refused',
    body: z.object({
      deviceId: idSchema,
      newest: stampSchema.nullable(),
      offers: batchSchema,
      edits: batchSchema,
    }),
    reply: z.object({
      accepted: z.int(),
      /** Why the item after the accepted ones was refused. */
      refusal: z.string().nullable(),
      newest: stampSchema.nullable(),
    }),
  },
  'POST /sync/pull': {
    summary: 'A page of the rows that changed after a version, ending on a whole version',
    body: z.object({ after: versionSchema, newest: stampSchema.nullable() }),
    reply: z.object({ rows: z.array(pulledRowSchema), more: z.boolean(), newest: stampSchema.nullable() }),
  },
} satisfies EndpointTable;

export const syncErrors = { 'sync.restored': 409 } as const;
