import { daysAfter, type PaidTier } from '@/src/domain/membership/entitlements';
import type { Config } from '@/server/config';
import type { Db } from '@/server/database/pool';
import type { ServerFeature } from '@/server/feature';
import { membershipAdapters, type MembershipAdapters } from '@/server/membership/adapters';
import { holdingsOf, storeEntitlements } from '@/server/membership/entitlements';

export function devMembershipAdapters(config: Config): MembershipAdapters {
  return membershipAdapters(config);
}

/** Replaces a user's entitlements with one that has so many days left. Below zero it has ended. */
export async function makeMember(
  db: Db,
  userId: string,
  tier: PaidTier = 'svip',
  daysLeft = 365,
): Promise<void> {
  const { today } = await holdingsOf(db, userId);
  await storeEntitlements(db, userId, [{ tier, expiresAt: daysAfter(today, daysLeft) }]);
  await db.query('delete from entitlements where user_id = $1 and tier <> $2', [userId, tier]);
}

/** Lets the simulator panel and the browser tests grant and end the caller's membership. */
export const membershipStandIn: ServerFeature = {
  routes(api, { pool }) {
    api.put<{ Body: { tier: PaidTier; daysLeft: number } }>('/dev/membership', async ({ caller, body }) => {
      await makeMember(pool, caller.userId, body.tier, body.daysLeft);
      return {};
    });
  },
};
