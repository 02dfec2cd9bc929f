import { randomUUID } from 'node:crypto';
import { createStore } from 'jotai/vanilla';
import { expect, test } from 'vitest';
import { memoryStorage } from '@/test/support/memoryStorage';
import { aBuilding, aProject } from '@/test/support/rows';
import { openRowStore } from './rowStore';

const open = (storage, prefix = 'user/a/') =>
  openRowStore({ storage, prefix, state: createStore(), newId: randomUUID });

test('saved edits are there after a restart, for their own user only', async () => {
  const storage = memoryStorage();
  const store = await open(storage);
  const id = await store.create('project', aProject({ name: ' North\u0000 courtyard ' }));
  await store.update('project', id, { address: 'Quanzhou' });

  expect((await open(storage)).rows.list('project')).toMatchObject([
    { id, name: 'North courtyard', address: 'Quanzhou' },
  ]);
  expect((await open(storage, 'user/b/')).rows.list('project')).toEqual([]);
});

test('a failed write is an error and shows nothing as saved', async () => {
  const store = await open({ ...memoryStorage(), multiSet: () => Promise.reject(new Error('disk full')) });
  await expect(store.create('project', aProject())).rejects.toMatchObject({ code: 'common.write_failed' });
  expect(store.rows.list('project')).toEqual([]);
});

test('deleting a project hides its buildings, and restoring brings them back', async () => {
  const store = await open(memoryStorage());
  const projectId = await store.create('project', aProject());
  const buildingId = await store.create('building', aBuilding({ projectId }));
  await store.remove('project', projectId);
  expect(store.rows.get('building', buildingId)).toBeUndefined();
  await store.restore('project', projectId);
  expect(store.rows.list('building', projectId)).toMatchObject([{ id: buildingId }]);
});

test('an origin never moves once it is set', async () => {
  const store = await open(memoryStorage());
  const id = await store.create('project', aProject());
  await store.update('project', id, { origin: { lat: 1, lon: 2, h: 3 } });
  await store.update('project', id, { origin: { lat: 4, lon: 5, h: 6 } });
  expect(store.rows.get('project', id).origin).toEqual({ lat: 1, lon: 2, h: 3 });
});

test('a damaged key is kept and reported while the rest opens', async () => {
  const storage = memoryStorage();
  await (await open(storage)).create('project', aProject());
  storage.items.set('user/a/edit/cut', '{"format":1,"val');
  const store = await open(storage);
  expect([store.unreadableCount(), store.rows.list('project').length, storage.items.size]).toEqual([1, 1, 2]);
});

test('data from a newer release is refused, not misread', async () => {
  const storage = memoryStorage({ 'user/a/row/x': '{"format":2,"value":{}}' });
  await expect(open(storage)).rejects.toMatchObject({ code: 'common.newer_format' });
});

test('work saved under a project that was deleted meanwhile brings it back', async () => {
  const store = await open(memoryStorage());
  const projectId = await store.create('project', aProject());
  await store.remove('project', projectId);
  const id = await store.create('building', aBuilding({ projectId }));
  expect(store.rows.list('building', projectId)).toMatchObject([{ id }]);
});

test('an edit too large to be read back is refused, and nothing is written', async () => {
  const storage = memoryStorage();
  const store = await open(storage);
  const fields = aBuilding({
    projectId: await store.create('project', aProject()),
    notes: '记'.repeat(2000),
  });
  const intents = Array.from({ length: 400 }, () => ({
    op: 'create',
    kind: 'building',
    id: randomUUID(),
    fields,
  }));
  await expect(store.save(...intents)).rejects.toMatchObject({ code: 'sync.too_large' });
  expect(storage.items.size).toBe(1);
});
