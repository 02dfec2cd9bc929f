import type { FastifyInstance } from 'fastify';
import type { StaffOrder } from '@/src/contract/shop';
import { found } from '@/src/domain/errors';
import type { Caller } from '../auth/sessions';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';
import { route } from '../http/route';
import { logAction, type Deed } from '../staff/actions';
import { editProduct } from './editProduct';
import { listOrders, shopFigures } from './orderLists';
import { eventNow, findOrder } from './orders';
import { storePaymentTerms } from './paymentTerms';
import { listProducts } from './products';
import { changeOrder, issueInvoice, moveOrder, settleOrder, trackOrder, type OrderChange } from './steps';

interface OrderCall {
  params: { id: string };
  caller: Caller;
}

export function staffOrderRoutes(api: FastifyInstance, { pool }: ServerContext): void {
  function act(
    { params, caller }: OrderCall,
    deed: Pick<Deed, 'action' | 'detail'>,
    change: OrderChange,
  ): Promise<StaffOrder> {
    return changeOrder(pool, params.id, async (tx, order) => {
      const changed = await change(tx, order);
      const subject = { subjectId: order.id, subject: `#${order.number}` };
      if (changed !== order) await logAction(tx, caller.userId, { ...deed, ...subject });
      return changed;
    });
  }

  route(api, 'GET /staff/orders', ({ query }) => listOrders(pool, query));

  route(api, 'GET /staff/orders/:id', async ({ params }) => found(await findOrder(pool, params.id)));

  route(api, 'POST /staff/orders/:id/settle', (call) => act(call, { action: 'shop.settle' }, settleOrder));

  route(api, 'POST /staff/orders/:id/ship', ({ body: shipment, ...call }) =>
    act(
      call,
      { action: 'shop.ship', detail: `${shipment.carrier} ${shipment.trackingNumber}` },
      (tx, order) => moveOrder(tx, { ...order, shipment }, 'shipped'),
    ),
  );

  route(api, 'POST /staff/orders/:id/track', ({ body: { text }, ...call }) =>
    act(call, { action: 'shop.track', detail: text }, (tx, order) => trackOrder(tx, order, text)),
  );

  route(api, 'POST /staff/orders/:id/deliver', (call) =>
    act(call, { action: 'shop.deliver' }, (tx, order) => moveOrder(tx, order, 'delivered')),
  );

  route(api, 'POST /staff/orders/:id/cancel', ({ body: { text }, ...call }) =>
    act(call, { action: 'shop.cancel', detail: text }, (tx, order) =>
      moveOrder(tx, order, 'cancelled', eventNow('cancelled', text)),
    ),
  );

  route(api, 'POST /staff/orders/:id/invoice', ({ body: { text }, ...call }) =>
    act(call, { action: 'shop.invoice', detail: text }, (tx, order) => issueInvoice(tx, order, text)),
  );
}

export function staffShopRoutes(api: FastifyInstance, context: ServerContext): void {
  const { pool } = context;

  route(api, 'GET /staff/shop-figures', () => shopFigures(pool));

  route(api, 'GET /staff/products', ({ query }) => listProducts(pool, query, 'all'));

  route(api, 'PUT /staff/products/:id', ({ params, body, caller }) =>
    editProduct(context, caller.userId, params.id, body),
  );

  route(api, 'PUT /staff/payment-terms', ({ body, caller }) =>
    transaction(pool, async (tx) => {
      await storePaymentTerms(tx, body);
      await logAction(tx, caller.userId, {
        action: 'shop.payment_terms',
        subjectId: 'payment_terms',
        subject: `${body.payWithinHours} h`,
        detail: body.instructions,
      });
      return body;
    }),
  );
}
