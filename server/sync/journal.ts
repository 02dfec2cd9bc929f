import { randomBytes } from 'node:crypto';
import type { Edit, Stamp } from '@/src/contract/sync';
import { workedOn } from '@/src/domain/sync/settle';
import { queryAll, queryFirst, type Db, type Transaction } from '../database/pool';

export interface Author {
  userId: string;
  deviceId: string | null;
}

export interface Entry extends Stamp {
  now: string;
  journalBytes: number;
}

/** Takes the user's lock and journals an edit under the next stamp. Undefined when it was applied before. */
export function journalEdit(
  tx: Transaction,
  { userId, deviceId }: Author,
  edit: Edit,
): Promise<Entry | undefined> {
  return queryFirst<Entry>(
    tx,
    `with counter as (
       insert into sync_counters as c values ($1, 1, length($6::bytea))
       on conflict (user_id) do update set
         version = c.version + 1,
         journal_bytes = c.journal_bytes + case
           when exists (select from sync_journal where edit_id = $3 and user_id = $1) then 0
           else excluded.journal_bytes end
       returning version, journal_bytes
     )
     insert into sync_journal (user_id, version, tag, edit_id, device_id, worked_on, content)
     select $1, version, $2, $3, $4, $5, $6 from counter
     on conflict (edit_id, user_id) do nothing
     returning version, tag, applied_at as now, (select journal_bytes from counter) as "journalBytes"`,
    [
      userId,
      randomBytes(8).toString('hex'),
      edit.id,
      deviceId,
      workedOn(edit),
      Buffer.from(JSON.stringify(edit)),
    ],
  );
}

export async function newestStamp(db: Db, userId: string): Promise<Stamp | null> {
  const sql = 'select version, tag from sync_journal where user_id = $1 order by version desc limit 1';
  return (await queryFirst<Stamp>(db, sql, [userId])) ?? null;
}

export async function hasStamp(db: Db, userId: string, { version, tag }: Stamp): Promise<boolean> {
  const sql = 'select from sync_journal where user_id = $1 and version = $2 and tag = $3';
  return (await queryFirst(db, sql, [userId, version, tag])) !== undefined;
}

/** Those of the rows in or under which another device has worked since the author's stamp. */
export async function contestedAmong(
  tx: Transaction,
  { userId, deviceId }: Author,
  ids: string[],
  seen: Stamp | null,
): Promise<string[]> {
  if (ids.length === 0) return [];
  const since = seen && (await hasStamp(tx, userId, seen)) ? seen.version : 0;
  const rows = await queryAll<{ id: string }>(
    tx,
    `with recursive worked (id) as (
       select unnest(worked_on) from sync_journal
       where user_id = $1 and version > $2 and device_id is distinct from $3
       union
       select (
         select parent_id from sync_rows r
         where r.id = worked.id and user_id = $1 and deleted_at is null and kind <> 'conflict'
       ) from worked
     )
     select id from worked where id = any($4)`,
    [userId, since, deviceId, ids],
  );
  return rows.map(({ id }) => id);
}

/** The user's edits, which hold the values that later ones replaced. Those of erased rows are gone. */
export async function editsOf(db: Db, userId: string): Promise<Edit[]> {
  const sql = 'select content from sync_journal where user_id = $1 and content is not null order by version';
  return (await queryAll<{ content: Buffer }>(db, sql, [userId])).map(({ content }) =>
    JSON.parse(content.toString()),
  );
}

/** Waits for a push that is under way, which would deadlock with the deletion of its user. */
export async function dropCounter(tx: Transaction, userId: string): Promise<void> {
  await tx.query('delete from sync_counters where user_id = $1', [userId]);
}
