import type { Order, Recipient } from '@/src/contract/shop';
import { quantityIn, withQuantity, type CartLine } from '@/src/domain/shop/cart';
import type { AccountCore } from '../core';
import type { Slot } from '../storage/savedValues';

export const cartSlot: Slot<CartLine[]> = { key: 'shop.cart', initial: [] };
/** The checkout form as last typed. */
export const recipientSlot: Slot<Partial<Recipient>> = { key: 'shop.recipient', initial: {} };
/** The id of an order that was sent and not yet seen placed. It outlives a restart, so no retry orders twice. */
export const attemptSlot: Slot<string | null> = { key: 'shop.attempt', initial: null };

type Shopper = Pick<AccountCore, 'api' | 'saved' | 'newId'>;

export async function sendOrder(
  { api, saved, newId }: Shopper,
  shown: CartLine[],
  recipient: Recipient,
): Promise<Order> {
  const id = saved.get(attemptSlot) ?? newId();
  await saved.set(attemptSlot, id);
  const lines = shown.map(({ id: productId, quantity, priceCents }) => ({ productId, quantity, priceCents }));
  return api.call('PUT /orders/:id', { params: { id }, body: { lines, recipient } });
}

/** Takes a placed order's goods out of the cart. The next checkout is then a new order. */
export async function closeAttempt({ saved }: Shopper, { status, items }: Order): Promise<void> {
  const ordered = status === 'cancelled' ? [] : items;
  await saved.set(cartSlot, (cart) =>
    ordered.reduce(
      (rest, { productId, quantity }) =>
        withQuantity(rest, productId, quantityIn(rest, productId) - quantity),
      cart,
    ),
  );
  await saved.set(attemptSlot, null);
}
