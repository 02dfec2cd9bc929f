import type { Subject, Writing } from '@/src/contract/community';
import { queryFirst, type Transaction } from '../database/pool';

/** The SQL that posts and comments share. In it, `w` is the post or comment, `u` its author and `$1` the reader. */
export const WRITING_COLUMNS = `w.id, w.author_id as "authorId", w.text, w.status, w.created_at as "createdAt",
  json_build_object('nickname', u.nickname, 'avatar', u.avatar, 'staff', u.staff) as author`;

export const WITH_AUTHOR = 'join users u on u.id = w.author_id';

export const IS_SHOWN = `(w.author_id = $1 or w.status = 'visible'
  and w.author_id <> all (array(select blocked_id from blocks where user_id = $1)))`;

export const TABLES = { post: 'posts', comment: 'comments' } as const;

export type Listed<Item> = Item & { serial: number };

/** Makes the reports and rulings on one post or comment take turns, until the transaction ends. */
export function lockWriting(tx: Transaction, { kind, id }: Subject): Promise<Writing | undefined> {
  return queryFirst(
    tx,
    `select ${WRITING_COLUMNS} from ${TABLES[kind]} w ${WITH_AUTHOR} where w.id = $1 for no key update of w`,
    [id],
  );
}

export async function setStatus(
  tx: Transaction,
  { kind, id }: Subject,
  status: Writing['status'],
): Promise<void> {
  await tx.query(`update ${TABLES[kind]} set status = $2 where id = $1`, [id, status]);
}
