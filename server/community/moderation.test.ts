import { beforeAll, expect, test } from 'vitest';
import { serveApi } from '@/test/support/api';
import {
  fetchImage,
  idsOf,
  putComment,
  putPost,
  readAll,
  report,
  rule,
  several,
} from '@/test/support/community';
import { uploadPicture } from '@/test/support/images';
import { tally } from '@/test/support/shop';
import { transaction } from '../database/pool';
import { HOURLY } from './rates';

const api = serveApi();
let staff;
beforeAll(async () => {
  staff = await api.signIn({ staff: true });
});

const people = (count) => several(count, () => api.signIn());
const statusFor = async (user, post) => (await user.call('GET /posts/:id', { params: post })).body.status;
const commentsFor = (user, post) => readAll(user, 'GET /posts/:id/comments', { params: post });
const reportAll = (users, writing) => Promise.all(users.map((user) => report(user, writing)));
const logOf = ({ user }) => readAll(staff, 'GET /staff/actions', { query: { subjectId: user.id } });
const inReview = async ({ id }, status = 'hidden') =>
  (await readAll(staff, 'GET /staff/reports', { query: { status } })).find((item) => item.id === id);

async function aPost() {
  const author = await api.signIn();
  const image = await uploadPicture(author, { width: 16, height: 12 });
  return { author, image, post: (await putPost(author, { images: [image] })).body };
}

const deleteAccount = ({ user }) =>
  transaction(api.pool, async (tx) => {
    for (const feature of api.context.features) await feature.forget?.(tx, user.id);
    await tx.query('delete from users where id = $1', [user.id]);
  });

test('three simultaneous reports always hide a post', async () => {
  const [author, ...reporters] = await people(4);
  for (let round = 0; round < 10; round++) {
    const post = (await putPost(author)).body;
    await reportAll(reporters, post);
    expect(await statusFor(author, post)).toBe('hidden');
  }
});

test('two people do not hide a post, however often they report, nor does its author count', async () => {
  const { author, post } = await aPost();
  const two = await people(2);
  await reportAll([...two, ...two, ...two], post);
  expect((await report(author, post)).body.code).toBe('community.oneself');
  expect(await statusFor(two[0], post)).toBe('visible');
  expect((await inReview(post, 'visible')).reports).toHaveLength(2);
});

test('a hidden post, its pictures and its comments reach only its author and the review', async () => {
  const { author, image, post } = await aPost();
  const [reader, ...reporters] = await people(7);
  await reportAll(reporters, post);

  expect(idsOf(await readAll(reader, 'GET /posts'))).not.toContain(post.id);
  for (const key of ['GET /posts/:id', 'GET /posts/:id/comments']) {
    expect((await reader.call(key, { params: post })).status).toBe(404);
  }
  expect((await putComment(reader, post)).body.code).toBe('community.comments_closed');
  const fetches = await Promise.all([reader, author, staff].map((user) => fetchImage(user, image)));
  expect(fetches.map(({ status }) => status)).toEqual([404, 200, 200]);
  expect((await inReview(post)).reports).toHaveLength(6);
  expect((await rule(author, post, 'restore')).status).toBe(403);
});

test('the same three cannot hide a restored post again, and three others can', async () => {
  const { author, image, post } = await aPost();
  const [first, others] = [await people(3), await people(3)];
  await reportAll(first, post);
  await Promise.all([rule(staff, post, 'restore'), rule(staff, post, 'restore')]);
  expect(await logOf(author)).toMatchObject([{ action: 'community.restore_post', detail: post.text }]);

  await reportAll([...first, ...others.slice(1)], post);
  expect(await statusFor(first[0], post)).toBe('visible');
  expect((await fetchImage(first[0], image)).status).toBe(200);
  await report(others[0], post);
  expect(await statusFor(author, post)).toBe('hidden');
});

test('removal erases the pictures, tells the author and is final', async () => {
  const { author, image, post } = await aPost();
  await reportAll(await people(3), post);
  await rule(staff, post, 'remove');
  await reportAll(await people(3), post);

  expect((await rule(staff, post, 'restore')).body.code).toBe('community.removed_already');
  expect((await author.call('GET /posts/:id', { params: post })).body).toMatchObject({
    status: 'removed',
    images: [],
  });
  expect((await fetchImage(author, image)).status).toBe(404);
  expect(await inReview(post)).toBeUndefined();
});

test('a comment is hidden and restored like a post', async () => {
  const { author, post } = await aPost();
  const [commenter, ...reporters] = await people(4);
  const comment = (await putComment(commenter, post)).body;
  await reportAll(reporters, comment);
  expect(await commentsFor(author, post)).toEqual([]);
  expect(await commentsFor(commenter, post)).toMatchObject([{ status: 'hidden' }]);
  expect(await inReview(comment)).toMatchObject({ kind: 'comment', images: [] });

  await rule(staff, comment, 'restore');
  expect(await commentsFor(author, post)).toEqual([comment]);
});

test("a block hides an author from the blocker alone, and closes the blocker's posts to them", async () => {
  const [{ author: blocker, post: own }, { author: pest, post: theirs }] = [await aPost(), await aPost()];
  await putComment(pest, own);
  await blocker.call('PUT /blocks/:id', { params: pest.user });

  const feed = await readAll(blocker, 'GET /posts');
  expect(feed[0]).toMatchObject({ id: own.id, commentCount: 0 });
  expect(await commentsFor(blocker, own)).toEqual([]);
  expect(await commentsFor(staff, own)).toHaveLength(1);
  expect((await putComment(pest, own)).body.code).toBe('community.comments_closed');

  await blocker.call('DELETE /blocks/:id', { params: pest.user });
  expect(await statusFor(blocker, theirs)).toBe('visible');
  expect((await blocker.call('PUT /blocks/:id', { params: blocker.user })).status).toBe(400);
  await blocker.call('PUT /blocks/:id', { params: own });
  expect(await readAll(blocker, 'GET /blocks')).toEqual([]);
});

test("a deleted account's report stays in review without its note, and no longer counts", async () => {
  const { author, post } = await aPost();
  const [leaver, ...two] = await people(3);
  await report(leaver, post, 'It names me');
  await deleteAccount(leaver);
  await reportAll(two, post);
  expect((await inReview(post, 'visible')).reports.map(({ note }) => note)).toEqual(['', '', '']);

  await rule(staff, post, 'restore');
  await deleteAccount(author);
  expect(await statusFor(staff, post)).toBeUndefined();
  const [logged] = (await staff.call('GET /staff/actions')).body.items;
  expect(logged).toMatchObject({ action: expect.stringMatching(/^community/), subject: '', detail: '' });
});

test('reports are limited by the hour', async () => {
  const { author, post } = await aPost();
  const [reporter] = await people(1);
  const replies = await several(HOURLY.reports + 1, async () =>
    report(reporter, (await putComment(author, post)).body),
  );
  expect(tally(replies)['common.too_often']).toBe(1);

  const visible = await readAll(staff, 'GET /staff/reports', { query: { status: 'visible' } });
  expect((await staff.call('GET /staff/report-counts')).body.visible).toBe(new Set(idsOf(visible)).size);
});
