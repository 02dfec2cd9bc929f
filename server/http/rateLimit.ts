import { queryOne, type Db } from '../database/pool';
import { refusal } from './refusal';

export interface Rate {
  times: number;
  perSeconds: number;
}

export const HOUR_S = 3600;

/** Counts one use of `key` and refuses past the rate. The counters are in PostgreSQL, so all processes share them. */
export async function spendRate(db: Db, key: string, { times, perSeconds }: Rate): Promise<void> {
  const { used, retryAfterS } = await queryOne<{ used: number; retryAfterS: number }>(
    db,
    `insert into rate_counters as c (key, used, resets_at) values ($1, 1, now() + make_interval(secs => $2))
     on conflict (key) do update set
       used = case when c.resets_at > now() then c.used + 1 else 1 end,
       resets_at = case when c.resets_at > now() then c.resets_at else excluded.resets_at end
     returning used, ceil(extract(epoch from resets_at - now()))::int as "retryAfterS"`,
    [key, perSeconds],
  );
  if (used > times) throw refusal('common.too_often', { retryAfterS, minutes: Math.ceil(retryAfterS / 60) });
}

export async function dropSpentRates(db: Db): Promise<void> {
  await db.query('delete from rate_counters where resets_at < now()');
}
