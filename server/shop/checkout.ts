import { isDeepStrictEqual } from 'node:util';
import type { Checkout, Order, StaffOrder } from '@/src/contract/shop';
import { UNPAID_ORDERS } from '@/src/domain/shop/limits';
import { totalOf } from '@/src/domain/shop/money';
import { lockUser } from '../auth/users';
import type { Transaction } from '../database/pool';
import { refusal } from '../http/refusal';
import { findOrder, insertOrder, ordersOf, ownOrder, updateOrder } from './orders';
import { reserveStock } from './stock';

/**
 * The answer to an earlier try never arrived. The same goods are the same order, which takes a corrected
 * address while it is unpaid. Anything else is for the shopper to look at first.
 */
function repeatOrder(tx: Transaction, order: StaffOrder, { lines, recipient }: Checkout): Promise<Order> {
  const amounts = (all: Checkout['lines']): Map<string, number> =>
    new Map(all.map(({ productId, quantity }) => [productId, quantity]));
  if (order.status !== 'pending' || !isDeepStrictEqual(amounts(lines), amounts(order.items))) {
    throw refusal('shop.already_placed', { number: order.number });
  }
  return updateOrder(tx, { ...order, recipient });
}

export async function placeOrder(
  tx: Transaction,
  userId: string,
  id: string,
  checkout: Checkout,
): Promise<Order> {
  await lockUser(tx, userId);
  const earlier = await findOrder(tx, id);
  if (earlier) return repeatOrder(tx, ownOrder(earlier, userId), checkout);

  const unpaid = await ordersOf(tx, userId, 'pending');
  if (unpaid.length >= UNPAID_ORDERS) throw refusal('shop.too_many_unpaid', { limit: UNPAID_ORDERS });
  const items = await reserveStock(tx, checkout.lines);
  return insertOrder(tx, { id, userId, items, totalCents: totalOf(items), recipient: checkout.recipient });
}
