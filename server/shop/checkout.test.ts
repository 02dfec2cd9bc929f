import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { UNPAID_ORDERS } from '@/src/domain/shop/limits';
import { serveApi } from '@/test/support/api';
import { actOn, addProduct, checkOut, RECIPIENT, stockOf, tally } from '@/test/support/shop';

const api = serveApi();
let staff;
beforeAll(async () => {
  staff = await api.signIn({ staff: true });
});

const buyers = (count) => Promise.all(Array.from({ length: count }, () => api.signIn()));
const cancel = (user, { id }) => user.call('POST /orders/:id/cancel', { params: { id } });

describe('at once', () => {
  test('50 buyers for 10 items make exactly 10 orders', async () => {
    const product = await addProduct(staff, { stock: 10 });
    const replies = await Promise.all((await buyers(50)).map((buyer) => checkOut(buyer, [product])));
    expect(tally(replies)).toEqual({ ok: 10, 'shop.short_stock': 40 });
    expect(await stockOf(staff, product)).toBe(0);
    const stored = await api.pool.query('select from orders where items @> $1', [
      JSON.stringify([{ productId: product.id }]),
    ]);
    expect(stored.rowCount).toBe(10);
  });

  test('carts with the same items in opposite order do not deadlock, nor do their cancellations', async () => {
    const products = await Promise.all([1, 2, 3, 4].map(() => addProduct(staff, { stock: 40 })));
    const replies = await Promise.all(
      (await buyers(40)).map(async (buyer, at) => {
        const placed = await checkOut(buyer, at % 2 ? products : products.toReversed());
        return at < 10 ? cancel(buyer, placed.body) : placed;
      }),
    );
    expect(tally(replies)).toEqual({ ok: 40 });
    expect(await Promise.all(products.map((product) => stockOf(staff, product)))).toEqual([10, 10, 10, 10]);
  });

  test('five taps make one order', async () => {
    const [product, buyer, id] = [await addProduct(staff, { stock: 1 }), await api.signIn(), randomUUID()];
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => checkOut(buyer, [product], { id })));
    expect(tally(replies)).toEqual({ ok: 5 });
    expect((await buyer.call('GET /orders')).body.items).toHaveLength(1);
  });

  test('of a cancellation and a settlement only one wins, and the stock agrees', async () => {
    const product = await addProduct(staff, { stock: 8 });
    let paid = 0;
    for (const buyer of await buyers(8)) {
      const order = (await checkOut(buyer, [product])).body;
      const replies = await Promise.all([actOn(staff, order, 'settle'), cancel(buyer, order)]);
      expect(tally(replies)).toEqual({ ok: 1, 'shop.moved_on': 1 });
      if (replies[0].status === 200) paid += 1;
    }
    expect(await stockOf(staff, product)).toBe(8 - paid);
  });
});

test('the server totals the order in cents and reserves its stock, which a cancellation returns once', async () => {
  const [product, buyer] = [await addProduct(staff, { priceCents: 1999 }), await api.signIn()];
  const order = (await checkOut(buyer, [{ ...product, quantity: 3 }])).body;
  expect(order).toMatchObject({ status: 'pending', totalCents: 5997, recipient: RECIPIENT });
  expect(await stockOf(buyer, product)).toBe(7);
  expect(tally([await cancel(buyer, order), await cancel(buyer, order)])).toEqual({ ok: 2 });
  expect(await stockOf(buyer, product)).toBe(10);
});

test.each([
  ['shop.price_changed', {}, { priceCents: 1 }],
  ['shop.short_stock', {}, { quantity: 11 }],
  ['shop.off_sale', { onSale: false }, {}],
  ['shop.off_sale', {}, { id: randomUUID() }],
  ['common.invalid', {}, { quantity: -1 }],
  ['common.invalid', {}, { priceCents: 1e20 }],
])('one bad line refuses the whole order with %s', async (code, stored, asked) => {
  const [good, bad, buyer] = [await addProduct(staff), await addProduct(staff, stored), await api.signIn()];
  expect((await checkOut(buyer, [good, { ...bad, ...asked }])).body.code).toBe(code);
  expect(await stockOf(buyer, good)).toBe(10);
});

test('a product cannot be on two lines', async () => {
  const product = await addProduct(staff, { stock: 1 });
  expect((await checkOut(await api.signIn(), [product, product])).status).toBe(400);
});

test('a retry takes a corrected address, but not other goods or another user', async () => {
  const [product, buyer, id] = [await addProduct(staff), await api.signIn(), randomUUID()];
  const { number } = (await checkOut(buyer, [product], { id })).body;
  const recipient = { name: ' Gatehouse ', phone: '（０５９５）2218-0000', address: 'Line one\r\nLine two' };
  expect((await checkOut(buyer, [product], { id, recipient })).body).toMatchObject({
    number,
    recipient: { name: 'Gatehouse', phone: '059522180000', address: 'Line one\nLine two' },
  });
  expect((await checkOut(buyer, [{ ...product, quantity: 2 }], { id })).body).toEqual({
    code: 'shop.already_placed',
    values: { number },
  });
  expect((await checkOut(await api.signIn(), [product], { id })).status).toBe(404);
  expect(await stockOf(buyer, product)).toBe(9);
});

test('one account can hold only so many unpaid orders', async () => {
  const [product, buyer] = [await addProduct(staff, { stock: 99 }), await api.signIn()];
  const replies = await Promise.all(
    Array.from({ length: UNPAID_ORDERS + 2 }, () => checkOut(buyer, [product])),
  );
  expect(tally(replies)).toEqual({ ok: UNPAID_ORDERS, 'shop.too_many_unpaid': 2 });
});
