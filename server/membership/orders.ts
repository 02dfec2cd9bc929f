import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Plan } from '@/src/contract/membership';
import type { Order } from '@/src/contract/shop';
import { RECEIPTS_AT_ONCE } from '@/src/domain/membership/entitlements';
import { lockUser } from '../auth/users';
import type { Db, Transaction } from '../database/pool';
import { refusal } from '../http/refusal';
import { insertOrder, ordersOf } from '../shop/orders';
import { listPlans } from './plans';
import type { Claim } from './receipts';

export async function unpaidPlanOrder(db: Db, userId: string): Promise<Order | undefined> {
  return (await ordersOf(db, userId, 'pending')).find(({ term }) => term);
}

/** A user has one unpaid membership order at most, which is what makes a repeat harmless. */
export async function orderPlan(tx: Transaction, userId: string, shown: Plan): Promise<Order> {
  await lockUser(tx, userId);
  const term = { tier: shown.tier, days: shown.days };
  const unpaid = await unpaidPlanOrder(tx, userId);
  if (unpaid && isDeepStrictEqual([unpaid.term, unpaid.totalCents], [term, shown.priceCents])) return unpaid;
  if (unpaid) throw refusal('membership.order_waiting');

  const plan = (await listPlans(tx, 'onSale')).find((offered) => isDeepStrictEqual(offered, shown));
  if (!plan) throw refusal('membership.plan_changed');
  return insertOrder(tx, { id: randomUUID(), userId, term, totalCents: plan.priceCents });
}

/** The newest ones. Settling has granted them all, so none that is left out is lost. */
export async function settledClaims(db: Db, userId: string): Promise<Claim[]> {
  const paid = await ordersOf(db, userId, 'paid');
  return paid.flatMap(({ id, term }) => (term ? { id, userId, ...term } : [])).slice(-RECEIPTS_AT_ONCE);
}
