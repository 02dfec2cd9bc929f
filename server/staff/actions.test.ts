import { expect, test } from 'vitest';
import { serveApi } from '@/test/support/api';
import { addProduct } from '@/test/support/shop';

const api = serveApi();

test('the log is searched by subject, detail, staff name and phone, in any case or width', async () => {
  const [first, second] = [await api.signIn({ staff: true }), await api.signIn({ staff: true })];
  await second.call('PATCH /me', { body: { nickname: 'Night desk' } });
  await addProduct(first, { name: 'ＲＴＫ 接收机' });
  await addProduct(second, { name: 'Pole, 100% "carbon"', priceCents: 39_900 });
  const found = async (search) =>
    (await first.call('GET /staff/actions', { query: { search } })).body.items.map(
      ({ staffPhone }) => staffPhone,
    );

  for (const search of ['接收 Rtk', first.user.phone])
    expect(await found(search)).toEqual([first.user.phone]);
  for (const search of ['NIGHT', '¥399', '%', '"carbon"'])
    expect(await found(search)).toEqual([second.user.phone]);
  for (const search of ['_', '\\', '{NULL}']) expect(await found(search)).toEqual([]);
});
