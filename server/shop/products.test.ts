import { beforeAll, expect, test } from 'vitest';
import { serveApi } from '@/test/support/api';
import { uploadPicture } from '@/test/support/images';
import { addProduct, checkOut, saveProduct } from '@/test/support/shop';
import { PAGE_SIZE } from '../database/lists';
import { maySee } from '../images/ownership';

const api = serveApi();
let staff;
let shopper;
beforeAll(async () => {
  [staff, shopper] = [await api.signIn({ staff: true }), await api.signIn()];
});

const list = async (query) => (await shopper.call('GET /products', { query })).body;
const names = async (query) => (await list(query)).items.map(({ name }) => name);

test('a new server sells nothing', async () => {
  expect(await list()).toEqual({ items: [], next: null });
  expect((await shopper.call('GET /membership/plans')).body.plans).toEqual([]);
});

test('shoppers find what is on sale by category, and by words in any case, width or script', async () => {
  await addProduct(staff, { name: 'San He 罗盘', description: 'Brass dial' });
  await addProduct(staff, { name: 'RTK 接收機', category: 'survey' });
  const { id } = await addProduct(staff, { name: 'Old 罗盘', onSale: false });
  expect(await names({ category: 'survey' })).toEqual(['RTK 接收機']);
  expect(await names({ search: '羅盤 BRASS' })).toEqual(['San He 罗盘']);
  expect(await names({ search: 'ｒｔｋ 接收机' })).toEqual(['RTK 接收機']);
  expect(await names({ search: 'san-he' })).toEqual(['San He 罗盘']);
  expect(await names({ search: 's%l' })).toEqual([]);
  expect((await shopper.call('GET /products/:id', { params: { id } })).status).toBe(404);
  expect((await shopper.call('POST /products/lookup', { body: { ids: [id] } })).body.listings).toEqual([]);
  expect((await staff.call('GET /staff/products')).body.items).toHaveLength(3);
});

test('pages neither skip nor repeat, and a bad cursor is refused', async () => {
  await Promise.all(Array.from({ length: PAGE_SIZE + 2 }, () => addProduct(staff, { category: 'culture' })));
  const first = await list({ category: 'culture' });
  const second = await list({ category: 'culture', cursor: first.next });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 2);
  expect([second.items.length, second.next]).toEqual([2, null]);
  expect((await list({ cursor: '9'.repeat(30) })).code).toBe('common.invalid');
});

test('a form that was open while orders came in does not put their stock back', async () => {
  const seen = await addProduct(staff);
  const form = { ...seen, seen };
  await checkOut(shopper, [{ ...form, quantity: 3 }]);
  expect((await saveProduct(staff, { ...form, priceCents: 9900 })).body).toMatchObject({
    priceCents: 9900,
    stock: 7,
  });
  expect((await saveProduct(staff, { ...form, stock: 20 })).body).toEqual({
    code: 'shop.stock_moved',
    values: { stock: 7 },
  });
  expect((await saveProduct(staff, { ...form, stock: 17, seen: { ...seen, stock: 7 } })).body.stock).toBe(17);

  const log = (await staff.call('GET /staff/actions', { query: { subjectId: form.id } })).body.items;
  expect(log.map(({ detail }) => detail)).toEqual(['7 → 17', '¥128.50 → ¥99', '¥128.50 × 10']);
  expect((await shopper.call('GET /orders')).body.items[0].totalCents).toBe(3 * 12_850);
});

test('writing off one item while another is sold does not count the two as one', async () => {
  const seen = await addProduct(staff);
  await checkOut(shopper, [seen]);
  expect((await saveProduct(staff, { ...seen, seen, stock: 9 })).body.code).toBe('shop.stock_moved');
});

test("a form that was open meanwhile does not undo a colleague's price or withdrawal", async () => {
  const seen = await addProduct(staff);
  await saveProduct(staff, { ...seen, seen, priceCents: 20_000, onSale: false });
  expect((await saveProduct(staff, { ...seen, seen, name: 'Brass luopan' })).body).toEqual({
    ...seen,
    name: 'Brass luopan',
    priceCents: 20_000,
    onSale: false,
  });
});

test("a product shows the staff's pictures to everyone, and cannot take a user's", async () => {
  const sees = ({ id }) => maySee(api.context, { userId: shopper.user.id, staff: false }, id);
  const picture = await uploadPicture(staff);
  expect(await sees(picture)).toBe(false);
  const product = await addProduct(staff, { images: [picture] });
  await staff.call('DELETE /images/:id', { params: picture });
  expect(await sees(picture)).toBe(true);

  const colleague = await api.signIn({ staff: true });
  expect((await saveProduct(colleague, product)).status).toBe(200);
  expect(
    (await saveProduct(colleague, { ...product, images: [await uploadPicture(shopper)] })).body.code,
  ).toBe('images.not_uploaded');
  await saveProduct(colleague, { ...product, images: [] });
  expect(await sees(picture)).toBe(false);
});
