import type { Plan } from '@/src/contract/membership';

/** The plan to offer: the one that was picked, else the same length in the wanted tier, else that tier's first. */
export function planFor(
  plans: Plan[],
  wish: Partial<Pick<Plan, 'id' | 'days'>> & { tier: string },
): Plan | undefined {
  const inTier = plans.filter(({ tier }) => tier === wish.tier);
  return (
    inTier.find(({ id }) => id === wish.id) ??
    inTier.find(({ days }) => days === wish.days) ??
    inTier[0] ??
    plans[0]
  );
}
