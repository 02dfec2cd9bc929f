import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { membershipEndpoints, shopEndpoints, staffEndpoints } from '@/src/contract';
import { serveApi } from '@/test/support/api';
import {
  actOn,
  addProduct,
  checkOut,
  COMPANY,
  makeOverdue,
  RECIPIENT,
  saveProduct,
  stockOf,
  tally,
} from '@/test/support/shop';
import { transaction } from '../database/pool';
import { shop } from '.';

const api = serveApi();
let staff;
beforeAll(async () => {
  staff = await api.signIn({ staff: true });
});

/** A new order for a new product, after these actions by staff. */
async function anOrder(actions = [], { buyer, recipient } = {}) {
  const product = await addProduct(staff);
  const user = buyer ?? (await api.signIn());
  const order = (await checkOut(user, [product], { recipient })).body;
  for (const action of actions) await actOn(staff, order, action);
  const params = { id: order.id };
  return {
    ...order,
    params,
    buyer: user,
    stock: () => stockOf(staff, product),
    read: async () => (await staff.call('GET /staff/orders/:id', { params })).body,
    askInvoice: (body = COMPANY) => user.call('PUT /orders/:id/invoice', { params, body }),
  };
}

const listed = async (query) =>
  (await staff.call('GET /staff/orders', { query })).body.items.map(({ id }) => id);

test('whatever staff try, an order takes only allowed steps, and only those are logged', async () => {
  const allowed = {
    pending: { settle: 'paid', cancel: 'cancelled' },
    paid: { ship: 'shipped', cancel: 'cancelled' },
    shipped: { track: 'shipped', deliver: 'delivered' },
  };
  const all = ['settle', 'ship', 'track', 'deliver', 'cancel'];
  const followsTheTable = async (head, tries) => {
    const order = await anOrder();
    let status = 'pending';
    const done = [];
    for (const action of [...all.slice(0, head), ...tries]) {
      const next = allowed[status]?.[action];
      const body = action === 'track' ? { text: `Depot ${done.length}` } : undefined;
      expect((await actOn(staff, order, action, body)).status).toBe(next ? 200 : 409);
      if (next)
        done.unshift({ action: `shop.${action}`, staffPhone: staff.user.phone, subject: `#${order.number}` });
      status = next ?? status;
    }
    expect([(await order.read()).status, await order.stock()]).toEqual([
      status,
      status === 'cancelled' ? 10 : 9,
    ]);
    expect(
      (await staff.call('GET /staff/actions', { query: { subjectId: order.id } })).body.items,
    ).toMatchObject(done);
  };
  await fc.assert(fc.asyncProperty(fc.nat(4), fc.shuffledSubarray(all, { minLength: 5 }), followsTheTable), {
    seed: 20,
    numRuns: 20,
  });
});

test('an order is closed to other users, and the back office to all but staff', async () => {
  const { params } = await anOrder();
  const other = await api.signIn();
  expect((await other.call('GET /orders/:id', { params })).status).toBe(404);
  expect((await other.call('POST /orders/:id/cancel', { params })).status).toBe(404);
  expect((await other.call('PUT /orders/:id/invoice', { params, body: COMPANY })).status).toBe(404);
  expect((await other.call('GET /orders')).body.items).toEqual([]);
  const endpoints = { ...membershipEndpoints, ...shopEndpoints, ...staffEndpoints };
  for (const key of Object.keys(endpoints).filter((each) => each.includes(' /staff/'))) {
    expect([key, (await other.call(key, { params })).status]).toEqual([key, 403]);
  }
});

test('an order that stays unpaid lapses and returns its stock once', async () => {
  const [late, paid, fresh] = [await anOrder(), await anOrder(['settle']), await anOrder()];
  await makeOverdue(api, [late, paid]);
  await Promise.all([shop.tidy(api.context), shop.tidy(api.context)]);
  expect(await late.read()).toMatchObject({
    status: 'cancelled',
    trackingEvents: [{ kind: 'pending' }, { kind: 'lapsed' }],
  });
  expect([await late.stock(), await paid.stock(), await fresh.stock()]).toEqual([10, 9, 9]);
});

test('a payment that is noticed late settles the lapsed order once, at its own price, if the goods are there', async () => {
  const late = await anOrder();
  await makeOverdue(api, [late]);
  await shop.tidy(api.context);
  const { productId: id } = late.items[0];

  await saveProduct(staff, { id, stock: 0, seen: { stock: 10 } });
  expect((await actOn(staff, late, 'settle')).body).toEqual({
    code: 'shop.sold_meanwhile',
    values: { name: 'Luopan', stock: 0 },
  });

  await saveProduct(staff, { id, priceCents: 20_000, stock: 5, seen: { stock: 0 } });
  const replies = await Promise.all([actOn(staff, late, 'settle'), actOn(staff, late, 'settle')]);
  expect(tally(replies)).toEqual({ ok: 1, 'shop.moved_on': 1 });
  expect(await late.read()).toMatchObject({ status: 'paid', totalCents: 12_850 });
  expect(await late.stock()).toBe(4);
});

test('the operator sets how and by when to pay', async () => {
  expect((await staff.call('GET /payment-terms')).body).toEqual({ instructions: '', payWithinHours: 72 });
  const body = { instructions: 'Account 1234', payWithinHours: 2 };
  await staff.call('PUT /staff/payment-terms', { body });
  const { buyer, payBy, createdAt } = await anOrder();
  expect(Date.parse(payBy) - Date.parse(createdAt)).toBe(2 * 3_600_000);
  expect((await buyer.call('GET /payment-terms')).body).toEqual(body);
});

test('a company needs a tax id, and an invoice is issued once, after payment', async () => {
  const order = await anOrder();
  expect((await order.askInvoice({ ...COMPANY, taxId: '' })).status).toBe(400);
  expect((await order.askInvoice({ ...COMPANY, kind: 'person' })).body.invoice.taxId).toBe('');
  expect((await order.askInvoice({ ...COMPANY, taxId: '９１３５ 0100 m000 100y43' })).body.invoice).toEqual(
    COMPANY,
  );
  expect((await actOn(staff, order, 'invoice')).status).toBe(409);

  await actOn(staff, order, 'settle');
  expect(await listed({ queue: 'toInvoice' })).toEqual([order.id]);
  expect((await actOn(staff, order, 'invoice')).body.invoiceNumber).toBe('2735');
  expect(await listed({ queue: 'toInvoice' })).toEqual([]);
  expect([(await order.askInvoice()).status, (await actOn(staff, order, 'invoice')).status]).toEqual([
    409, 409,
  ]);
});

test('a tracking event that is sent twice shows and is logged once', async () => {
  const order = await anOrder(['settle', 'ship', 'track', 'track']);
  expect(
    (await staff.call('GET /staff/actions', { query: { subjectId: order.id } })).body.items,
  ).toHaveLength(3);
  expect((await order.read()).trackingEvents.map(({ kind }) => kind)).toEqual([
    'pending',
    'paid',
    'shipped',
    'note',
  ]);
});

test('staff find an order by user, number, either phone, recipient or tracking number', async () => {
  const order = await anOrder(['settle'], {
    recipient: { ...RECIPIENT, name: 'East Gate', phone: '13911112222' },
  });
  await actOn(staff, order, 'ship', { carrier: 'Post', trackingNumber: 'sf 7788' });
  const { id: userId, phone } = order.buyer.user;
  expect(await listed({ userId })).toEqual([order.id]);
  for (const search of [
    `#${order.number}`,
    phone,
    phone.slice(3),
    '+86 139 1111 2222',
    'east gate',
    'SF7788',
  ]) {
    expect([search, await listed({ search })]).toEqual([search, [order.id]]);
  }
  for (const search of ["'%", '9'.repeat(40), '\u0000x']) expect(await listed({ search })).toEqual([]);
});

test('the figures follow an order', async () => {
  const figures = async () => (await staff.call('GET /staff/shop-figures')).body;
  const before = await figures();
  const order = await anOrder(['settle']);
  expect(await figures()).toEqual({
    ...before,
    toShip: before.toShip + 1,
    takingsCents: before.takingsCents + 12_850,
  });
  await actOn(staff, order, 'cancel');
  expect(await figures()).toEqual(before);
});

test('deleting an account frees its stock, and keeps an address only while goods are owed', async () => {
  const buyer = await api.signIn();
  const unpaid = await anOrder([], { buyer });
  const owed = await anOrder(['settle'], { buyer });
  const delivered = await anOrder(['settle', 'ship', 'deliver'], { buyer });
  await Promise.all([unpaid.askInvoice(), delivered.askInvoice()]);
  await actOn(staff, delivered, 'invoice');
  expect((await shop.dataOf(api.pool, buyer.user.id)).orders).toHaveLength(3);

  await transaction(api.pool, async (tx) => {
    await shop.forget(tx, buyer.user.id);
    await tx.query('delete from users where id = $1', [buyer.user.id]);
  });
  expect(await unpaid.read()).toMatchObject({
    status: 'cancelled',
    customer: null,
    recipient: null,
    invoice: null,
  });
  expect([await unpaid.stock(), await owed.stock()]).toEqual([10, 9]);
  expect(await delivered.read()).toMatchObject({ recipient: null, invoice: { ...COMPANY, email: '' } });
  expect((await actOn(staff, owed, 'ship')).body.recipient).toEqual(RECIPIENT);
  await actOn(staff, owed, 'deliver');
  expect((await owed.read()).recipient).toBeNull();
});
