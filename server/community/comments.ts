import type { Page } from '@/src/contract/common';
import type { Comment, CommentFields } from '@/src/contract/community';
import { PAGE_LIMIT, pageOf } from '../database/lists';
import { queryAll, queryFirst, type Db } from '../database/pool';
import { IS_SHOWN, WITH_AUTHOR, WRITING_COLUMNS, type Listed } from './writings';

const SHOWN_COMMENTS = `select ${WRITING_COLUMNS}, w.serial, w.post_id as "postId"
  from comments w ${WITH_AUTHOR} where ${IS_SHOWN}`;

export async function listComments(
  db: Db,
  readerId: string,
  postId: string,
  cursor?: string,
): Promise<Page<Comment>> {
  const rows = await queryAll<Listed<Comment>>(
    db,
    `${SHOWN_COMMENTS} and w.post_id = $2 and ($3::bigint is null or w.serial < $3)
     order by w.serial desc ${PAGE_LIMIT}`,
    [readerId, postId, cursor],
  );
  return pageOf(rows, ({ serial }) => serial);
}

export function findComment(db: Db, readerId: string, id: string): Promise<Comment | undefined> {
  return queryFirst(db, `${SHOWN_COMMENTS} and w.id = $2`, [readerId, id]);
}

/** False when the id is taken. */
export async function insertComment(
  db: Db,
  authorId: string,
  id: string,
  { postId, text }: CommentFields,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'insert into comments (id, author_id, post_id, text) values ($1, $2, $3, $4) on conflict (id) do nothing',
    [id, authorId, postId, text],
  );
  return rowCount === 1;
}

export function deleteComment(db: Db, authorId: string, id: string): Promise<{ id: string } | undefined> {
  return queryFirst(db, 'delete from comments where author_id = $1 and id = $2 returning id', [authorId, id]);
}

export function commentsBy(db: Db, authorId: string): Promise<object[]> {
  return queryAll(
    db,
    `select id, post_id as "postId", text, status, created_at as "createdAt"
     from comments where author_id = $1 order by serial`,
    [authorId],
  );
}
