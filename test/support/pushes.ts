import { randomUUID } from 'node:crypto';

/** The body of a push that creates one row. */
export const pushCreating = (kind, fields, id = randomUUID()) => ({
  deviceId: randomUUID(),
  newest: null,
  edits: [
    {
      id: randomUUID(),
      at: new Date().toISOString(),
      seen: null,
      changes: [{ op: 'create', kind, id, fields }],
    },
  ],
});
