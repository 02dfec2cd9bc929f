import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { tangentPlaneAt } from '@/src/domain/geodesy/enu';
import { settleRecord } from '@/src/domain/survey/results';
import { anOverlay } from '@/test/support/floorplan';
import { aBuilding, aProject } from '@/test/support/rows';
import { aRecord, ORIGIN, somePoints } from '@/test/support/survey';
import { openDevice } from '@/test/support/syncDevice';
import { serveSites, syncAll } from './support';

const { site } = serveSites();
afterEach(() => vi.useRealTimers());

test('edits to different fields of one row both stay, with no note', async () => {
  const { phone, tablet, buildingId } = await site();
  await phone.update('building', buildingId, { name: 'Rear hall' });
  await tablet.update('building', buildingId, { notes: 'Timber frame' });
  await syncAll(phone, tablet);
  for (const device of [phone, tablet]) {
    expect(device.rows.get('building', buildingId)).toMatchObject({
      name: 'Rear hall',
      notes: 'Timber frame',
    });
    expect([device.notes(), device.queue()]).toEqual([[], []]);
  }
});

test('on one field the later arrival wins whatever the clocks say, and a note keeps the other', async () => {
  const { phone, tablet, buildingId } = await site();
  vi.setSystemTime('2099-01-01');
  await phone.update('building', buildingId, { name: 'Rear hall' });
  vi.setSystemTime('1999-01-01');
  await tablet.update('building', buildingId, { name: 'East hall' });
  vi.useRealTimers();
  await syncAll(phone, tablet);
  expect(phone.rows.get('building', buildingId).name).toBe('East hall');
  expect(phone.notes()).toMatchObject([
    { cause: 'overwritten', rowId: buildingId, displaced: { name: 'Rear hall' } },
  ]);
});

test("a plan's dial never gets one device's rotation with the other's north", async () => {
  const { phone, tablet, buildingId } = await site();
  const id = await phone.create('overlay', anOverlay({ buildingId, rotationDeg: 10, declinationDeg: -5 }));
  await syncAll(phone, tablet);
  await phone.update('overlay', id, { rotationDeg: 15, north: 'true', opacity: 0.5 });
  await tablet.update('overlay', id, { rotationDeg: 40 });
  await syncAll(phone, tablet);
  expect(phone.rows.get('overlay', id)).toMatchObject({ rotationDeg: 40, north: 'magnetic', opacity: 0.5 });
  expect(phone.notes().map(({ displaced }) => displaced)).toEqual([{ rotationDeg: 15, north: 'true' }]);
});

test.each([
  ['first', 'revived'],
  ['last', 'declined'],
])('a delete that arrives %s loses to work its author had not seen', async (arrival, cause) => {
  const { phone, tablet, projectId, buildingId } = await site();
  await phone.remove('project', projectId);
  const recordId = await tablet.create('record', aRecord({ buildingId }));
  await (arrival === 'first' ? syncAll(phone, tablet) : syncAll(tablet, phone));
  expect(phone.rows.get('record', recordId).name).toBe('Area 1');
  expect(phone.notes()).toMatchObject([{ cause, rowId: projectId }]);

  await phone.remove('project', projectId);
  await syncAll(phone, tablet);
  expect(tablet.rows.list('project')).toEqual([]);
});

test('unseen work counts against a delete wherever its row has been moved', async () => {
  const { phone, tablet, projectId, buildingId } = await site();
  const recordId = await phone.create('record', aRecord({ buildingId }));
  await syncAll(phone, tablet);
  await tablet.update('record', recordId, { name: 'Terrace' });
  const shedId = await phone.create('building', aBuilding({ projectId }));
  await phone.update('record', recordId, { buildingId: shedId });
  await phone.remove('building', shedId);
  await syncAll(tablet, phone);
  expect(phone.rows.list('record', shedId)).toMatchObject([{ name: 'Terrace' }]);
});

test('of two origins the first stays, and the other record is worked out again from it', async () => {
  const { phone, tablet, projectId, buildingId } = await site();
  const farOrigin = tangentPlaneAt(ORIGIN).toPosition({ e: 1000, n: 0, u: 0 });
  const points = somePoints(
    [
      [0, 0],
      [100, 0],
    ],
    farOrigin,
  );
  const line = aRecord({ buildingId, type: 'line', points }, farOrigin);
  const id = randomUUID();
  await phone.update('project', projectId, { origin: ORIGIN });
  await tablet.save(
    { op: 'create', kind: 'record', id, fields: line },
    { op: 'update', kind: 'project', id: projectId, fields: { origin: farOrigin } },
  );
  await tablet.update('record', id, { points: line.points.map((point) => ({ ...point, name: 'Peg' })) });
  await syncAll(phone, tablet);

  const record = tablet.rows.get('record', id);
  expect(tablet.rows.get('project', projectId).origin).toEqual(ORIGIN);
  expect(record.points[0]).toMatchObject({ name: 'Peg', lat: points[0].lat, e: expect.closeTo(1000, 4) });
  expect(record.heightDiffM).toBeCloseTo(-0.0157, 4);
  expect(tablet.notes()).toMatchObject([{ cause: 'origin', displaced: { origin: farOrigin } }]);
});

test('a row with a derived id is one live row, made on two devices or again after a delete', async () => {
  const { phone, tablet } = await site();
  const favour = { op: 'create', kind: 'favorite', id: randomUUID(), fields: { bookId: randomUUID() } };
  await phone.save(favour);
  await tablet.save(favour);
  await syncAll(phone, tablet);
  await phone.remove('favorite', favour.id);
  await syncAll(phone, tablet);
  expect(tablet.rows.list('favorite')).toEqual([]);

  await tablet.save(favour);
  await syncAll(tablet, phone);
  expect([phone.rows.list('favorite').length, phone.notes()]).toEqual([1, []]);
});

test('a rename that only recomputes the results displaces no points', async () => {
  const { phone, tablet, buildingId } = await site();
  const { points } = phone.rows.get('record', await phone.create('record', aRecord({ buildingId })));
  await syncAll(phone, tablet);
  const [{ id }] = tablet.rows.list('record', buildingId);
  await phone.update('record', id, { points: points.slice(0, 3) });
  await tablet.update('record', id, {
    name: 'Terrace',
    points: points.map((point) => ({ ...point, e: point.e + 1e-9 })),
  });
  await syncAll(phone, tablet);
  expect(tablet.rows.get('record', id)).toMatchObject({ name: 'Terrace', areaM2: expect.closeTo(50) });
  expect(tablet.notes()).toEqual([]);
});

test('a move to another project and an edit of the points both stay, with no note', async () => {
  for (const moveFirst of [true, false]) {
    const { phone, tablet, buildingId } = await site();
    const origin = tangentPlaneAt(ORIGIN).toPosition({ e: -100, n: 0, u: 0 });
    const projectId = await phone.create('project', aProject({ origin }));
    const shedId = await phone.create('building', aBuilding({ projectId }));
    const record = aRecord({ buildingId });
    const id = await phone.create('record', record);
    await syncAll(phone, tablet);

    await phone.update('record', id, settleRecord({ ...record, buildingId: shedId }, origin));
    await tablet.update('record', id, { points: record.points.slice(1) });
    await (moveFirst ? syncAll(phone, tablet) : syncAll(tablet, phone));
    expect(tablet.rows.list('record', shedId)[0].points.map(({ e }) => Math.round(e))).toEqual([
      110, 110, 100,
    ]);
    expect(tablet.notes()).toEqual([]);
  }
});

test('a slow page does not undo what another tab has pulled meanwhile', async () => {
  const { api, phone: tab, tablet, projectId } = await site();
  await tablet.update('project', projectId, { name: 'Older' });
  await tablet.sync();

  const pulls = [
    async (key, sent) => {
      const page = await api.call(key, sent);
      await tab.update('project', projectId, { address: 'Quanzhou' });
      await tab.sync();
      await slowTab.ledger.reread(await tab.storage.getAllKeys());
      return page;
    },
  ];
  const slowTab = await openDevice({ call: (...sent) => (pulls.pop() ?? api.call)(...sent) }, tab.storage);
  await slowTab.sync();
  expect(slowTab.rows.get('project', projectId)).toMatchObject({ name: 'Older', address: 'Quanzhou' });
});
