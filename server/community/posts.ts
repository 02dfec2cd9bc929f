import type { Received } from '@/src/contract/api';
import type { Page } from '@/src/contract/common';
import type { Post, PostFields } from '@/src/contract/community';
import { COMMENTS_COUNTED } from '@/src/domain/community/rules';
import type { Caller } from '../auth/sessions';
import { PAGE_LIMIT, pageOf } from '../database/lists';
import { queryAll, queryFirst, queryIds, type Db, type Transaction } from '../database/pool';
import { IS_SHOWN, WITH_AUTHOR, WRITING_COLUMNS, type Listed } from './writings';

const SHOWN_POSTS = `select ${WRITING_COLUMNS}, w.serial, w.images from posts w ${WITH_AUTHOR} where ${IS_SHOWN}`;

const withCommentCounts = (posts: string): string =>
  `select p.*, (
     select count(*) from (select from comments w where post_id = p.id and ${IS_SHOWN} limit ${COMMENTS_COUNTED}) c
   ) as "commentCount"
   from (${posts}) p order by p.serial desc`;

/** Takes the reader, the cursor, and whether only the reader's own posts are wanted. */
export const FEED_SQL = withCommentCounts(
  `${SHOWN_POSTS} and ($2::bigint is null or w.serial < $2) and (not $3 or w.author_id = $1)
   order by w.serial desc ${PAGE_LIMIT}`,
);

export async function listPosts(
  db: Db,
  readerId: string,
  { cursor, scope }: Received<'GET /posts'>['query'],
): Promise<Page<Post>> {
  const rows = await queryAll<Listed<Post>>(db, FEED_SQL, [readerId, cursor, scope === 'own']);
  return pageOf(rows, ({ serial }) => serial);
}

export function findPost(db: Db, readerId: string, id: string): Promise<Post | undefined> {
  return queryFirst(db, withCommentCounts(`${SHOWN_POSTS} and w.id = $2`), [readerId, id]);
}

/** False when the id is taken. */
export async function insertPost(
  tx: Transaction,
  authorId: string,
  id: string,
  { text, images }: PostFields,
): Promise<boolean> {
  const { rowCount } = await tx.query(
    'insert into posts (id, author_id, text, images) values ($1, $2, $3, $4) on conflict (id) do nothing',
    [id, authorId, text, JSON.stringify(images)],
  );
  if (rowCount === 0) return false;
  await tx.query('insert into post_images (post_id, image_id) select distinct $1::uuid, unnest($2::uuid[])', [
    id,
    images.map((image) => image.id),
  ]);
  return true;
}

export function deletePost(db: Db, authorId: string, id: string): Promise<Pick<Post, 'images'> | undefined> {
  return queryFirst(db, 'delete from posts where author_id = $1 and id = $2 returning images', [
    authorId,
    id,
  ]);
}

/** Takes a post's pictures off it, and resolves to their ids. */
export async function releaseImages(tx: Transaction, id: string): Promise<string[]> {
  await tx.query(`update posts set images = '[]' where id = $1`, [id]);
  return queryIds(tx, 'delete from post_images where post_id = $1 returning image_id as id', [id]);
}

export function postedImages(db: Db, imageIds: string[]): Promise<string[]> {
  return queryIds(db, 'select image_id as id from post_images where image_id = any($1)', [imageIds]);
}

export async function showsPostedImage(db: Db, imageId: string, { staff }: Caller): Promise<boolean> {
  const { rowCount } = await db.query(
    `select from post_images join posts p on p.id = post_id
     where image_id = $1 and ($2 or p.status = 'visible') limit 1`,
    [imageId, staff],
  );
  return rowCount === 1;
}

export function postsBy(db: Db, authorId: string): Promise<object[]> {
  return queryAll(
    db,
    'select id, text, images, status, created_at as "createdAt" from posts where author_id = $1 order by serial',
    [authorId],
  );
}
