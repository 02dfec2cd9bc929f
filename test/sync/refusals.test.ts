import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sync } from '@/server/sync';
import { CodedError } from '@/src/domain/errors';
import { ACCOUNT_BYTES, CALLS_PER_HOUR } from '@/src/domain/sync/limits';
import { uploadPicture } from '@/test/support/images';
import { aBuilding, aProject } from '@/test/support/rows';
import { aRecord } from '@/test/support/survey';
import { openDevice } from '@/test/support/syncDevice';
import { serveSites, syncAll } from './support';

const { server, site } = serveSites();

const anEdit = (...changes) => ({ id: randomUUID(), at: new Date().toISOString(), seen: null, changes });
const creating = (kind, fields, id = randomUUID()) => ({ op: 'create', kind, id, fields });
const push = (user, batch) =>
  user.call('POST /sync/push', { body: { deviceId: randomUUID(), newest: null, ...batch } });
const refusalOf = async (user, ...changes) =>
  (await push(user, { edits: [anEdit(...changes)] })).body.refusal;

test('a refused edit stays in sight, what builds on it waits, and the rest goes on', async () => {
  const { api, phone, tablet, projectId } = await site();
  const bad = creating('building', aBuilding({ projectId, storeys: 2 }));
  await phone.ledger.putEdit({ ...anEdit(bad), order: 10 });
  const recordId = await phone.create('record', aRecord({ buildingId: bad.id }));
  await phone.update('project', projectId, { address: 'Quanzhou' });
  await syncAll(phone, tablet);

  const restarted = await openDevice(api, phone.storage);
  expect(restarted.refused()).toMatchObject([
    { error: { code: 'sync.invalid' }, waiting: [{ changes: [{ id: recordId }] }] },
  ]);
  expect(restarted.rows.get('record', recordId).name).toBe('Area 1');
  expect(tablet.rows.get('project', projectId).address).toBe('Quanzhou');
});

test('an edit that alone keeps failing the server is set aside, and can be retried', async () => {
  const { api, tablet, projectId } = await site();
  let poison = 'Poison';
  const phone = await openDevice({
    call: (key, sent) =>
      JSON.stringify(sent).includes(poison)
        ? Promise.reject(new CodedError('common.server'))
        : api.call(key, sent),
  });
  await phone.sync();
  await phone.create('building', aBuilding({ projectId, name: poison }));
  await phone.update('project', projectId, { address: 'Quanzhou' });
  for (let tries = 1; tries < 5; tries++) await expect(phone.sync()).rejects.toThrow('common.server');
  await syncAll(phone, tablet);
  expect(phone.queue()).toMatchObject([{ refusal: 'sync.keeps_failing' }]);
  expect(tablet.rows.get('project', projectId).address).toBe('Quanzhou');

  poison = 'Mended';
  await phone.ledger.setRefusal(phone.queue()[0].id);
  await syncAll(phone, tablet);
  expect(tablet.rows.list('building', projectId)).toHaveLength(2);
});

test.each(['common.offline', 'common.too_often', 'common.server'])(
  'nothing is set aside while every call fails with %s',
  async (code) => {
    const phone = await openDevice({ call: () => Promise.reject(new CodedError(code)) });
    await phone.create('project', aProject());
    for (let tries = 0; tries < 10; tries++) await expect(phone.sync()).rejects.toThrow(code);
    expect([phone.queue().length, phone.refused()]).toEqual([1, []]);
  },
);

test('an edit is applied whole or not at all', async () => {
  const { user, phone } = await site();
  const changes = [creating('project', aProject()), creating('project', aProject({ name: '' }))];
  expect(await refusalOf(user, ...changes)).toBe('sync.invalid');
  await phone.sync();
  expect(phone.rows.list('project')).toHaveLength(1);
});

test('NUL and half a surrogate pair are dropped from text, and block nothing', async () => {
  const { user, phone } = await site();
  const change = creating('project', aProject({ name: 'Hill\u0000 top\ud800' }));
  expect(await refusalOf(user, change)).toBeNull();
  await phone.sync();
  expect(phone.rows.get('project', change.id).name).toBe('Hill top');
});

test('no value in an edit or an offer fails the server', async () => {
  const { user, phone, buildingId } = await site();
  const record = aRecord({ buildingId });
  const id = await phone.create('record', record);
  await phone.sync();
  const values = fc.dictionary(fc.constantFrom(...Object.keys(record)), fc.jsonValue({ maxDepth: 2 }), {
    maxKeys: 2,
  });
  await fc.assert(
    fc.asyncProperty(values, values, async (fields, before) => {
      for (const batch of [
        { edits: [anEdit({ op: 'update', kind: 'record', id, fields, before })] },
        { offers: [fields] },
      ]) {
        expect((await push(user, batch)).status).toBeLessThan(500);
      }
    }),
    { seed: 5, numRuns: 40 },
  );
  const deep = JSON.parse('['.repeat(500) + ']'.repeat(500));
  const note = { cause: 'overwritten', rowId: id, displaced: { deep } };
  expect(await refusalOf(user, creating('conflict', note))).toBe('sync.invalid');
});

test('a full account takes deletes, and refuses new work', async () => {
  const { user, userId, projectId } = await site();
  await server.pool.query('update sync_counters set journal_bytes = $2 where user_id = $1', [
    userId,
    ACCOUNT_BYTES,
  ]);
  expect(await refusalOf(user, creating('project', aProject()))).toBe('sync.full');
  expect(await refusalOf(user, { op: 'delete', kind: 'project', id: projectId })).toBeNull();
});

test("another user's ids reach none of that user's rows or pictures", async () => {
  const { user, phone, projectId, buildingId } = await site();
  const other = await site();
  const image = await uploadPicture(user);
  const project = { kind: 'project', id: projectId };
  const at = new Date().toISOString();
  const stamp = { version: 1, tag: '0'.repeat(16) };

  expect(
    await refusalOf(other.user, { op: 'update', ...project, fields: { name: 'Mine' }, before: {} }),
  ).toBe('sync.missing');
  expect(await refusalOf(other.user, creating('record', aRecord({ buildingId })))).toBe('sync.missing');
  await refusalOf(other.user, { op: 'delete', ...project });
  await push(other.user, {
    offers: [{ ...project, fields: aProject({ name: 'Mine' }), createdAt: at, updatedAt: at, stamp }],
  });
  await other.phone.create('photo', { buildingId: other.buildingId, image, caption: '', sortKey: 1 });
  await syncAll(phone, other.phone);

  expect(phone.rows.get('project', projectId).name).toBe('North courtyard');
  expect(phone.rows.list('record', buildingId)).toEqual([]);
  expect(other.phone.rows.list('building', projectId)).toEqual([]);
  const fetchAs = ({ call }) => call('GET /images/:id/:size', { params: { id: image.id, size: 'full' } });
  expect([(await fetchAs(user)).status, (await fetchAs(other.user)).status]).toEqual([200, 404]);
  expect(await sync.imagesInUse(server.pool, [image.id])).toEqual([]);
});

test('past the hourly rate, work waits without being refused, and goes in the next hour', async () => {
  const { userId, phone, tablet, projectId } = await site();
  const setCounter = (change) =>
    server.pool.query(`update rate_counters set ${change} where key = $1`, [`sync:${userId}`]);
  await setCounter(`used = ${CALLS_PER_HOUR}`);
  await phone.update('project', projectId, { address: 'Quanzhou' });
  for (const device of [phone, tablet]) await expect(device.sync()).rejects.toThrow('common.too_often');
  expect([phone.queue().length, phone.refused()]).toEqual([1, []]);

  await setCounter('resets_at = now()');
  await syncAll(phone, tablet);
  expect(tablet.rows.get('project', projectId).address).toBe('Quanzhou');
});
