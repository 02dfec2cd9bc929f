import type { Standing } from '@/src/contract/membership';
import { dayAt, tierOn, type Entitlement, type Holdings } from '@/src/domain/membership/entitlements';
import type { Tier } from '@/src/domain/membership/tiers';
import { queryAll, queryFirst, queryOne, type Db } from '../database/pool';

export async function holdingsOf(db: Db, userId: string): Promise<Holdings> {
  const { entitlements, utcOffsetMin } = await queryOne<{
    entitlements: Entitlement[];
    utcOffsetMin: number;
  }>(
    db,
    `select coalesce(json_agg(json_build_object('tier', tier, 'expiresAt', expires_at) order by expires_at), '[]') as entitlements,
       coalesce((select utc_offset_min from user_clocks where user_id = $1), 0) as "utcOffsetMin"
     from entitlements where user_id = $1`,
    [userId],
  );
  return { entitlements, today: dayAt(Date.now(), utcOffsetMin) };
}

export async function standingOf(db: Db, userId: string): Promise<Standing> {
  const { entitlements, today } = await holdingsOf(db, userId);
  return { entitlements, tier: tierOn(entitlements, today) };
}

/** The tier in force today, in the user's own time zone. */
export async function tierOf(db: Db, userId: string): Promise<Tier> {
  return (await standingOf(db, userId)).tier;
}

export async function storeEntitlements(db: Db, userId: string, entitlements: Entitlement[]): Promise<void> {
  await db.query(
    `insert into entitlements (user_id, tier, expires_at)
     select $1, tier, "expiresAt" from json_to_recordset($2) as e(tier text, "expiresAt" date)
     on conflict (user_id, tier) do update set expires_at = excluded.expires_at`,
    [userId, JSON.stringify(entitlements)],
  );
}

export async function noteTimeZone(db: Db, userId: string, utcOffsetMin: number): Promise<void> {
  await db.query(
    `insert into user_clocks as c (user_id, utc_offset_min) values ($1, $2)
     on conflict (user_id) do update set utc_offset_min = $2 where c.utc_offset_min <> $2`,
    [userId, utcOffsetMin],
  );
}

export async function membershipRecordOf(db: Db, userId: string): Promise<object> {
  const clock = await queryFirst(
    db,
    'select utc_offset_min as "utcOffsetMin" from user_clocks where user_id = $1',
    [userId],
  );
  const purchases = await queryAll(
    db,
    'select id, at from redeemed_receipts where user_id = $1 order by at',
    [userId],
  );
  return { ...(await standingOf(db, userId)), ...clock, purchases };
}

export function countMembers(db: Db): Promise<{ count: number }> {
  return queryOne(
    db,
    `select count(distinct user_id) from entitlements left join user_clocks using (user_id)
     where expires_at >= (now() at time zone 'utc' + make_interval(mins => coalesce(utc_offset_min, 0)))::date`,
  );
}
