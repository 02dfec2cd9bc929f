import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { lengthOf, tidyText } from '@/src/domain/text/limits';
import { serveApi } from '@/test/support/api';
import { fetchImage, idsOf, putComment, putPost, readAll, several } from '@/test/support/community';
import { makePicture, uploadPicture } from '@/test/support/images';
import { tally } from '@/test/support/shop';
import { community } from '.';
import { HOURLY } from './rates';

const api = serveApi();
const people = (count) => several(count, () => api.signIn());
const ownPosts = (user) => readAll(user, 'GET /posts', { query: { scope: 'own' } });

test('a post holds nine pictures in order, and not ten', async () => {
  const [author, reader] = await people(2);
  const images = await several(10, () => uploadPicture(author, { width: 16, height: 12 }));
  expect((await putPost(author, { images })).status).toBe(400);
  const { id } = (await putPost(author, { text: '', images: images.slice(1) })).body;

  expect((await reader.call('GET /posts/:id', { params: { id } })).body.images).toEqual(images.slice(1));
  expect((await fetchImage(reader, images[9])).status).toBe(200);
  expect((await fetchImage(reader, images[0])).status).toBe(404);
  expect((await putPost(reader, { images: [images[9]] })).body.code).toBe('images.not_uploaded');
});

test('a posted photo carries no location', async () => {
  const [author, reader] = await people(2);
  expect((await sharp(await makePicture({ gps: true })).metadata()).exif).toBeDefined();
  const image = await uploadPicture(author, { gps: true });
  await putPost(author, { images: [image] });
  for (const size of ['thumb', 'full']) {
    const { format, exif, xmp } = await sharp((await fetchImage(reader, image, size)).body).metadata();
    expect({ format, exif, xmp }).toEqual({ format: 'jpeg' });
  }
});

test('the server takes exactly the texts that the app counts as 2,000 characters or fewer', async () => {
  const piece = fc.constantFrom('a', '子', '𠮷', '🧭', '👩‍🔬', '\r\n', ' ', '\u0000', '\ud83d');
  const ending = fc.array(piece, { maxLength: 8 });
  const agree = fc.asyncProperty(ending, async (pieces) => {
    const text = '🧭'.repeat(1997) + pieces.join('');
    const { status, body } = await putPost(await api.signIn(), { text });
    expect([status, body.text]).toEqual(
      lengthOf(tidyText(text)) <= 2000 ? [200, tidyText(text)] : [400, undefined],
    );
  });
  await fc.assert(agree, { seed: 24, numRuns: 20, examples: [[['🧭🧭🧭']], [['🧭🧭🧭a']]] });
});

test('markup and SQL come back as they were typed', async () => {
  const [author] = await people(1);
  const text = `<img src=x onerror="alert(1)"> **bold** &amp; '); drop table posts; -- {{count}} $1`;
  const post = (await putPost(author, { text })).body;
  await putComment(author, post, { text });
  expect(await ownPosts(author)).toMatchObject([{ text, commentCount: 1 }]);
  expect(await readAll(author, 'GET /posts/:id/comments', { params: post })).toMatchObject([{ text }]);
});

test('blank texts and bad cursors are refused', async () => {
  const [author] = await people(1);
  const post = (await putPost(author)).body;
  const replies = await Promise.all([
    putPost(author, { text: ' \n\u0000' }),
    putComment(author, post, { text: '　' }),
    ...['-1', 'x', '9'.repeat(30)].map((cursor) => author.call('GET /posts', { query: { cursor } })),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400]);
});

test('retries post and comment once, and an edited retry is told that the first arrived', async () => {
  const [author, other] = await people(2);
  const id = randomUUID();
  const posted = await several(4, () => putPost(author, { id }));
  const commented = await several(4, () => putComment(author, { id }, { id }));

  expect([...posted, ...commented].map(({ status }) => status)).toEqual(Array(8).fill(200));
  expect((await putPost(author, { id, text: 'Edited' })).body.code).toBe('community.sent_already');
  expect((await putComment(author, { id }, { id, text: 'Edited' })).body.code).toBe('community.sent_already');
  expect((await putPost(other, { id })).status).toBe(403);
  expect(await ownPosts(author)).toMatchObject([{ id, text: 'A field note', commentCount: 1 }]);
});

test('only its author deletes a post or comment, and the pictures go too', async () => {
  const [author, other] = await people(2);
  const image = await uploadPicture(author);
  const post = (await putPost(author, { images: [image] })).body;
  const comment = (await putComment(other, post)).body;
  await author.call('DELETE /images/:id', { params: image });
  expect((await fetchImage(other, image)).status).toBe(200);

  expect((await other.call('DELETE /posts/:id', { params: post })).status).toBe(404);
  expect((await author.call('DELETE /comments/:id', { params: comment })).status).toBe(404);
  await other.call('DELETE /comments/:id', { params: comment });
  expect(await ownPosts(author)).toMatchObject([{ commentCount: 0 }]);
  await author.call('DELETE /posts/:id', { params: post });
  expect(await ownPosts(author)).toEqual([]);
  expect((await fetchImage(author, image)).status).toBe(404);
  expect((await putComment(other, post)).status).toBe(404);
});

test('paging skips and repeats nothing while posts and comments arrive and go', async () => {
  const [reader, ...authors] = await people(9);
  const [{ body: post }] = await several(70, (at) => putPost(authors[at % 8]));
  await several(70, (at) => putComment(authors[at % 8], post));
  const stored = async (from) =>
    idsOf((await api.pool.query(`select id from ${from} order by serial desc`)).rows);
  const churn = (table, add) => (seen) =>
    Promise.all([
      ...authors.map(add),
      api.pool.query(`delete from ${table} where id = $1`, [seen.at(-1).id]),
    ]);

  const comments = await stored(`comments where post_id = '${post.id}'`);
  const meanwhile = churn('comments', (author) => putComment(author, post));
  expect(idsOf(await readAll(reader, 'GET /posts/:id/comments', { params: post, meanwhile }))).toEqual(
    comments,
  );

  const posts = await stored('posts');
  const feed = await readAll(reader, 'GET /posts', {
    meanwhile: churn('posts', (author) => putPost(author)),
  });
  expect(idsOf(feed)).toEqual(posts);
  expect(comments).toHaveLength(70);
});

test("no one's phone number reaches another user", async () => {
  const [author, reader] = await people(2);
  const post = (await putPost(author)).body;
  await putComment(author, post);
  const replies = await Promise.all(
    ['GET /posts', 'GET /posts/:id', 'GET /posts/:id/comments'].map((key) =>
      reader.call(key, { params: post }),
    ),
  );
  await reader.call('PUT /blocks/:id', { params: author.user });
  for (const { body } of [...replies, await reader.call('GET /blocks')]) {
    expect(JSON.stringify(body)).toContain(author.user.nickname);
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`phone|${author.user.phone.slice(-9)}`));
  }
  expect(author.user.nickname).not.toMatch(/\d/);
});

test('posts and comments are limited by the hour, and a retry is not counted', async () => {
  const [author] = await people(1);
  const post = (await putPost(author)).body;
  const posts = await several(HOURLY.posts, () => putPost(author));
  const comments = await several(HOURLY.comments + 1, () => putComment(author, post));

  expect([posts, comments].map((replies) => tally(replies)['common.too_often'])).toEqual([1, 1]);
  expect((await putPost(author, post)).body.commentCount).toBe(100);
});

test("a user's data holds what they wrote, and nothing of others", async () => {
  const [author, other] = await people(2);
  const post = (await putPost(author, { text: 'Mine' })).body;
  await Promise.all([putComment(other, post), putComment(author, post, { text: 'Also mine' })]);
  expect(await community.dataOf(api.pool, author.user.id)).toMatchObject({
    posts: [{ text: 'Mine' }],
    comments: [{ text: 'Also mine' }],
    reports: [],
    blockedAuthors: [],
  });
});
