import { randomUUID } from 'node:crypto';
import type { ImageRef } from '@/src/contract/images';
import type { Product } from '@/src/contract/shop';
import type { ServerContext } from '@/server/context';
import { transaction } from '@/server/database/pool';
import { storeImageBytes } from '@/server/images/storing';
import { placeOrder } from '@/server/shop/checkout';
import { updateOrder } from '@/server/shop/orders';
import { storePaymentTerms } from '@/server/shop/paymentTerms';
import { storeProduct } from '@/server/shop/products';
import { changeOrder, moveOrder, requestInvoice, trackOrder, type OrderChange } from '@/server/shop/steps';
import type { SampleUsers } from '../server/sampleUsers';
import { picturesOf } from './drawings/studio';
import { sampleProducts, type SampleProduct } from './products';

const INSTRUCTIONS = 'Bank transfer 银行转账\nSample Bank 示例银行\n0000 0000 0000 0000';
const recipient = {
  name: 'Survey office 测绘室',
  phone: '+8613900000002',
  address: '福建省泉州市鲤城区示例路 24 号',
};
const invoice = {
  kind: 'company',
  title: '示例古建测绘有限公司',
  taxId: '91350500000000000X',
  email: 'accounts@example.com',
} as const;
const shipment = { carrier: 'Sample Express', trackingNumber: 'SE1024000240' };

/** An order's whole life. Each sample order has gone part of the way. */
const life: OrderChange[] = [
  (tx, order) => moveOrder(tx, order, 'paid'),
  (tx, order) => requestInvoice(tx, order, invoice),
  (tx, order) => moveOrder(tx, { ...order, shipment }, 'shipped'),
  (tx, order) => trackOrder(tx, order, 'Arrived in Quanzhou 已到达泉州'),
  (tx, order) => moveOrder(tx, order, 'delivered'),
];

const BETWEEN_EVENTS_MS = 17.3 * 3_600_000;

/** Spreads an order's events over the past days. */
const backdate: OrderChange = async (tx, order) => {
  const trackingEvents = order.trackingEvents.map((event, at, all) => ({
    ...event,
    at: new Date(Date.now() - (all.length - 1 - at) * BETWEEN_EVENTS_MS).toISOString(),
  }));
  await tx.query('update orders set created_at = $2 where id = $1', [order.id, trackingEvents[0]?.at]);
  return updateOrder(tx, { ...order, trackingEvents });
};

const orders = [
  { login: 'sample', shelves: [2, 6], steps: 5 },
  { login: 'sample', shelves: [1, 4], steps: 4 },
  { login: 'member', shelves: [3], steps: 1 },
  { login: 'sample', shelves: [0], steps: 0 },
] satisfies { login: keyof SampleUsers; shelves: number[]; steps: number }[];

async function addProducts(context: ServerContext, staffId: string): Promise<Product[]> {
  const draw = ({ drawing }: SampleProduct): Promise<ImageRef[]> =>
    Promise.all(picturesOf(drawing).map((svg) => storeImageBytes(context, staffId, Buffer.from(svg))));
  const drawn = await Promise.all(
    sampleProducts.map(async (sample) => ({ ...sample, images: await draw(sample), onSale: true })),
  );

  // The shop lists the newest first.
  const products: Product[] = [];
  for (const fields of drawn.reverse())
    products.unshift(await storeProduct(context.pool, randomUUID(), fields));
  return products;
}

export async function addShopSamples(context: ServerContext, users: SampleUsers): Promise<void> {
  const { pool } = context;
  await storePaymentTerms(pool, { instructions: INSTRUCTIONS, payWithinHours: 72 });
  const products = await addProducts(context, users.staff.id);

  for (const { login, shelves, steps } of orders) {
    const lines = products
      .filter((_, shelf) => shelves.includes(shelf))
      .map(({ id, priceCents }) => ({ productId: id, priceCents, quantity: 1 }));
    const { id } = await transaction(pool, (tx) =>
      placeOrder(tx, users[login].id, randomUUID(), { lines, recipient }),
    );
    for (const step of life.slice(0, steps)) await changeOrder(pool, id, step);
    await changeOrder(pool, id, backdate);
  }
}
