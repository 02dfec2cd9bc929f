import pg from 'pg';
import type { Challenge, Proof, User } from '@/src/contract/auth';
import { proveCode, sendCode } from '../auth/codes';
import { closeOtherSessions, type Caller } from '../auth/sessions';
import { lockUser } from '../auth/users';
import type { ServerContext } from '../context';
import { queryFirst, transaction, type Db } from '../database/pool';
import { refusal } from '../http/refusal';
import { phoneOf, proveOwnNumber } from './ownNumber';

/** Long enough to swap SIM cards, or to sit out a lock on the new number. */
const PROOF_LIFE_S = 20 * 60;
const UNIQUE_VIOLATION = '23505';

async function assertOldNumberProved(db: Db, { sessionId }: Caller): Promise<void> {
  const proved = await queryFirst(
    db,
    'select from phone_changes where session_id = $1 and proved_at > now() - make_interval(secs => $2)',
    [sessionId, PROOF_LIFE_S],
  );
  if (!proved) throw refusal('account.old_phone_unproved');
}

async function setPhone(db: Db, userId: string, phone: string): Promise<void> {
  try {
    await db.query('update users set phone = $2 where id = $1', [userId, phone]);
  } catch (error) {
    const taken = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
    throw taken ? refusal('account.phone_taken') : error;
  }
}

export async function startPhoneChange(context: ServerContext, caller: Caller, proof: Proof): Promise<void> {
  await proveOwnNumber(context, caller, 'old_phone', proof);
  await context.pool.query(
    'insert into phone_changes (session_id) values ($1) on conflict (session_id) do update set proved_at = now()',
    [caller.sessionId],
  );
}

/** A taken number gets its code too, so that only whoever holds it can learn that it has an account. */
export async function sendNewNumberCode(
  context: ServerContext,
  caller: Caller,
  to: { phone: string; address: string },
): Promise<Challenge> {
  await assertOldNumberProved(context.pool, caller);
  if (to.phone === (await phoneOf(context.pool, caller))) throw refusal('account.same_phone');
  return sendCode(context, { ...to, purpose: 'new_phone', caller });
}

export async function finishPhoneChange(
  context: ServerContext,
  caller: Caller,
  proof: Proof,
): Promise<{ user: User; oldPhone: string }> {
  const phone = await proveCode(context, { purpose: 'new_phone', caller }, proof);
  return transaction(context.pool, async (tx) => {
    const user = await lockUser(tx, caller.userId);
    await assertOldNumberProved(tx, caller);
    await setPhone(tx, user.id, phone);
    await tx.query('delete from phone_changes where session_id = $1', [caller.sessionId]);
    await closeOtherSessions(tx, caller);
    return { user: { ...user, phone }, oldPhone: user.phone };
  });
}
