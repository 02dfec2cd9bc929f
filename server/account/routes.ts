import type { FastifyInstance } from 'fastify';
import { sendCode } from '../auth/codes';
import { normalPhone } from '../auth/phones';
import type { ServerContext } from '../context';
import { HOUR_S, spendRate, type Rate } from '../http/rateLimit';
import { route } from '../http/route';
import { eraseUnused } from '../images/erasing';
import { phoneOf, proveOwnNumber } from './ownNumber';
import { finishPhoneChange, sendNewNumberCode, startPhoneChange } from './phoneChange';
import { editProfile } from './profile';
import { deleteUser, gatherData } from './userData';

const PROFILE_RATE: Rate = { times: 60, perSeconds: HOUR_S };
const DOWNLOAD_RATE: Rate = { times: 10, perSeconds: HOUR_S };

export function accountRoutes(api: FastifyInstance, context: ServerContext): void {
  const { pool, sms } = context;

  route(api, 'PATCH /me', async ({ body, caller: { userId } }) => {
    await spendRate(pool, `profile/${userId}`, PROFILE_RATE);
    return editProfile(context, userId, body);
  });

  route(api, 'POST /me/codes', async ({ body: { purpose }, caller, request }) =>
    sendCode(context, { phone: await phoneOf(pool, caller), purpose, caller, address: request.ip }),
  );

  route(api, 'POST /me/phone-change', async ({ body, caller }) => {
    await startPhoneChange(context, caller, body);
    return {};
  });

  route(api, 'POST /me/phone-change/codes', ({ body, caller, request }) =>
    sendNewNumberCode(context, caller, { phone: normalPhone(body), address: request.ip }),
  );

  route(api, 'PUT /me/phone', async ({ body, caller, request }) => {
    const { user, oldPhone } = await finishPhoneChange(context, caller, body);
    await sms
      .send({ phone: oldPhone, purpose: 'phone_changed' })
      .catch((err: unknown) => request.log.error({ err }, 'the old number was not told of a change'));
    return user;
  });

  route(api, 'GET /me/data', async ({ caller: { userId }, reply }) => {
    await spendRate(pool, `download/${userId}`, DOWNLOAD_RATE);
    reply.header('cache-control', 'no-store');
    return gatherData(context, userId);
  });

  route(api, 'POST /me/deletion', async ({ body, caller, request }) => {
    await proveOwnNumber(context, caller, 'delete_account', body);
    await deleteUser(context, caller.userId);
    await eraseUnused(context).catch((err: unknown) =>
      request.log.error({ err }, "a deleted user's images are left for the next tidy"),
    );
    return {};
  });
}
