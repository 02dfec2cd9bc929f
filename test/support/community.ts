import { randomUUID } from 'node:crypto';

/** Each takes a user from `signIn()` and resolves to the reply. */
export const putPost = (user, { id = randomUUID(), text = 'A field note', images = [] } = {}) =>
  user.call('PUT /posts/:id', { params: { id }, body: { text, images } });

export const putComment = (user, post, { id = randomUUID(), text = 'A remark' } = {}) =>
  user.call('PUT /comments/:id', { params: { id }, body: { postId: post.id, text } });

const subjectOf = ({ id, postId }) => ({ kind: postId ? 'comment' : 'post', id });

export const report = (user, writing, note = '') =>
  user.call('POST /reports', { body: { ...subjectOf(writing), reason: 'spam', note } });

export const rule = (staff, writing, ruling) =>
  staff.call('POST /staff/rulings', { body: { ...subjectOf(writing), ruling } });

export const ask = (user, { id = randomUUID(), text = 'A question', image = null } = {}) =>
  user.call('PUT /support/messages/:messageId', { params: { messageId: id }, body: { text, image } });

export const answer = (staff, { user }, { id = randomUUID(), text = 'An answer', image = null } = {}) =>
  staff.call('PUT /staff/threads/:id/messages/:messageId', {
    params: { id: user.id, messageId: id },
    body: { text, image },
  });

export const fetchImage = (user, { id }, size = 'full') =>
  user.call('GET /images/:id/:size', { params: { id, size } });

/** Every item of a paged endpoint. `meanwhile` runs alongside each page after the first. */
export async function readAll(user, key, { params, query, meanwhile } = {}) {
  const items = [];
  let cursor;
  do {
    const [{ body }] = await Promise.all([
      user.call(key, { params, query: { ...query, ...(cursor && { cursor }) } }),
      cursor && meanwhile?.(items),
    ]);
    items.push(...body.items);
    cursor = body.next;
  } while (cursor);
  return items;
}

export const idsOf = (items) => items.map(({ id }) => id);
export const several = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));
