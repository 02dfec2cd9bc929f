import type { Order, Recipient, StaffOrder, TrackingEvent } from '@/src/contract/shop';
import type { Term } from '@/src/domain/membership/entitlements';
import { found } from '@/src/domain/errors';
import { queryAll, queryFirst, queryIds, type Db, type Transaction } from '../database/pool';
import { HOUR_S, spendRate } from '../http/rateLimit';
import type { OrderItem } from './stock';

/** Names and prices are the order's own. Pictures are the products' present ones. */
export const ORDER_COLUMNS = `o.id, number, status, term, total_cents as "totalCents", recipient, shipment,
  tracking_events as "trackingEvents", invoice, invoice_number as "invoiceNumber", pay_by as "payBy",
  o.created_at as "createdAt",
  (select coalesce(jsonb_agg(item || jsonb_build_object('image',
     (select images -> 0 from products where id = (item ->> 'productId')::uuid)) order by place), '[]')
   from jsonb_array_elements(items) with ordinality line(item, place)) as items,
  (select json_build_object('id', id, 'nickname', nickname, 'phone', phone) from users where id = o.user_id) as customer`;

const ORDER_RATE = { times: 60, perSeconds: HOUR_S };

interface NewOrder {
  id: string;
  userId: string;
  totalCents: number;
  items?: OrderItem[];
  recipient?: Recipient;
  term?: Term;
}

export function eventNow(kind: TrackingEvent['kind'], text = ''): TrackingEvent {
  return { kind, text, at: new Date().toISOString() };
}

export function findOrder(db: Db, id: string): Promise<StaffOrder | undefined> {
  return queryFirst<StaffOrder>(db, `select ${ORDER_COLUMNS} from orders o where id = $1`, [id]);
}

/** Someone else's order is answered like one that is missing. */
export function ownOrder(order: StaffOrder | undefined, userId: string): StaffOrder {
  return found(order?.customer?.id === userId ? order : undefined);
}

/** Locks are always taken customer first, then orders, then products. */
export async function lockOrder(tx: Transaction, id: string): Promise<StaffOrder> {
  await tx.query(
    'select from users where id = (select user_id from orders where id = $1) for no key update',
    [id],
  );
  await tx.query('select from orders where id = $1 for update', [id]);
  return found(await findOrder(tx, id));
}

export function ordersOf(db: Db, userId: string, status?: Order['status']): Promise<StaffOrder[]> {
  return queryAll<StaffOrder>(
    db,
    `select ${ORDER_COLUMNS} from orders o where user_id = $1 and ($2::text is null or status = $2) order by number`,
    [userId, status],
  );
}

export async function insertOrder(tx: Transaction, order: NewOrder): Promise<StaffOrder> {
  const { id, userId, totalCents, items = [], recipient, term } = order;
  await spendRate(tx, `shop.order:${userId}`, ORDER_RATE);
  await tx.query(
    `insert into orders (id, user_id, status, total_cents, items, recipient, term, tracking_events, pay_by)
     select $1, $2, 'pending', $3, $4, $5, $6, $7, now() + make_interval(hours => pay_within_hours) from payment_terms
     on conflict (id) do nothing`,
    [id, userId, totalCents, JSON.stringify(items), recipient, term, JSON.stringify([eventNow('pending')])],
  );
  return ownOrder(await findOrder(tx, id), userId);
}

/** Writes back what can change in a locked order. */
export async function updateOrder(tx: Transaction, order: StaffOrder): Promise<StaffOrder> {
  const { id, status, recipient, shipment, trackingEvents, invoice, invoiceNumber } = order;
  await tx.query(
    `update orders set status = $2, recipient = $3, shipment = $4, tracking_events = $5, invoice = $6,
       invoice_number = $7, paid_at = coalesce(paid_at, case when $2 = 'paid' then now() end)
     where id = $1`,
    [id, status, recipient, shipment, JSON.stringify(trackingEvents), invoice, invoiceNumber],
  );
  return order;
}

export function overdueOrderIds(db: Db): Promise<string[]> {
  return queryIds(db, `select id from orders where status = 'pending' and pay_by < now()`);
}
