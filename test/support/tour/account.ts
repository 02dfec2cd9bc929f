import { randomUUID } from 'node:crypto';
import { testLogins } from '@/dev/auth/logins';
import { courtyardPlan, hall as hallScene, ridge } from '@/dev/community/scenes';
import { created } from '@/dev/projects/sampleRows';
import { editProfile } from '@/server/account/profile';
import { setStaff, userForPhone } from '@/server/auth/users';
import { block } from '@/server/community/blocks';
import { transaction } from '@/server/database/pool';
import { storeImageBytes } from '@/server/images/storing';
import { placeOrder } from '@/server/shop/checkout';
import { applyIntents } from '@/server/sync/applyEdit';
import { favoriteId } from '@/src/domain/classics/ids';
import { aBuilding, aProject } from '../rows';
import { RECIPIENT } from '../shop';
import { aChart, aChosenDate } from '../study';

const LONG_NAME = 'Ancestral hall and outbuildings of the upper village 永定洪坑村上片祖堂及附属建筑群测绘';

async function sampleRowsOf(pool, userId) {
  const one = async (sql, ...values) => (await pool.query(sql, values)).rows[0];
  const row = (kind, fields = {}) =>
    one(
      'select * from sync_rows where user_id = $1 and kind = $2 and fields::jsonb @> $3',
      userId,
      kind,
      fields,
    );
  return {
    project: await row('project', { name: 'North courtyard' }),
    building: await row('building', { name: 'Main hall' }),
    area: await row('record', { name: 'Hall footprint' }),
    stakeout: await row('record', { type: 'stakeout' }),
    reading: await row('reading'),
    overlay: await row('overlay'),
    book: await one(`select * from books where title = '文言'`),
    order: await one('select id from orders where user_id = $1', userId),
    product: await one(`select id, price_cents from products where name like 'San He luopan%'`),
    post: await one(`select id from posts where text like 'Surveyed%'`),
  };
}

async function furtherRows(context, userId, { project, building, book }) {
  const images = await Promise.all(
    [hallScene, courtyardPlan, ridge].map((svg) => storeImageBytes(context, userId, Buffer.from(svg))),
  );
  const longProject = created('project', aProject({ name: LONG_NAME, address: LONG_NAME }));
  const under = { projectId: project.id };
  const note = {
    start: 0,
    end: 2,
    quote: '文言',
    before: '',
    after: '',
    citation: '文言',
    note: 'The four virtues',
  };
  return {
    chart: created('chart', aChart(under)),
    date: created('chosenDate', aChosenDate(under)),
    longProject,
    longBuilding: created('building', aBuilding({ projectId: longProject.id, name: LONG_NAME })),
    deleted: created('building', aBuilding({ ...under, name: 'Old granary' })),
    favorite: { ...created('favorite', { bookId: book.id }), id: favoriteId(userId, book.id) },
    annotation: created('annotation', { ...note, bookId: book.id, version: book.version }),
    ...images.map((image, sortKey) =>
      created('photo', { buildingId: building.id, image, caption: '', sortKey }),
    ),
  };
}

/** Gives the sample member staff rights and one of everything. Resolves to the ids that `stopsOf` needs. */
export async function furnishTourAccount(context) {
  const { pool } = context;
  const user = await userForPhone(pool, testLogins.member.phone);
  await setStaff(pool, user.phone, true);
  await editProfile(context, user.id, { nickname: 'Hongkeng survey office 洪坑村测绘室' });
  await block(pool, user.id, (await userForPhone(pool, testLogins.empty.phone)).id);

  const samples = await sampleRowsOf(pool, user.id);
  const further = await furtherRows(context, user.id, samples);
  await applyIntents(pool, user.id, Object.values(further));
  await applyIntents(pool, user.id, [{ op: 'delete', kind: 'building', id: further.deleted.id }]);

  const lines = [{ productId: samples.product.id, priceCents: samples.product.price_cents, quantity: 1 }];
  const recipient = { ...RECIPIENT, phone: user.phone };
  const unpaid = await transaction(pool, (tx) => placeOrder(tx, user.id, randomUUID(), { lines, recipient }));

  const named = { unpaid, ...samples, ...further, user, point: samples.area.fields.points[0] };
  return Object.fromEntries(Object.entries(named).map(([name, row]) => [name, row.id]));
}
