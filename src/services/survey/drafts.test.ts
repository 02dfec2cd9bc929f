import { randomUUID } from 'node:crypto';
import { createStore } from 'jotai/vanilla';
import { expect, test } from 'vitest';
import { positionOf } from '@/src/domain/survey/origin';
import { addPoint, removePoint } from '@/src/domain/survey/revisions';
import { memoryStorage } from '@/test/support/memoryStorage';
import { aBuilding, aProject } from '@/test/support/rows';
import { aPoint } from '@/test/support/survey';
import { createSavedValues } from '../storage/savedValues';
import { openRowStore } from '../store/rowStore';
import { changeDraft, dropDraft, saveDraft } from './drafts';
import { moveRecord, reviseRecord } from './records';
import { DRAFTS } from './slots';

async function openDevice(storage = memoryStorage()) {
  const state = createStore();
  const saved = createSavedValues(storage, 'saved/', state);
  await saved.load();
  return {
    storage,
    state,
    saved,
    drafts: () => state.get(saved.familyOf(DRAFTS)),
    store: await openRowStore({ storage, prefix: 'user/', state, newId: randomUUID }),
  };
}

async function addSite({ store }) {
  const projectId = await store.create('project', aProject());
  const buildingId = await store.create('building', aBuilding({ projectId }));
  return { buildingId, origin: () => store.rows.get('project', projectId).origin };
}

const blank = () => ({
  id: randomUUID(),
  buildingId: null,
  type: 'line',
  points: [],
  checks: [],
  axis: null,
});
const capture = ({ saved }, draft, offset) =>
  changeDraft(saved, draft, addPoint(aPoint(offset), randomUUID()));

async function saveLine(device, buildingId) {
  const draft = await capture(device, await capture(device, blank(), [5, 0]), [15, 0]);
  await saveDraft(device, { ...draft, buildingId, name: 'Line 1' });
  return draft;
}

test('each capture survives a restart, and a new draft leaves an older one alone', async () => {
  const device = await openDevice();
  const older = await capture(device, await capture(device, blank(), [0, 0]), [1, 0]);
  const newer = await capture(device, blank(), [2, 0]);
  expect((await openDevice(device.storage)).drafts()).toEqual([older, newer]);
});

test('undoing the first point frees the origin, and nothing moves it once a record is saved', async () => {
  const device = await openDevice();
  const { buildingId, origin } = await addSite(device);
  const undone = await changeDraft(device.saved, await capture(device, blank(), [900, 900]), () => ({
    points: [],
  }));
  const draft = await capture(device, await capture(device, undone, [5, 0]), [15, 0]);
  expect(origin()).toBeNull();

  await saveDraft(device, { ...draft, buildingId, name: 'Line 1' });
  await reviseRecord(device.store, draft.id, removePoint(draft.points[0].id));
  expect(origin()).toEqual(positionOf(draft.points[0]));
  expect(device.store.rows.get('record', draft.id)).toMatchObject({
    points: [{ e: expect.closeTo(10) }],
    slopeDeg: null,
  });
  expect(device.drafts()).toEqual([]);
});

test('a failed save keeps the draft and sets no origin', async () => {
  const device = await openDevice();
  const { buildingId, origin } = await addSite(device);
  const draft = await capture(device, blank(), [0, 0]);
  device.storage.multiSet = () => Promise.reject(new Error('disk full'));

  await expect(saveDraft(device, { ...draft, buildingId, name: 'Line 1' })).rejects.toThrow(
    'common.write_failed',
  );
  expect([device.drafts(), origin()]).toEqual([[draft], null]);
});

test('a moved record takes the origin of its new project, or gives it one', async () => {
  const device = await openDevice();
  const [first, empty] = [await addSite(device), await addSite(device)];
  const projectId = await device.store.create('project', aProject({ origin: positionOf(aPoint([-100, 0])) }));
  const { id } = await saveLine(device, first.buildingId);

  await moveRecord(device.store, id, await device.store.create('building', aBuilding({ projectId })));
  expect(device.store.rows.get('record', id).points[0].e).toBeCloseTo(105);
  await moveRecord(device.store, id, empty.buildingId);
  expect(empty.origin()).toEqual(first.origin());
});

test('two tabs that capture before hearing of each other keep both drafts', async () => {
  const tab = await openDevice();
  const otherTab = await openDevice(tab.storage);
  const drafts = [await capture(tab, blank(), [0, 0]), await capture(otherTab, blank(), [1, 0])];
  expect((await openDevice(tab.storage)).drafts()).toEqual(drafts);
});

test('a tab learns that another has discarded a draft', async () => {
  const tab = await openDevice();
  const { id } = await capture(tab, blank(), [0, 0]);
  const keys = await tab.storage.getAllKeys();
  await dropDraft((await openDevice(tab.storage)).saved, id);
  await tab.saved.reread(keys);
  expect([tab.drafts(), tab.storage.items.size]).toEqual([[], 0]);
});
