import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { serveApi } from '@/test/support/api';
import { answer, ask, fetchImage, readAll, several } from '@/test/support/community';
import { uploadPicture } from '@/test/support/images';
import { tally } from '@/test/support/shop';
import { support } from '.';
import { MESSAGES_PER_HOUR } from './desk';

const api = serveApi();
let agent;
beforeAll(async () => {
  agent = await api.signIn({ staff: true });
});

const people = (count) => several(count, () => api.signIn());
const read = async (user, query) => (await user.call('GET /support/messages', { query })).body;
const unread = async (user) => (await user.call('GET /support/unread')).body.count;
const threadOf = async ({ user }) => (await agent.call('GET /staff/threads/:id', { params: user })).body;
const markDone = ({ user }, upTo) =>
  agent.call('POST /staff/threads/:id/done', { params: user, body: { upTo } });
const numbersOf = (messages) => messages.map(({ number }) => number);
const upTo = (last) => Array.from({ length: last }, (_, at) => at + 1);

test('a reader misses and repeats nothing, forwards or backwards, while both sides write', async () => {
  const [user] = await people(1);
  await ask(user);
  let writing = true;
  const writers = several(4, async (at) => {
    for (let count = 0; count < 20; count++) await (at % 2 ? ask(user) : answer(agent, user));
  });
  void writers.then(() => (writing = false));

  const seen = [];
  for (let more = true; more;) {
    const wasWriting = writing;
    const stretch = await read(user, { after: seen.at(-1)?.number ?? 0 });
    seen.push(...stretch.messages);
    more = wasWriting || stretch.more;
  }
  expect(seen).toEqual((await support.dataOf(api.pool, user.user.id)).supportMessages);
  expect(seen).toHaveLength(81);

  const earlier = (await read(user)).messages;
  while (earlier[0].number > 1) {
    await ask(user);
    earlier.unshift(...(await read(user, { before: earlier[0].number })).messages);
  }
  expect(numbersOf(earlier)).toEqual(upTo(seen.length));
});

test('simultaneous retries make one message and leave no gap, and markup stays as typed', async () => {
  const [user, other] = await people(2);
  const message = { id: randomUUID(), text: `<script>alert('x')</script> &lt;` };
  expect(numbersOf((await several(5, () => ask(user, message))).map(({ body }) => body))).toEqual([
    1, 1, 1, 1, 1,
  ]);
  await ask(user);
  expect((await read(user)).messages).toMatchObject([message, { number: 2 }]);
  expect((await ask(other, message)).status).toBe(403);
});

test('a thread and its pictures reach only its user and staff, and name no agent', async () => {
  const [user, other] = await people(2);
  const [sent, replied] = [await uploadPicture(user), await uploadPicture(agent)];
  await ask(user, { text: '', image: sent });
  await answer(agent, user, { image: replied });
  await user.call('DELETE /images/:id', { params: sent });

  const fetches = [
    fetchImage(agent, sent),
    fetchImage(user, replied),
    fetchImage(other, sent),
    fetchImage(other, replied),
  ];
  expect((await Promise.all(fetches)).map(({ status }) => status)).toEqual([200, 200, 404, 404]);
  expect((await ask(other, { image: sent })).body.code).toBe('images.not_uploaded');
  expect((await read(other)).messages).toEqual([]);
  expect((await other.call('GET /staff/threads/:id/messages', { params: user.user })).status).toBe(403);
  expect((await answer(other, user)).status).toBe(403);
  expect((await answer(agent, other)).status).toBe(404);
  expect(JSON.stringify(await read(user))).not.toMatch(
    new RegExp(`${agent.user.phone.slice(-9)}|${agent.user.id}`),
  );
});

test('each side has its own unread count, which a mark from the future cannot silence', async () => {
  const [user] = await people(1);
  await ask(user);
  await several(2, () => answer(agent, user));
  expect([await unread(user), (await threadOf(user)).unread]).toEqual([2, 1]);

  await agent.call('POST /staff/threads/:id/read', { params: user.user, body: { upTo: 3 } });
  for (const upTo of [999, 1]) await user.call('POST /support/read', { body: { upTo } });
  expect([await unread(user), (await threadOf(user)).unread]).toEqual([0, 0]);
  await answer(agent, user);
  expect(await unread(user)).toBe(1);
});

test('the longest waiting come first, and writing again keeps the place', async () => {
  const users = await people(33);
  const ids = users.map(({ user }) => user.id);
  const listed = async (query) =>
    (await readAll(agent, 'GET /staff/threads', { query }))
      .map(({ user }) => user.id)
      .filter((id) => ids.includes(id));
  for (const user of [...users, users[0]]) await ask(user);
  expect(await listed()).toEqual(ids);

  for (const user of users.slice(0, 3)) await answer(agent, user);
  await ask(users[0]);
  expect(await listed()).toEqual([...ids.slice(3), ids[0]]);
  expect(await listed({ state: 'answered' })).toEqual([ids[2], ids[1]]);
  expect(await listed({ search: users[1].user.phone.slice(3) })).toEqual([ids[1]]);
});

test('a thread is not marked as done over an unseen message, and a new one reopens it', async () => {
  const [user] = await people(1);
  await several(2, () => ask(user));
  expect((await markDone(user, 1)).body.code).toBe('support.new_message');
  await several(2, () => markDone(user, 2));
  expect((await threadOf(user)).state).toBe('done');
  const log = await readAll(agent, 'GET /staff/actions', { query: { subjectId: user.user.id } });
  expect(log).toMatchObject([{ action: 'support.done' }]);

  await ask(user, { text: 'One more thing' });
  expect(await threadOf(user)).toMatchObject({ state: 'waiting', last: { text: 'One more thing' } });
  await api.pool.query('delete from users where id = $1', [user.user.id]);
  expect((await threadOf(user)).code).toBe('common.not_found');
});

test('blank or long messages, bad bounds and too many messages are refused', async () => {
  const [user] = await people(1);
  for (const text of [' ', '子'.repeat(2001)]) expect((await ask(user, { text })).status).toBe(400);
  for (const after of ['-1', '1.5', 'x', '99999999999'])
    expect((await read(user, { after })).code).toBe('common.invalid');
  expect(tally(await several(MESSAGES_PER_HOUR.user + 1, () => ask(user)))['common.too_often']).toBe(1);
});
