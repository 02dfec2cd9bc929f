import type { FastifyInstance } from 'fastify';
import { formatMoney } from '@/src/domain/shop/money';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';
import { refusal } from '../http/refusal';
import { route } from '../http/route';
import { logAction } from '../staff/actions';
import { countMembers, noteTimeZone, standingOf } from './entitlements';
import { orderPlan, settledClaims, unpaidPlanOrder } from './orders';
import { listPlans, storePlan } from './plans';
import { signReceipt, type Claim } from './receipts';
import { redeem } from './redeem';

export function memberRoutes(api: FastifyInstance, { pool, config, verifyReceipt }: ServerContext): void {
  async function ownClaim(receipt: string, userId: string): Promise<Claim> {
    const claim = await verifyReceipt(receipt);
    if (claim?.userId !== userId) throw refusal('membership.bad_receipt');
    return claim;
  }

  route(api, 'POST /membership/standing', async ({ caller, body }) => {
    await noteTimeZone(pool, caller.userId, body.utcOffsetMin);
    return standingOf(pool, caller.userId);
  });

  route(api, 'GET /membership/plans', async () => ({ plans: await listPlans(pool, 'onSale') }));

  route(api, 'GET /membership/order', async ({ caller }) => ({
    order: (await unpaidPlanOrder(pool, caller.userId)) ?? null,
  }));

  route(api, 'PUT /membership/order', ({ caller, body }) =>
    transaction(pool, (tx) => orderPlan(tx, caller.userId, body)),
  );

  route(api, 'GET /membership/receipts', async ({ caller }) => {
    const claims = await settledClaims(pool, caller.userId);
    return { receipts: claims.map((claim) => signReceipt(config.SERVER_SECRET, claim)) };
  });

  route(api, 'POST /membership/receipts', async ({ caller, body }) => {
    const claims = await Promise.all(body.receipts.map((receipt) => ownClaim(receipt, caller.userId)));
    return transaction(pool, async (tx) => {
      for (const claim of claims) await redeem(tx, claim);
      return standingOf(tx, caller.userId);
    });
  });
}

export function staffMembershipRoutes(api: FastifyInstance, { pool }: ServerContext): void {
  route(api, 'GET /staff/plans', async () => ({ items: await listPlans(pool, 'all'), next: null }));

  route(api, 'PUT /staff/plans/:id', ({ params, body, caller }) =>
    transaction(pool, async (tx) => {
      const plan = { ...body, ...params };
      await storePlan(tx, plan);
      await logAction(tx, caller.userId, {
        action: plan.onSale ? 'membership.offer_plan' : 'membership.withdraw_plan',
        subjectId: plan.id,
        subject: `${plan.tier.toUpperCase()} · ${plan.days} d`,
        detail: formatMoney(plan.priceCents),
      });
      return plan;
    }),
  );

  route(api, 'GET /staff/member-count', () => countMembers(pool));

  route(api, 'GET /staff/users/:id/membership', ({ params }) => standingOf(pool, params.id));
}
