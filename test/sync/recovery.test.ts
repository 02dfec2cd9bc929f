import { expect, test } from 'vitest';
import { CodedError } from '@/src/domain/errors';
import { BATCH_BYTES } from '@/src/domain/sync/limits';
import { memoryStorage } from '@/test/support/memoryStorage';
import { aBuilding } from '@/test/support/rows';
import { aRecord } from '@/test/support/survey';
import { backUp, openDevice } from '@/test/support/syncDevice';
import { serveSites, syncAll } from './support';

const { server, site } = serveSites();

test('a restored server gets back what it lost, even once its versions have caught up', async () => {
  const { api, userId, phone, tablet, projectId } = await site();
  const restore = await backUp(server.pool, userId);
  const shedId = await phone.create('building', aBuilding({ projectId, name: 'Shed' }));
  const recordId = await phone.create('record', aRecord({ buildingId: shedId }));
  await phone.update('project', projectId, { address: 'Quanzhou' });
  await phone.sync();
  const record = phone.rows.get('record', recordId);

  await restore();
  for (const address of ['X', 'Xi', 'Xia', 'Xiamen']) await tablet.update('project', projectId, { address });
  const fresh = await openDevice(api);
  await syncAll(tablet, phone, fresh);

  expect(fresh.rows.get('record', recordId)).toEqual(record);
  expect(fresh.rows.get('project', projectId).address).toBe('Quanzhou');
  expect(fresh.notes()).toMatchObject([{ cause: 'recovered', displaced: { address: 'Xiamen' } }]);
});

test('an edit whose reply was lost is applied once, and does not undo later work', async () => {
  const { api, phone, tablet, projectId } = await site();
  const deaf = await openDevice(
    {
      call: (...request) => api.call(...request).then(() => Promise.reject(new CodedError('common.offline'))),
    },
    phone.storage,
  );
  await deaf.update('project', projectId, { name: 'First' });
  await expect(deaf.sync()).rejects.toThrow('common.offline');
  await tablet.sync();
  await tablet.update('project', projectId, { name: 'Second' });

  const restarted = await openDevice(api, phone.storage);
  await syncAll(tablet, restarted);
  expect([restarted.rows.get('project', projectId).name, restarted.notes()]).toEqual(['Second', []]);
});

test('a first pull comes in bounded pages, and goes on where it was cut off', async () => {
  const { api, phone, buildingId } = await site();
  for (let made = 0; made < 120; made++) await phone.create('record', aRecord({ buildingId }));
  await phone.sync();

  const pages = [];
  const storage = memoryStorage();
  while (pages.at(-1)?.more !== false) {
    let calls = 0;
    const call = async (...request) => {
      if (calls++ > 0) throw new CodedError('common.offline');
      pages.push(await api.call(...request));
      return pages.at(-1);
    };
    await (await openDevice({ call }, storage)).sync().catch(() => undefined);
  }
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.flatMap(({ rows }) => rows)).toHaveLength(122);
  for (const page of pages) expect(JSON.stringify(page).length).toBeLessThan(1.2 * BATCH_BYTES);
});

test('a row that is damaged on the device is fetched again', async () => {
  const { api, phone, buildingId } = await site();
  phone.storage.items.set(`user/row/${buildingId}`, '{"format":1,"val');
  const restarted = await openDevice(api, phone.storage);
  expect(restarted.unreadableCount()).toBe(1);
  await restarted.sync();
  expect([restarted.unreadableCount(), restarted.rows.get('building', buildingId).name]).toEqual([
    0,
    'Main hall',
  ]);
});

test('a reply that comes after sign-out writes nothing', async () => {
  const { api } = await site();
  const lifetime = new AbortController();
  const device = await openDevice(api, memoryStorage(), lifetime.signal);
  const round = device.sync();
  lifetime.abort();
  await expect(round).rejects.toThrow('common.signed_out');
  expect(device.storage.items.size).toBe(0);
});

test('two tabs that know nothing of each other lose no edit', async () => {
  const { api, phone, tablet, projectId } = await site();
  const otherTab = await openDevice(api, phone.storage);
  await phone.update('project', projectId, { name: 'South courtyard' });
  await otherTab.update('project', projectId, { address: 'Quanzhou' });
  await phone.sync();
  await phone.ledger.reread([...phone.storage.items.keys()]);
  await syncAll(phone, tablet);
  expect(tablet.rows.get('project', projectId)).toMatchObject({
    name: 'South courtyard',
    address: 'Quanzhou',
  });
});

test('an edit that a lost server had taken is sent again when another tab starts the recovery', async () => {
  const { api, userId, phone, tablet, projectId } = await site();
  const restore = await backUp(server.pool, userId);
  let blocked = 'POST /sync/pull';
  const call = (key, sent) =>
    key === blocked ? Promise.reject(new CodedError('common.offline')) : api.call(key, sent);
  const tab = await openDevice({ call }, phone.storage);
  await tab.update('project', projectId, { address: 'Quanzhou' });
  await expect(tab.sync()).rejects.toThrow('common.offline');

  await restore();
  await phone.ledger.mark({ recovering: true, newest: null, pulledTo: 0 });
  await tab.ledger.reread(['user/sync/progress']);
  blocked = null;
  await syncAll(tab, tablet);
  expect(tablet.rows.get('project', projectId).address).toBe('Quanzhou');
});

test('a row keeps its identity when a pull confirms it', async () => {
  const { phone, projectId } = await site();
  await phone.update('project', projectId, { address: 'Quanzhou' });
  const shown = phone.rows.get('project', projectId);
  await phone.sync();
  expect(phone.rows.get('project', projectId)).toBe(shown);
});
