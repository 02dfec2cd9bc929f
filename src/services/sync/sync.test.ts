import { randomUUID } from 'node:crypto';
import { atom, createStore } from 'jotai/vanilla';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { CodedError } from '@/src/domain/errors';
import { memoryStorage } from '@/test/support/memoryStorage';
import { aBuilding, aProject } from '@/test/support/rows';
import { openRowStore } from '../store/rowStore';
import { createSyncService } from '.';
import { syncAdapters } from './adapters';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startOffline() {
  const state = createStore();
  const lifetime = new AbortController();
  const account = {
    state,
    prefix: '',
    store: await openRowStore({ storage: memoryStorage(), prefix: '', state, newId: randomUUID }),
    api: { call: vi.fn(() => Promise.reject(new CodedError('common.offline'))) },
    onlineAtom: atom(true),
    foregroundAtom: atom(true),
    closed: lifetime.signal,
  };
  const images = { keep: vi.fn() };
  createSyncService(account, images, syncAdapters);

  async function callsWithin(ms) {
    account.api.call.mockClear();
    await vi.advanceTimersByTimeAsync(ms);
    return account.api.call.mock.calls.length;
  }
  expect(await callsWithin(0)).toBe(1);
  return { ...account, images, lifetime, callsWithin };
}

test('sync runs unasked after a burst of edits, on reconnecting and on returning', async () => {
  const { state, store, onlineAtom, foregroundAtom, callsWithin } = await startOffline();
  await store.create('project', aProject());
  await store.create('project', aProject());
  expect(await callsWithin(1000)).toBe(1);
  for (const presence of [onlineAtom, foregroundAtom]) {
    state.set(presence, false);
    state.set(presence, true);
    expect(await callsWithin(0)).toBe(1);
  }
});

test('retries slow to one a minute, and stop at sign-out', async () => {
  const { lifetime, callsWithin } = await startOffline();
  expect(await callsWithin(62_000)).toBe(5);
  expect(await callsWithin(600_000)).toBe(10);
  lifetime.abort();
  expect(await callsWithin(600_000)).toBe(0);
});

test('the picture of a deleted photo is still kept', async () => {
  const { store, images } = await startOffline();
  const image = { id: randomUUID(), width: 4, height: 3, checksum: '0'.repeat(64) };
  const projectId = await store.create('project', aProject());
  const buildingId = await store.create('building', aBuilding({ projectId }));
  await store.remove('photo', await store.create('photo', { buildingId, image, caption: '', sortKey: 1 }));
  expect(images.keep.mock.calls).toEqual([[[]], [[image]]]);
});

test('an edit that needs 100 s on a weak link gets across, and the next has 15 s again', async () => {
  const { api, state, store } = await startOffline();
  const limitsS = [];
  api.call.mockImplementation(async (key, { body }, limitMs) => {
    if (key === 'POST /sync/pull') return { rows: [], more: false, newest: null };
    limitsS.push(limitMs / 1000);
    await new Promise((resolve) => setTimeout(resolve, Math.min(limitMs, 100_000)));
    if (limitMs < 100_000) throw new CodedError('common.offline');
    return { accepted: body.edits.length, refusal: null, newest: null };
  });
  await store.create('project', aProject());
  await vi.advanceTimersByTimeAsync(300_000);
  expect(state.get(store.ledger.queueAtom)).toEqual([]);

  await store.create('project', aProject());
  await vi.advanceTimersByTimeAsync(1000);
  expect(limitsS).toEqual([15, 30, 60, 120, 15]);
});
