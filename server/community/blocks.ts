import type { Page } from '@/src/contract/common';
import type { BlockedAuthor } from '@/src/contract/community';
import { PAGE_LIMIT, pageOf } from '../database/lists';
import { queryAll, type Db } from '../database/pool';
import type { Listed } from './writings';

const BLOCKED_AUTHORS = 'from blocks b join users u on u.id = b.blocked_id where b.user_id = $1';

export async function listBlocks(db: Db, userId: string, cursor?: string): Promise<Page<BlockedAuthor>> {
  const rows = await queryAll<Listed<BlockedAuthor>>(
    db,
    `select u.id, u.nickname, u.avatar, u.staff, b.serial ${BLOCKED_AUTHORS}
     and ($2::bigint is null or b.serial < $2) order by b.serial desc ${PAGE_LIMIT}`,
    [userId, cursor],
  );
  return pageOf(rows, ({ serial }) => serial);
}

export function blocksBy(db: Db, userId: string): Promise<object[]> {
  return queryAll(db, `select u.id, u.nickname ${BLOCKED_AUTHORS} order by b.serial`, [userId]);
}

export async function hasBlocked(db: Db, userId: string, authorId: string): Promise<boolean> {
  const sql = 'select from blocks where user_id = $1 and blocked_id = $2';
  return (await db.query(sql, [userId, authorId])).rowCount === 1;
}

/** An author whose account has gone needs no blocking. */
export async function block(db: Db, userId: string, authorId: string): Promise<void> {
  await db.query(
    `insert into blocks (user_id, blocked_id) select $1, id from users where id = $2 for key share
     on conflict do nothing`,
    [userId, authorId],
  );
}

export async function unblock(db: Db, userId: string, authorId: string): Promise<void> {
  await db.query('delete from blocks where user_id = $1 and blocked_id = $2', [userId, authorId]);
}
