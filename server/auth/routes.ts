import type { FastifyInstance } from 'fastify';
import { found } from '@/src/domain/errors';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';
import { route } from '../http/route';
import { proveCode, sendCode } from './codes';
import { normalPhone } from './phones';
import { closeSession, openSession } from './sessions';
import { findUser, userForPhone } from './users';

export function authRoutes(api: FastifyInstance, context: ServerContext): void {
  const { pool } = context;

  route(api, 'POST /auth/codes', ({ body, request }) =>
    sendCode(context, { phone: normalPhone(body), purpose: 'sign_in', address: request.ip }),
  );

  route(api, 'POST /auth/sessions', async ({ body }) => {
    const phone = await proveCode(context, { purpose: 'sign_in' }, body);
    // The user's row stays locked until the token exists, so a change of number cannot miss it.
    return transaction(pool, async (tx) => {
      const user = await userForPhone(tx, phone);
      return { user, token: await openSession(tx, user.id) };
    });
  });

  route(api, 'DELETE /auth/session', async ({ caller }) => {
    await closeSession(pool, caller.sessionId);
    return {};
  });

  route(api, 'GET /me', async ({ caller }) => found(await findUser(pool, caller.userId)));
}
