import {
  dayVerdictsOf,
  findingsOf,
  isBarredBy,
  type DayCheck,
  type Occasion,
  type SittingCheck,
} from './checks';
import { officerOf } from './dayRulers';
import type { PillarKind } from './pillars';

/** The texts order the pillars but give no numbers. These are the app's own. */
const WEIGHTS: Record<PillarKind, number> = { year: 4, month: 3, day: 2, hour: 1 };
const BREAKING_DAY_WEIGHT = 4;

export interface Faults {
  /** The checks that speak against a day. */
  against: (SittingCheck | DayCheck)[];
  /** Their weight. The best days have none. */
  weight: number;
}

export type RankedDay = Occasion & Faults;

export function faultsOf(occasion: Occasion): Faults {
  const verdicts = dayVerdictsOf(occasion);
  const isBreakingDay = officerOf(occasion.almanac) === 'po';
  const faults = [
    ...findingsOf(occasion)
      .filter(({ barred }) => barred)
      .map(({ check, pillar }) => ({ check, weight: WEIGHTS[pillar.kind] })),
    ...(Object.keys(verdicts) as DayCheck[])
      .filter((check) => verdicts[check] === 'unfavourable')
      .map((check) => ({ check, weight: check === 'officer' && isBreakingDay ? BREAKING_DAY_WEIGHT : 1 })),
  ];
  return {
    against: [...new Set(faults.map(({ check }) => check))],
    weight: faults.reduce((sum, { weight }) => sum + weight, 0),
  };
}

/** Null unless the almanac recommends the day for the activity. */
export function rankDay(occasion: Occasion): RankedDay | null {
  return dayVerdictsOf(occasion).lists === 'favourable' ? { ...occasion, ...faultsOf(occasion) } : null;
}

export function bestFirst(a: RankedDay, b: RankedDay): number {
  return a.weight - b.weight || (a.almanac.day < b.almanac.day ? -1 : 1);
}

/** Recommended with nothing against it, recommended with something against it, or barred by its own pillar. */
export type DayMark = 'clear' | 'mixed' | 'barred';

export function markOf(occasion: Occasion): DayMark | undefined {
  if (isBarredBy('day', occasion)) return 'barred';
  const ranked = rankDay(occasion);
  if (!ranked) return undefined;
  return ranked.weight === 0 ? 'clear' : 'mixed';
}
