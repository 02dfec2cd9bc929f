import { tiers, type Tier } from './tiers';

export const paidTiers = ['vip', 'svip'] as const satisfies Tier[];
export type PaidTier = (typeof paidTiers)[number];

/** A user has at most one of each tier. The higher tier's time is used first. */
export interface Entitlement {
  tier: PaidTier;
  /** The last day that counts, as year-month-day in the user's own time zone. */
  expiresAt: string;
}

export interface Holdings {
  entitlements: Entitlement[];
  /** The day that it is for the user. */
  today: string;
}

/** What a plan sells. */
export interface Term {
  tier: PaidTier;
  days: number;
}

export const LONGEST_TERM_DAYS = 3660;
export const RECEIPTS_AT_ONCE = 200;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const rankOf = ({ tier }: { tier: Tier }): number => tiers.indexOf(tier);

/** The calendar day of an instant, where clocks are so many minutes ahead of UTC. */
export function dayAt(epochMs: number, utcOffsetMin: number): string {
  return new Date(epochMs + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}

export function daysAfter(day: string, days: number): string {
  return dayAt(Date.parse(day) + days * DAY_MS, 0);
}

/** Those that have not ended, the one in force first. */
export function liveOn(entitlements: Entitlement[], day: string): Entitlement[] {
  return entitlements.filter(({ expiresAt }) => expiresAt >= day).sort((a, b) => rankOf(b) - rankOf(a));
}

export function lastToEnd(entitlements: Entitlement[]): Entitlement | undefined {
  return entitlements.find((held) => entitlements.every(({ expiresAt }) => expiresAt <= held.expiresAt));
}

export function tierOn(entitlements: Entitlement[], day: string): Tier {
  return liveOn(entitlements, day)[0]?.tier ?? 'none';
}

/**
 * Adds a term after all time of its own tier or a higher one, and moves a lower tier's unused days
 * behind it, so that no paid day is lost. The rest of the day of purchase is free.
 */
export function withTerm(entitlements: Entitlement[], term: Term, today: string): Entitlement[] {
  const from = entitlements
    .filter((held) => rankOf(held) >= rankOf(term))
    .reduce((latest, { expiresAt }) => (expiresAt > latest ? expiresAt : latest), today);
  const others = entitlements
    .filter(({ tier }) => tier !== term.tier)
    .map((held) =>
      held.expiresAt > from ? { ...held, expiresAt: daysAfter(held.expiresAt, term.days) } : held,
    );
  return [{ tier: term.tier, expiresAt: daysAfter(from, term.days) }, ...others];
}
