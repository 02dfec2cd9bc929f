import { randomUUID } from 'node:crypto';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'jotai/vanilla';
import { beforeAll, expect, test } from 'vitest';
import { CodedError } from '@/src/domain/errors';
import { serveApi } from '@/test/support/api';
import { answer, ask, several } from '@/test/support/community';
import { memoryStorage } from '@/test/support/memoryStorage';
import { createSupportService } from '.';
import { createApiClient } from '../api/apiClient';
import { createSavedValues } from '../storage/savedValues';

const server = serveApi();
let agent;
beforeAll(async () => {
  agent = await server.signIn({ staff: true });
});

const noImages = { upload: async () => undefined, discard: async () => undefined };

/** Opening the same storage again is a restart. `link.losing` is 'requests', 'replies' or nothing. */
async function openThread({ token }, storage = memoryStorage()) {
  const state = createStore();
  const saved = createSavedValues(storage, 'saved/', state);
  await saved.load();
  const link = {};
  const client = createApiClient(server.url, { token });
  async function call(key, sent) {
    const reply = link.losing !== 'requests' && (await client.call(key, sent));
    if (link.losing) throw new CodedError('common.offline');
    return reply;
  }
  const account = { state, saved, api: { call }, queries: new QueryClient(), newId: randomUUID };
  const conversation = createSupportService(account, noImages).conversation();
  const lines = () => state.get(conversation.remarksAtom).map(({ text, state }) => `${text}: ${state}`);
  return {
    ...conversation,
    link,
    storage,
    lines,
    lastId: () => state.get(conversation.remarksAtom).at(-1).id,
    hasEarlier: () => state.get(conversation.hasEarlierAtom),
    shows: (wanted) => expect.poll(lines, { timeout: 10_000 }).toEqual(wanted),
  };
}

test('a failed message outlasts a restart, and is sent once', async () => {
  const user = await server.signIn();
  const before = await openThread(user);
  before.link.losing = 'requests';
  void before.send(' Hello\r\n', []);
  expect(before.lines()).toEqual(['Hello: sending']);
  await before.shows(['Hello: failed']);

  const after = await openThread(user, before.storage);
  expect(after.lines()).toEqual(['Hello: failed']);
  after.resend(after.lastId());
  after.resend(after.lastId());
  await after.shows(['Hello: sent']);
  await after.catchUp();
  expect(after.lines()).toEqual(['Hello: sent']);
});

test('a message whose receipt was lost turns to sent by itself', async () => {
  const thread = await openThread(await server.signIn());
  thread.link.losing = 'replies';
  await thread.send('Hello', []);
  await thread.shows(['Hello: failed']);
  thread.link.losing = undefined;
  await thread.catchUp();
  expect(thread.lines()).toEqual(['Hello: sent']);
});

test("a reply that one's own message overtakes is still fetched", async () => {
  const user = await server.signIn();
  const thread = await openThread(user);
  await ask(user, { text: 'One' });
  await thread.catchUp();
  await answer(agent, user, { text: 'Two' });
  await thread.send('Three', []);
  await thread.shows(['One: sent', 'Three: sent']);

  await thread.catchUp();
  expect(thread.lines()).toEqual(['One: sent', 'Two: sent', 'Three: sent']);
  expect((await user.call('GET /support/unread')).body.count).toBe(0);
});

test('a long thread opens at its end, catches up in full and pages back to its start', async () => {
  const user = await server.signIn();
  const thread = await openThread(user);
  await several(35, () => ask(user));
  await thread.catchUp();
  expect([thread.lines().length, thread.hasEarlier()]).toEqual([30, true]);

  await several(35, () => answer(agent, user));
  await Promise.all([thread.catchUp(), thread.catchUp(), thread.loadEarlier()]);
  expect([thread.lines().length, thread.hasEarlier(), thread.seenUpTo()]).toEqual([70, false, 70]);
});
