import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { idSchema } from '@/src/contract/common';
import { rowSchemas } from '@/src/contract/rows';
import type { Change, Edit } from '@/src/contract/sync';
import { CodedError } from '@/src/domain/errors';
import type { Intent, RowState } from '@/src/domain/sync/edits';
import { parentIdOf } from '@/src/domain/sync/kinds';
import { ACCOUNT_BYTES } from '@/src/domain/sync/limits';
import { settle, type Ground } from '@/src/domain/sync/settle';
import { transaction, type Transaction } from '../database/pool';
import { contestedAmong, journalEdit, type Author } from './journal';
import { findLineages, writeRows } from './rows';

function idsIn(change: Change): string[] {
  const parentId = 'fields' in change ? parentIdOf(change.kind, change.fields) : null;
  const checkedId = parentId && idSchema.safeParse(parentId).data;
  return checkedId ? [change.id, checkedId] : [change.id];
}

async function groundFor(tx: Transaction, author: Author, edit: Edit, now: string): Promise<Ground> {
  const stored = await findLineages(tx, author.userId, edit.changes.flatMap(idsIn));
  const kept = stored.filter((row): row is RowState => row.fields !== null);
  const deletes = edit.changes.filter(({ op, kind }) => op === 'delete' && kind !== 'conflict');
  const deletedIds = deletes.map(({ id }) => id);
  return {
    rows: new Map(kept.map((row) => [row.id, row])),
    erased: new Set(stored.filter(({ fields }) => fields === null).map(({ id }) => id)),
    contested: new Set(await contestedAmong(tx, author, deletedIds, edit.seen)),
    now,
    offered: author.deviceId === null,
    schemas: rowSchemas,
  };
}

/** Applies an edit whole, once however often it is sent. It rejects with a `CodedError` when the edit is refused. */
export function applyEdit(pool: Pool, author: Author, edit: Edit): Promise<void> {
  return transaction(pool, async (tx) => {
    const entry = await journalEdit(tx, author, edit);
    if (!entry) return;
    const { now, journalBytes } = entry;
    if (journalBytes > ACCOUNT_BYTES && edit.changes.some((change) => 'fields' in change)) {
      throw new CodedError('sync.full');
    }
    const { changed, notes } = settle(edit, await groundFor(tx, author, edit, now));
    const times = { createdAt: now, updatedAt: now, deletedAt: null };
    const noteRows = notes.map((fields): RowState => ({
      kind: 'conflict',
      id: randomUUID(),
      fields,
      ...times,
    }));
    await writeRows(tx, author.userId, entry, [...changed, ...noteRows]);
  });
}

/** Makes one edit for a user on the server itself. Their devices get it with their next pull. */
export async function applyIntents(
  pool: Pool,
  userId: string,
  intents: Intent[],
  at = new Date().toISOString(),
): Promise<void> {
  const stored = await findLineages(
    pool,
    userId,
    intents.map(({ id }) => id),
  );
  const changes = intents.map((intent) =>
    intent.op === 'update'
      ? { ...intent, before: stored.find(({ id }) => id === intent.id)?.fields ?? {} }
      : intent,
  );
  return applyEdit(pool, { userId, deviceId: userId }, { id: randomUUID(), at, seen: null, changes });
}
