import { randomUUID } from 'node:crypto';
import { createStore } from 'jotai/vanilla';
import { expect, test } from 'vitest';
import { UNSAVED_POINTS } from '@/src/domain/survey/limits';
import { positionOf } from '@/src/domain/survey/origin';
import { addPoint, removePoint } from '@/src/domain/survey/revisions';
import { memoryStorage } from '@/test/support/memoryStorage';
import { aBuilding, aProject } from '@/test/support/rows';
import { aPoint } from '@/test/support/survey';
import { createSavedValues } from '../storage/savedValues';
import { openRowStore } from '../store/rowStore';
import { changeDraft, saveDraft } from './drafts';
import { moveRecord, reviseRecord } from './records';
import { draftsSlot } from './slots';

async function openDevice(storage = memoryStorage()) {
  const state = createStore();
  const saved = createSavedValues(storage, 'saved/', state);
  await saved.load();
  return {
    storage,
    saved,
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
  expect((await openDevice(device.storage)).saved.get(draftsSlot)).toEqual([newer, older]);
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
  expect(device.saved.get(draftsSlot)).toEqual([]);
});

test('a failed save keeps the draft and sets no origin', async () => {
  const device = await openDevice();
  const { buildingId, origin } = await addSite(device);
  const draft = await capture(device, blank(), [0, 0]);
  device.storage.multiSet = () => Promise.reject(new Error('disk full'));

  await expect(saveDraft(device, { ...draft, buildingId, name: 'Line 1' })).rejects.toThrow(
    'common.write_failed',
  );
  expect([device.saved.get(draftsSlot), origin()]).toEqual([[draft], null]);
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

test('drafts refuse to outgrow what the device can store as one value', async () => {
  const device = await openDevice();
  await changeDraft(device.saved, blank(), () => ({
    points: Array(UNSAVED_POINTS).fill(aPoint([0.1, 0.1])),
  }));
  await expect(capture(device, blank(), [0, 0])).rejects.toThrow('survey.too_many_unsaved');
  expect(Math.max(...[...device.storage.items.values()].map(({ length }) => length))).toBeLessThan(1_500_000);
});
