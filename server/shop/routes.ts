import type { FastifyInstance } from 'fastify';
import { found } from '@/src/domain/errors';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';
import { route } from '../http/route';
import { placeOrder } from './checkout';
import { listOrders } from './orderLists';
import { findOrder, ownOrder } from './orders';
import { paymentTerms } from './paymentTerms';
import { findListings, findProduct, listProducts } from './products';
import { changeOrder, requestInvoice, withdrawOrder } from './steps';

export function shopperRoutes(api: FastifyInstance, { pool }: ServerContext): void {
  route(api, 'GET /products', ({ query }) => listProducts(pool, query, 'onSale'));

  route(api, 'GET /products/:id', async ({ params, caller }) => {
    const product = await findProduct(pool, params.id);
    return found(product?.onSale || caller.staff ? product : undefined);
  });

  route(api, 'POST /products/lookup', async ({ body }) => ({ listings: await findListings(pool, body.ids) }));

  route(api, 'GET /payment-terms', () => paymentTerms(pool));

  route(api, 'GET /orders', ({ query, caller }) => listOrders(pool, { ...query, userId: caller.userId }));

  route(api, 'GET /orders/:id', async ({ params, caller }) =>
    ownOrder(await findOrder(pool, params.id), caller.userId),
  );

  route(api, 'PUT /orders/:id', ({ params, body, caller }) =>
    transaction(pool, (tx) => placeOrder(tx, caller.userId, params.id, body)),
  );

  route(api, 'POST /orders/:id/cancel', ({ params, caller }) =>
    changeOrder(pool, params.id, (tx, order) => withdrawOrder(tx, ownOrder(order, caller.userId))),
  );

  route(api, 'PUT /orders/:id/invoice', ({ params, body, caller }) =>
    changeOrder(pool, params.id, (tx, order) => requestInvoice(tx, ownOrder(order, caller.userId), body)),
  );
}
