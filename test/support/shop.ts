import { randomUUID } from 'node:crypto';

export const RECIPIENT = { name: 'Survey office', phone: '13800138000', address: '24 Meridian Road' };
export const SHIPMENT = { carrier: 'Post', trackingNumber: 'EA123456789CN' };
export const COMPANY = {
  kind: 'company',
  title: 'Meridian Surveys',
  taxId: '91350100M000100Y43',
  email: 'a@example.com',
};

export const productFields = (fields = {}) => ({
  name: 'Luopan',
  description: '',
  category: 'compasses',
  priceCents: 12_850,
  stock: 10,
  seen: {},
  images: [],
  onSale: true,
  ...fields,
});

export const saveProduct = (staff, { id = randomUUID(), ...fields } = {}) =>
  staff.call('PUT /staff/products/:id', { params: { id }, body: productFields(fields) });

export const addProduct = async (staff, fields = {}) => (await saveProduct(staff, fields)).body;

export const stockOf = async (user, { id }) =>
  (await user.call('GET /products/:id', { params: { id } })).body.stock;

/** Orders each product at its listed price, once unless it has a `quantity`. */
export const checkOut = (user, products, { id = randomUUID(), recipient = RECIPIENT } = {}) =>
  user.call('PUT /orders/:id', {
    params: { id },
    body: {
      recipient,
      lines: products.map(({ id: productId, priceCents, quantity = 1 }) => ({
        productId,
        priceCents,
        quantity,
      })),
    },
  });

const bodies = {
  ship: SHIPMENT,
  track: { text: 'In transit' },
  cancel: { text: 'Damaged' },
  invoice: { text: '2735' },
};

export const actOn = (staff, { id }, action, body = bodies[action]) =>
  staff.call(`POST /staff/orders/:id/${action}`, { params: { id }, body });

export const makeOverdue = ({ pool }, orders) =>
  pool.query(`update orders set pay_by = now() - interval '1 s' where id = any($1)`, [
    orders.map(({ id }) => id),
  ]);

/** How many replies had each error code, with `ok` for success. */
export function tally(replies) {
  const counts = {};
  for (const { status, body } of replies) {
    const outcome = status === 200 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
