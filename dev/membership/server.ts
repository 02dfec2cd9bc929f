import { randomUUID } from 'node:crypto';
import { daysAfter, type PaidTier } from '@/src/domain/membership/entitlements';
import type { Config } from '@/server/config';
import type { Db } from '@/server/database/pool';
import type { ServerFeature } from '@/server/feature';
import { refusal } from '@/server/http/refusal';
import { membershipAdapters, type MembershipAdapters } from '@/server/membership/adapters';
import { holdingsOf, storeEntitlements } from '@/server/membership/entitlements';
import { listPlans } from '@/server/membership/plans';
import { signReceipt, verifierFor } from '@/server/membership/receipts';

const INSTANT_STORE_KEY = 'the instant store';

/** The dev server trusts the instant store's receipts as well as its own. */
export function devMembershipAdapters(config: Config): MembershipAdapters {
  const { verifyReceipt } = membershipAdapters(config);
  const verifyInstant = verifierFor(INSTANT_STORE_KEY);
  return { verifyReceipt: async (receipt) => (await verifyReceipt(receipt)) ?? verifyInstant(receipt) };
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

/** The instant store's side, and a way for the simulator and the browser tests to grant and end a membership. */
export const membershipStandIn: ServerFeature = {
  routes(api, { pool }) {
    const ledger = new Map<string, string[]>();

    api.get('/dev/purchases', async ({ caller }) => ledger.get(caller.userId) ?? []);

    api.post<{ Body: { planId: string } }>('/dev/purchases', async ({ caller: { userId }, body }) => {
      const plan = (await listPlans(pool, 'onSale')).find(({ id }) => id === body.planId);
      if (!plan) throw refusal('membership.plan_changed');
      const receipt = signReceipt(INSTANT_STORE_KEY, {
        id: randomUUID(),
        userId,
        tier: plan.tier,
        days: plan.days,
      });
      ledger.set(userId, [...(ledger.get(userId) ?? []), receipt]);
      return { receipt };
    });

    api.put<{ Body: { tier: PaidTier; daysLeft: number } }>('/dev/membership', async ({ caller, body }) => {
      await makeMember(pool, caller.userId, body.tier, body.daysLeft);
      return {};
    });
  },
};
