import type { Pool } from 'pg';
import type { Invoice, StaffOrder } from '@/src/contract/shop';
import { TRACKING_EVENTS } from '@/src/domain/shop/limits';
import {
  awaitsInvoice,
  stepsFrom,
  takesInvoiceRequest,
  takesLatePayment,
  type OrderStatus,
} from '@/src/domain/shop/orderSteps';
import { transaction, type Transaction } from '../database/pool';
import { refusal } from '../http/refusal';
import { redeem } from '../membership/redeem';
import { forgetDetails } from '../staff/actions';
import { eventNow, lockOrder, ordersOf, overdueOrderIds, updateOrder } from './orders';
import { retakeStock, returnStock } from './stock';

export type OrderChange = (tx: Transaction, order: StaffOrder) => Promise<StaffOrder>;

/** Runs a change on the order as it is once locked, so two people's changes take turns. */
export function changeOrder(pool: Pool, id: string, change: OrderChange): Promise<StaffOrder> {
  return transaction(pool, async (tx) => change(tx, await lockOrder(tx, id)));
}

/**
 * A deleted account's order keeps its invoice only if issued. The recipient, the parcel's number and the
 * staff's notes can all identify the person, and stay only while goods are owed.
 */
async function storeAnonymously(tx: Transaction, order: StaffOrder): Promise<StaffOrder> {
  const invoice = order.invoice && order.invoiceNumber ? { ...order.invoice, email: '' } : null;
  if (stepsFrom(order).length > 0) return updateOrder(tx, { ...order, invoice });

  await forgetDetails(tx, order.id);
  const trackingEvents = order.trackingEvents.flatMap((event) =>
    event.kind === 'note' ? [] : { ...event, text: '' },
  );
  return updateOrder(tx, { ...order, invoice, recipient: null, shipment: null, trackingEvents });
}

function moved(order: StaffOrder, status: OrderStatus, event = eventNow(status)): StaffOrder {
  if (!stepsFrom(order).includes(status)) throw refusal('shop.moved_on');
  return { ...order, status, trackingEvents: [...order.trackingEvents, event] };
}

/** Takes one allowed step, with what follows from it. */
export async function moveOrder(
  tx: Transaction,
  order: StaffOrder,
  status: OrderStatus,
  event = eventNow(status),
): Promise<StaffOrder> {
  const { id, term, customer, items } = order;
  const next = moved(order, status, event);
  if (status === 'cancelled') await returnStock(tx, items);
  if (status === 'paid' && term && customer) await redeem(tx, { id, userId: customer.id, ...term });
  return customer ? updateOrder(tx, next) : storeAnonymously(tx, next);
}

export async function settleOrder(tx: Transaction, order: StaffOrder): Promise<StaffOrder> {
  if (!takesLatePayment(order)) return moveOrder(tx, order, 'paid');
  await retakeStock(tx, order.items);
  return moveOrder(tx, { ...order, status: 'pending' }, 'paid');
}

/** The shopper's own cancellation. Repeating it changes nothing. */
export async function withdrawOrder(tx: Transaction, order: StaffOrder): Promise<StaffOrder> {
  if (order.status === 'cancelled') return order;
  if (order.status !== 'pending') throw refusal('shop.moved_on');
  return moveOrder(tx, order, 'cancelled');
}

/** The same words twice in a row are a retry, and are added once. */
export async function trackOrder(tx: Transaction, order: StaffOrder, text: string): Promise<StaffOrder> {
  const { status, trackingEvents } = order;
  if (status !== 'shipped') throw refusal('shop.moved_on');
  if (trackingEvents.at(-1)?.text === text) return order;
  if (trackingEvents.length >= TRACKING_EVENTS)
    throw refusal('shop.too_many_events', { limit: TRACKING_EVENTS });
  return updateOrder(tx, { ...order, trackingEvents: [...trackingEvents, eventNow('note', text)] });
}

export function requestInvoice(tx: Transaction, order: StaffOrder, invoice: Invoice): Promise<StaffOrder> {
  if (!takesInvoiceRequest(order)) throw refusal('shop.moved_on');
  return updateOrder(tx, { ...order, invoice });
}

export function issueInvoice(tx: Transaction, order: StaffOrder, invoiceNumber: string): Promise<StaffOrder> {
  if (!awaitsInvoice(order)) throw refusal('shop.moved_on');
  return updateOrder(tx, { ...order, invoiceNumber });
}

export async function lapseOverdueOrders(pool: Pool): Promise<void> {
  for (const id of await overdueOrderIds(pool)) {
    await changeOrder(pool, id, async (tx, order) =>
      order.status === 'pending' ? moveOrder(tx, order, 'cancelled', eventNow('lapsed')) : order,
    );
  }
}

/** Before an account is deleted: its unpaid orders are cancelled, and the others lose what names the person. */
export async function forgetCustomer(tx: Transaction, userId: string): Promise<void> {
  const orders = await ordersOf(tx, userId);
  await returnStock(
    tx,
    orders.flatMap(({ status, items }) => (status === 'pending' ? items : [])),
  );
  for (const order of orders) {
    await storeAnonymously(tx, order.status === 'pending' ? moved(order, 'cancelled') : order);
  }
}
