import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { route } from '../http/route';
import { noteTimeZone, standingOf } from './entitlements';

export function membershipRoutes(api: FastifyInstance, { pool }: ServerContext): void {
  route(api, 'POST /membership/standing', async ({ caller, body }) => {
    await noteTimeZone(pool, caller.userId, body.utcOffsetMin);
    return standingOf(pool, caller.userId);
  });

  route(api, 'GET /staff/users/:id/membership', ({ params }) => standingOf(pool, params.id));
}
