import { expect, test, vi } from 'vitest';
import { sync } from '@/server/sync';
import { uploadPicture } from '@/test/support/images';
import { aProject } from '@/test/support/rows';
import { aRecord } from '@/test/support/survey';
import { serveSites, syncAll } from './support';

const { server, site } = serveSites();

async function tidyAfter(userId, days) {
  await server.pool.query(
    'update sync_rows set deleted_at = deleted_at - make_interval(days => $2) where user_id = $1',
    [userId, days],
  );
  await Promise.all([sync.tidy(server.context), sync.tidy(server.context)]);
}

async function allText(userId) {
  const { rows } = await server.pool.query(
    `select fields::text as text from sync_rows where user_id = $1
     union all select convert_from(content, 'UTF8') from sync_journal where user_id = $1`,
    [userId],
  );
  return rows.map(({ text }) => text).join();
}

test("a delete can be undone for 30 days of the database's time, whatever the device's clock said", async () => {
  const { userId, phone, tablet, projectId, buildingId } = await site();
  vi.setSystemTime('2001-01-01');
  await phone.remove('project', projectId);
  vi.useRealTimers();
  await syncAll(phone, tablet);
  await tidyAfter(userId, 29);
  await tablet.restore('project', projectId);
  await syncAll(tablet, phone);
  expect(phone.rows.get('building', buildingId).name).toBe('Main hall');
});

test('after 30 days the content is gone from rows, journal, notes and devices, and its pictures are let go', async () => {
  const { user, userId, phone, tablet, projectId, buildingId } = await site();
  const image = await uploadPicture(user);
  await phone.create('project', aProject({ name: 'Hill grave' }));
  await phone.create('photo', { buildingId, image, caption: 'Gate of the hall', sortKey: 1 });
  await phone.update('building', buildingId, { name: 'Rear hall' });
  await tablet.update('building', buildingId, { name: 'East hall' });
  await syncAll(phone, tablet);
  await phone.remove('project', projectId);
  await phone.sync();
  expect(await sync.imagesInUse(server.pool, [image.id])).toEqual([image.id]);

  await tidyAfter(userId, 31);
  await tablet.sync();
  for (const text of [await allText(userId), [...tablet.storage.items.values()].join()]) {
    expect(text).not.toMatch(/courtyard|hall/);
    expect(text).toContain('Hill grave');
  }
  expect(tablet.rows.deleted()).toEqual([]);
  expect(await sync.imagesInUse(server.pool, [image.id])).toEqual([]);
  expect(await sync.dataOf(server.pool, userId)).toMatchObject({
    projects: [{ name: 'Hill grave' }],
    buildings: [],
  });
});

test('a later edit under an erased parent is refused, and the device keeps all of it', async () => {
  const { userId, phone, tablet, projectId, buildingId } = await site();
  const record = aRecord({ buildingId });
  await tablet.create('record', record);
  await phone.remove('project', projectId);
  await phone.sync();
  await tidyAfter(userId, 31);
  await tablet.sync();
  expect(tablet.queue()).toMatchObject([{ refusal: 'sync.erased', changes: [{ fields: record }] }]);
});
