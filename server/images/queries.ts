import type { Size } from '@/src/domain/images/sizes';
import { queryAll, queryFirst, queryIds, queryOne, type Db, type Transaction } from '../database/pool';

/** How long an upload may wait for the row, post or message that names it. */
const GRACE_DAYS = 30;

export interface ImageRow extends Size {
  id: string;
  ownerId: string | null;
  bytes: number;
}

const COLUMNS = 'id, owner_id as "ownerId", width, height, bytes';

export function findImage(db: Db, id: string): Promise<ImageRow | undefined> {
  return queryFirst(db, `select ${COLUMNS} from images where id = $1`, [id]);
}

/** Inside a transaction, the images found cannot be erased until it ends. */
export function storedImages(db: Db, ownerId: string, ids: string[]): Promise<ImageRow[]> {
  return queryAll(
    db,
    `select ${COLUMNS} from images where id = any($2) and owner_id = $1 and stored order by id for key share`,
    [ownerId, ids],
  );
}

export function imagesOwnedBy(db: Db, ownerId: string): Promise<object[]> {
  return queryAll(
    db,
    `select id, width, height, bytes, created_at as "createdAt" from images
     where owner_id = $1 and stored order by created_at`,
    [ownerId],
  );
}

export async function bytesOwnedBy(db: Db, ownerId: string): Promise<number> {
  const sql = 'select coalesce(sum(bytes), 0) as total from images where owner_id = $1';
  return (await queryOne<{ total: number }>(db, sql, [ownerId])).total;
}

/** False when the id is someone else's. */
export async function claimId(db: Db, { id, ownerId, width, height, bytes }: ImageRow): Promise<boolean> {
  const { rowCount } = await db.query(
    `insert into images (id, owner_id, width, height, bytes, review_at)
     values ($1, $2, $3, $4, $5, now() + make_interval(days => $6))
     on conflict (id) do update
       set review_at = excluded.review_at, bytes = greatest(images.bytes, excluded.bytes)
       where images.owner_id = excluded.owner_id`,
    [id, ownerId, width, height, bytes, GRACE_DAYS],
  );
  return rowCount === 1;
}

export async function markStored(db: Db, { id, width, height, bytes }: ImageRow): Promise<void> {
  const sql = 'update images set stored = true, width = $2, height = $3, bytes = $4 where id = $1';
  await db.query(sql, [id, width, height, bytes]);
}

export function lockImages(tx: Transaction, ids: string[]): Promise<string[]> {
  return queryIds(tx, 'select id from images where id = any($1) order by id for update', [ids]);
}

export function lockDueImages(tx: Transaction, limit: number): Promise<string[]> {
  const sql =
    'select id from images where review_at <= now() order by review_at limit $1 for update skip locked';
  return queryIds(tx, sql, [limit]);
}

export async function reviewTomorrow(db: Db, ids: string[]): Promise<void> {
  await db.query(`update images set review_at = now() + interval '1 day' where id = any($1)`, [ids]);
}

export async function reviewNow(db: Db, ids: string[]): Promise<void> {
  await db.query('update images set review_at = created_at where id = any($1)', [ids]);
}

export async function endGrace(db: Db, ownerId: string): Promise<void> {
  await db.query('update images set review_at = created_at where owner_id = $1', [ownerId]);
}

export async function deleteImages(db: Db, ids: string[]): Promise<void> {
  await db.query('delete from images where id = any($1)', [ids]);
}
