import { createHash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { z } from 'zod';
import { editSchema, offerSchema, type Stamp } from '@/src/contract/sync';
import { CodedError } from '@/src/domain/errors';
import { CALLS_PER_HOUR, PUSH_BYTES } from '@/src/domain/sync/limits';
import { isShallow } from '@/src/domain/sync/nesting';
import { offerAsEdit } from '@/src/domain/sync/offers';
import type { ServerContext } from '../context';
import { HOUR_S, spendRate } from '../http/rateLimit';
import { refusal } from '../http/refusal';
import { route } from '../http/route';
import { applyEdit } from './applyEdit';
import { hasStamp, newestStamp } from './journal';
import { findPage } from './rows';

function checked<Item>(schema: z.ZodType<Item>, item: unknown): Item {
  const parsed = isShallow(item) && schema.safeParse(item).data;
  if (!parsed) throw new CodedError('sync.invalid');
  return parsed;
}

/** Refuses a caller who is past the rate, or who has seen history that this server lacks. */
async function admit(pool: Pool, userId: string, newest: Stamp | null): Promise<void> {
  await spendRate(pool, `sync:${userId}`, { times: CALLS_PER_HOUR, perSeconds: HOUR_S });
  if (newest && !(await hasStamp(pool, userId, newest))) throw refusal('sync.restored');
}

async function takeOffer(pool: Pool, userId: string, item: unknown): Promise<void> {
  const offer = checked(offerSchema, item);
  if (await hasStamp(pool, userId, offer.stamp)) return;
  // Every device that holds this state of the row offers it, and it is applied once.
  const editId = createHash('sha256').update(`${offer.id}/${offer.stamp.tag}`).digest('hex').slice(0, 32);
  await applyEdit(pool, { userId, deviceId: null }, offerAsEdit(offer, editId));
}

export function syncRoutes(api: FastifyInstance, { pool }: ServerContext): void {
  route(
    api,
    'POST /sync/push',
    async ({ body: { deviceId, newest, offers, edits }, caller: { userId } }) => {
      await admit(pool, userId, newest);
      let accepted = 0;
      let code: string | null = null;
      try {
        for (const item of [...offers, ...edits]) {
          if (accepted < offers.length) await takeOffer(pool, userId, item);
          else await applyEdit(pool, { userId, deviceId }, checked(editSchema, item));
          accepted++;
        }
      } catch (error) {
        if (!(error instanceof CodedError)) throw error;
        code = error.code;
      }
      return { accepted, refusal: code, newest: await newestStamp(pool, userId) };
    },
    { bodyLimit: PUSH_BYTES },
  );

  route(api, 'POST /sync/pull', async ({ body: { after, newest }, caller: { userId } }) => {
    await admit(pool, userId, newest);
    return findPage(pool, userId, after);
  });
}
