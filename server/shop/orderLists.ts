import type { Page } from '@/src/contract/common';
import { plainCode, type OrderQuery, type ShopFigures, type StaffOrder } from '@/src/contract/shop';
import { LOW_STOCK } from '@/src/domain/shop/limits';
import type { OrderQueue } from '@/src/domain/shop/orderSteps';
import { PAGE_LIMIT, pageOf } from '../database/lists';
import { queryAll, queryOne, type Db } from '../database/pool';
import { ORDER_COLUMNS } from './orders';

/** Each has an index, so a list costs the same however many orders there are. */
const queues: Record<OrderQueue, string> = {
  all: 'true',
  pending: `status = 'pending'`,
  toShip: `status = 'paid' and term is null`,
  shipped: `status = 'shipped'`,
  toInvoice: `invoice is not null and invoice_number is null and status not in ('pending', 'cancelled')`,
  cancelled: `status = 'cancelled'`,
};

/** A search names a whole order number, phone number, recipient or tracking number. Each has an index too. */
const MATCHES = `o.number = any(array(
  select $3::bigint
  union select number from orders where user_id in (select id from users where phone = any($4))
  union select number from orders where recipient ->> 'phone' = any($4)
  union select number from orders where shipment ->> 'trackingNumber' = any($4)
  union select number from orders where lower(recipient ->> 'name') = lower($5)))`;

function searchValues(search: string): unknown[] {
  const code = plainCode(search).replace(/^(#|\+86)/, '');
  return [/^\d{1,15}$/.test(code) ? code : null, [code, `+${code}`, `+86${code}`], search];
}

export async function listOrders(
  db: Db,
  { userId, queue = 'all', search, cursor }: OrderQuery,
): Promise<Page<StaffOrder>> {
  const rows = await queryAll<StaffOrder>(
    db,
    `select ${ORDER_COLUMNS} from orders o
     where ($1::uuid is null or user_id = $1) and ($2::bigint is null or number < $2)
       and ${queues[queue]} and ${search ? MATCHES : 'true'}
     order by number desc ${PAGE_LIMIT}`,
    [userId, cursor, ...(search ? searchValues(search) : [])],
  );
  return pageOf(rows, ({ number }) => number);
}

export function shopFigures(db: Db): Promise<ShopFigures> {
  return queryOne<ShopFigures>(
    db,
    `select (select count(*) from orders where ${queues.pending}) as pending,
       (select count(*) from orders where ${queues.toShip}) as "toShip",
       (select count(*) from orders where ${queues.toInvoice}) as "toInvoice",
       (select count(*) from products where on_sale and stock <= $1) as "lowStock",
       (select coalesce(sum(total_cents), 0)::bigint from orders
        where paid_at > now() - interval '30 days' and status <> 'cancelled') as "takingsCents"`,
    [LOW_STOCK],
  );
}
