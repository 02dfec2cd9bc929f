import type { OrderLine, Product } from '@/src/contract/shop';
import type { Transaction } from '../database/pool';
import { refusal } from '../http/refusal';
import { lockProducts } from './products';

export type OrderItem = OrderLine & { name: string };

function lockStock(tx: Transaction, lines: OrderLine[]): Promise<Product[]> {
  const ids = lines.map(({ productId }) => productId);
  return lockProducts(tx, ids);
}

async function moveStock(tx: Transaction, lines: OrderLine[], direction: 1 | -1): Promise<void> {
  await tx.query(
    `update products set stock = stock + $3 * moved.quantity
     from (select id, sum(quantity) as quantity from unnest($1::uuid[], $2::int[]) line(id, quantity) group by id) moved
     where products.id = moved.id`,
    [lines.map(({ productId }) => productId), lines.map(({ quantity }) => quantity), direction],
  );
}

/** Takes all of the lines from stock at the prices that the shopper saw, or refuses. */
export async function reserveStock(tx: Transaction, lines: OrderLine[]): Promise<OrderItem[]> {
  const products = await lockStock(tx, lines);
  const items = lines.map((line) => {
    const product = products.find(({ id }) => id === line.productId);
    if (!product?.onSale) throw refusal('shop.off_sale');
    const { name, stock, priceCents } = product;
    if (stock < line.quantity) throw refusal('shop.short_stock', { name, stock });
    if (priceCents !== line.priceCents) throw refusal('shop.price_changed', { name });
    return { ...line, name };
  });
  await moveStock(tx, lines, -1);
  return items;
}

/** Takes a lapsed order's goods again. They have been paid for, so today's prices do not matter. */
export async function retakeStock(tx: Transaction, items: OrderItem[]): Promise<void> {
  const products = await lockStock(tx, items);
  for (const { productId, name, quantity } of items) {
    const stock = products.find(({ id }) => id === productId)?.stock ?? 0;
    if (stock < quantity) throw refusal('shop.sold_meanwhile', { name, stock });
  }
  await moveStock(tx, items, -1);
}

export async function returnStock(tx: Transaction, lines: OrderLine[]): Promise<void> {
  await lockStock(tx, lines);
  await moveStock(tx, lines, 1);
}
