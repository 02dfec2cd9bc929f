import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import type { Challenge, Proof } from '@/src/contract/auth';
import { CodedError } from '@/src/domain/errors';
import type { ServerContext } from '../context';
import { queryFirst, queryOne, transaction, type Db, type Transaction } from '../database/pool';
import { HOUR_S, spendRate } from '../http/rateLimit';
import { refusal } from '../http/refusal';
import type { Caller } from './sessions';
import type { CodePurpose } from './smsGateway';

const CODE_LIFE_S = 300;
const RESEND_AFTER_S = 60;
const TRIES_PER_LOCK = 5;
const SHORT_LOCK_S = 600;
/** Short locks alone would allow 720 guesses a day, so after this many in a row each lock lasts a day. */
const LONG_LOCK_FROM = 25;
const LONG_LOCK_S = 24 * HOUR_S;

const LOCKED_FOR = 'ceil(extract(epoch from locked_until - clock_timestamp()))::int as "lockedForS"';

const hashOf = (secret: string, { challengeId, code }: Proof, caller?: Caller): Buffer =>
  createHmac('sha256', secret)
    .update(`sms-code:${challengeId}:${code}:${caller?.sessionId ?? ''}`)
    .digest();

const locked = (retryAfterS: number): CodedError =>
  refusal('auth.locked', { retryAfterS, minutes: Math.ceil(retryAfterS / 60) });

interface CodeUse {
  purpose: CodePurpose;
  /** A code that a signed-in caller asked for is right for that sign-in alone. */
  caller?: Caller;
}

interface CodeRequest extends CodeUse {
  phone: string;
  /** The caller's IP address. */
  address: string;
}

export async function sendCode(
  { config, pool, sms }: ServerContext,
  { phone, purpose, caller, address }: CodeRequest,
): Promise<Challenge> {
  const challengeId = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  // A refusal rolls all of this back, so it neither spends a limit nor replaces a code that is on its way.
  await transaction(pool, async (tx) => {
    const lock = await queryFirst<{ lockedForS: number }>(
      tx,
      `select ${LOCKED_FOR} from code_failures where phone = $1`,
      [phone],
    );
    if (lock && lock.lockedForS > 0) throw locked(lock.lockedForS);
    const { rowCount } = await tx.query(
      `insert into sms_codes as c (id, phone, purpose, code_hash) values ($1, $2, $3, $4)
       on conflict (phone, purpose) do update set id = $1, code_hash = $4, sent_at = now()
       where c.sent_at <= now() - make_interval(secs => $5)`,
      [
        challengeId,
        phone,
        purpose,
        hashOf(config.SERVER_SECRET, { challengeId, code }, caller),
        RESEND_AFTER_S,
      ],
    );
    if (rowCount === 0) throw refusal('auth.resend_later', { retryAfterS: RESEND_AFTER_S });
    await spendRate(tx, `sms:number:${phone}`, { times: config.SMS_HOURLY_PER_NUMBER, perSeconds: HOUR_S });
    await spendRate(tx, `sms:address:${address}`, {
      times: config.SMS_HOURLY_PER_ADDRESS,
      perSeconds: HOUR_S,
    });
    await spendRate(tx, 'sms:overall', { times: config.SMS_HOURLY_OVERALL, perSeconds: HOUR_S });
  });

  try {
    await sms.send({ phone, purpose, code });
  } catch (cause) {
    await pool.query('delete from sms_codes where id = $1', [challengeId]);
    throw new CodedError('auth.sms_failed', {}, { cause });
  }
  return { challengeId, phone, resendAfterS: RESEND_AFTER_S };
}

async function countFailure(tx: Transaction, phone: string, failures: number): Promise<CodedError> {
  const triesLeft = (TRIES_PER_LOCK - (failures % TRIES_PER_LOCK)) % TRIES_PER_LOCK;
  const lockS = failures >= LONG_LOCK_FROM ? LONG_LOCK_S : SHORT_LOCK_S;
  await tx.query(
    'update code_failures set failures = $2, locked_until = now() + make_interval(secs => $3) where phone = $1',
    [phone, failures, triesLeft === 0 ? lockS : 0],
  );
  return refusal('auth.wrong_code', { triesLeft });
}

/** Uses up a right code and resolves to the number that it proves. */
export async function proveCode(
  { config, pool }: ServerContext,
  { purpose, caller }: CodeUse,
  { challengeId, code }: Proof,
): Promise<string> {
  // Refusals are returned, and thrown only after the commit, so that the failure stays counted.
  const outcome = await transaction(pool, async (tx) => {
    const sent = await queryFirst<{ phone: string; hash: Buffer; live: boolean }>(
      tx,
      `select phone, code_hash as hash, sent_at > now() - make_interval(secs => $3) as live
       from sms_codes where id = $1 and purpose = $2 for update`,
      [challengeId, purpose, CODE_LIFE_S],
    );
    if (!sent) return refusal('auth.expired_code');
    const { failures, lockedForS } = await queryOne<{ failures: number; lockedForS: number }>(
      tx,
      `insert into code_failures (phone) values ($1) on conflict (phone) do update set phone = $1
       returning failures, ${LOCKED_FOR}`,
      [sent.phone],
    );
    if (lockedForS > 0) return locked(lockedForS);
    if (!sent.live) return refusal('auth.expired_code');
    if (!timingSafeEqual(sent.hash, hashOf(config.SERVER_SECRET, { challengeId, code }, caller))) {
      return countFailure(tx, sent.phone, failures + 1);
    }
    await tx.query('delete from sms_codes where id = $1', [challengeId]);
    await tx.query('delete from code_failures where phone = $1', [sent.phone]);
    return sent.phone;
  });
  if (outcome instanceof CodedError) throw outcome;
  return outcome;
}

export async function dropOldCodes(db: Db): Promise<void> {
  await db.query(`delete from sms_codes where sent_at < now() - interval '1 hour'`);
  await db.query(`delete from code_failures where locked_until < now() - interval '30 days'`);
}
