import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { KEEP_DELETED_DAYS, ROWS_PER_PAGE } from '@/src/domain/sync/limits';
import { queryAll, transaction, type Transaction } from '../database/pool';
import { journalEdit } from './journal';

const IS_EXPIRED = `deleted_at < now() - interval '${KEEP_DELETED_DAYS} days'`;

/** The expired rows and all that lies under them, conflict notes included. */
async function findExpired(tx: Transaction, userId: string): Promise<string[]> {
  const rows = await queryAll<{ id: string }>(
    tx,
    `with recursive expired as (
       select id from sync_rows where user_id = $1 and ${IS_EXPIRED}
       union
       select r.id from expired join sync_rows r on r.parent_id = expired.id and r.user_id = $1
     )
     select id from expired`,
    [userId],
  );
  return rows.map(({ id }) => id);
}

/** The rows get a new stamp, so that devices learn of it and erase their copies. */
async function eraseRows(tx: Transaction, userId: string, ids: string[]): Promise<void> {
  const edit = { id: randomUUID(), at: new Date().toISOString(), seen: null, changes: [] };
  const stamp = await journalEdit(tx, { userId, deviceId: null }, edit);
  await tx.query(
    `update sync_rows set version = $3, tag = $4, fields = null, bytes = 0, parent_id = null, image_id = null,
       created_at = '', updated_at = '', deleted_at = null
     where id = any($2) and user_id = $1`,
    [userId, ids, stamp?.version, stamp?.tag],
  );
}

async function eraseJournal(tx: Transaction, userId: string, ids: string[]): Promise<void> {
  await tx.query(
    `with spent as (
       select distinct version, length(content) as bytes from sync_journal, unnest(worked_on) as row_id
       where user_id = $1 and content is not null and row_id = any($2)
     ), erased as (
       update sync_journal set content = null where user_id = $1 and version in (select version from spent)
     )
     update sync_counters set journal_bytes = journal_bytes - (select coalesce(sum(bytes), 0) from spent)
     where user_id = $1`,
    [userId, ids],
  );
}

/** Erases what has been deleted for too long. Only ids and stamps remain, and its images are no longer in use. */
export async function eraseExpired(pool: Pool): Promise<void> {
  const sql = `select distinct user_id as "userId" from sync_rows where ${IS_EXPIRED}`;
  for (const { userId } of await queryAll<{ userId: string }>(pool, sql)) {
    await transaction(pool, async (tx) => {
      await tx.query('select from sync_counters where user_id = $1 for update', [userId]);
      const ids = await findExpired(tx, userId);
      await eraseJournal(tx, userId, ids);
      // A page ends on a whole version, so no version may be larger than a page.
      while (ids.length > 0) await eraseRows(tx, userId, ids.splice(0, ROWS_PER_PAGE));
    });
  }
}
