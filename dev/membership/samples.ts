import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@/server/context';
import { storePlan } from '@/server/membership/plans';
import type { SampleUsers } from '../server/sampleUsers';
import { makeMember } from './server';

const plans = [
  { tier: 'vip', days: 30, priceCents: 3000 },
  { tier: 'vip', days: 90, priceCents: 7800 },
  { tier: 'vip', days: 365, priceCents: 25_800 },
  { tier: 'svip', days: 30, priceCents: 6800 },
  { tier: 'svip', days: 90, priceCents: 17_800 },
  { tier: 'svip', days: 365, priceCents: 58_800 },
] as const;

export async function addMembershipSamples({ pool }: ServerContext, users: SampleUsers): Promise<void> {
  for (const plan of plans) await storePlan(pool, { ...plan, id: randomUUID(), onSale: true });
  await makeMember(pool, users.member.id, 'svip', 365);
  await makeMember(pool, users.expired.id, 'vip', -12);
}
