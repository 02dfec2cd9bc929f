import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import type { Comment, CommentFields, Post, PostFields, Writing } from '@/src/contract/community';
import { found } from '@/src/domain/errors';
import { transaction } from '../database/pool';
import { refusal } from '../http/refusal';
import { assertOwnImages } from '../images/ownership';
import { hasBlocked } from './blocks';
import { findComment, insertComment } from './comments';
import { findPost, insertPost } from './posts';
import { spendHourly } from './rates';
import { lockWriting } from './writings';

/** A retry is answered with what is stored. One that was edited meanwhile is refused, so that the edit is not lost unseen. */
function asSent<Stored extends Writing>(
  stored: Stored | undefined,
  authorId: string,
  sent: Partial<Stored>,
): Stored {
  if (stored?.authorId !== authorId) throw refusal('common.forbidden');
  if (!isDeepStrictEqual({ ...stored, ...sent }, stored)) throw refusal('community.sent_already');
  return stored;
}

export function publishPost(pool: Pool, authorId: string, id: string, fields: PostFields): Promise<Post> {
  return transaction(pool, async (tx) => {
    if (await insertPost(tx, authorId, id, fields)) {
      await assertOwnImages(tx, authorId, fields.images);
      await spendHourly(tx, authorId, 'posts');
    }
    return asSent(await findPost(tx, authorId, id), authorId, fields);
  });
}

export function publishComment(
  pool: Pool,
  authorId: string,
  id: string,
  fields: CommentFields,
): Promise<Comment> {
  return transaction(pool, async (tx) => {
    const post = found(await lockWriting(tx, { kind: 'post', id: fields.postId }));
    if (await insertComment(tx, authorId, id, fields)) {
      const closed = post.status !== 'visible' || (await hasBlocked(tx, post.authorId, authorId));
      if (closed) throw refusal('community.comments_closed');
      await spendHourly(tx, authorId, 'comments');
    }
    return asSent(await findComment(tx, authorId, id), authorId, fields);
  });
}
