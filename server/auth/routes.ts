import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { found } from '../http/refusal';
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
    const user = await userForPhone(pool, await proveCode(context, 'sign_in', body));
    return { user, token: await openSession(pool, user.id) };
  });

  route(api, 'DELETE /auth/session', async ({ caller }) => {
    await closeSession(pool, caller.sessionId);
    return {};
  });

  route(api, 'GET /me', async ({ caller }) => found(await findUser(pool, caller.userId)));
}
