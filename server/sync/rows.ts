import type { PulledRow, Stamp } from '@/src/contract/sync';
import type { RowState } from '@/src/domain/sync/edits';
import { imagesOf, parentIdOf } from '@/src/domain/sync/kinds';
import { BATCH_BYTES, ROWS_PER_PAGE } from '@/src/domain/sync/limits';
import { queryAll, queryOne, type Db, type Transaction } from '../database/pool';

export type StoredRow = Omit<PulledRow, 'stamp'>;

const ROW = `kind, id, fields, created_at as "createdAt", updated_at as "updatedAt",
  to_char(deleted_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "deletedAt"`;

/** The rows and all their ancestors. */
export function findLineages(db: Db, userId: string, ids: string[]): Promise<StoredRow[]> {
  // The subqueries keep each step on the primary key, whatever the planner believes about this user.
  return queryAll<StoredRow>(
    db,
    `with recursive wanted (row_id) as (
       select unnest($2::uuid[])
       union
       select (select parent_id from sync_rows where id = row_id and user_id = $1) from wanted
     )
     select found.* from wanted,
       lateral (select ${ROW} from sync_rows where id = row_id and user_id = $1 limit 1) found`,
    [userId, ids],
  );
}

export async function writeRows(
  tx: Transaction,
  userId: string,
  { version, tag }: Stamp,
  rows: RowState[],
): Promise<void> {
  await tx.query(
    `insert into sync_rows
       (user_id, version, tag, bytes, id, kind, parent_id, image_id, fields, created_at, updated_at, deleted_at)
     select $1, $2, $3, octet_length(fields::text), r.*
     from unnest($4::uuid[], $5::text[], $6::uuid[], $7::uuid[], $8::json[], $9::text[], $10::text[], $11::timestamptz[])
       as r (id, kind, parent_id, image_id, fields)
     on conflict (id, user_id) do update set
       version = excluded.version, tag = excluded.tag, bytes = excluded.bytes, kind = excluded.kind,
       parent_id = excluded.parent_id, image_id = excluded.image_id, fields = excluded.fields,
       created_at = excluded.created_at, updated_at = excluded.updated_at, deleted_at = excluded.deleted_at`,
    [
      userId,
      version,
      tag,
      rows.map(({ id }) => id),
      rows.map(({ kind }) => kind),
      rows.map(({ kind, fields }) => (kind === 'conflict' ? fields.rowId : parentIdOf(kind, fields))),
      rows.map((row) => imagesOf(row)[0]?.id),
      rows.map(({ fields }) => JSON.stringify(fields)),
      rows.map(({ createdAt }) => createdAt),
      rows.map(({ updatedAt }) => updatedAt),
      rows.map(({ deletedAt }) => deletedAt),
    ],
  );
}

export interface RowPage {
  rows: PulledRow[];
  more: boolean;
  newest: Stamp | null;
}

/**
 * One statement, so that the rows and the newest stamp come from one snapshot. The range of versions is
 * closed, since a planner that takes the account for a small one would read all the rest for each page.
 */
export function findPage(db: Db, userId: string, after: number): Promise<RowPage> {
  return queryOne<RowPage>(
    db,
    `with ahead as (
       select version, sum(bytes) over (order by version) as total from sync_rows
       where user_id = $1 and version > $2
         and version < ${ROWS_PER_PAGE} + (select min(version) from sync_rows where user_id = $1 and version > $2)
       order by version limit ${ROWS_PER_PAGE}
     ), page as (
       select coalesce(min(version) filter (where total >= ${BATCH_BYTES}), max(version)) as last from ahead
     )
     select
       (select coalesce(json_agg(r), '[]') from (
          select ${ROW}, json_build_object('version', version, 'tag', tag) as stamp
          from sync_rows where user_id = $1 and version > $2 and version <= last order by version
        ) r) as rows,
       coalesce((select max(version) from sync_rows where user_id = $1) > last, false) as more,
       (select json_build_object('version', version, 'tag', tag)
        from sync_journal where user_id = $1 order by version desc limit 1) as newest
     from page`,
    [userId, after],
  );
}

/** Deleted rows are among them until they are erased. */
export function findAllRows(db: Db, userId: string): Promise<RowState[]> {
  return queryAll<RowState>(
    db,
    `select ${ROW} from sync_rows where user_id = $1 and fields is not null order by created_at, id`,
    [userId],
  );
}

/** A row that names another user's image has no hold on it. */
export async function findImagesInUse(db: Db, imageIds: string[]): Promise<string[]> {
  const sql = `select distinct i.id from images i join sync_rows r on r.image_id = i.id and r.user_id = i.owner_id
    where i.id = any($1)`;
  return (await queryAll<{ id: string }>(db, sql, [imageIds])).map(({ id }) => id);
}
