import { dayVerdictsOf, findingsOf, type DayCheck, type Occasion, type SittingCheck } from './checks';
import { officerOf } from './dayRulers';
import type { PillarKind } from './pillars';

/** The texts order the pillars but give no numbers. These are the app's own. */
const WEIGHTS: Record<PillarKind, number> = { year: 4, month: 3, day: 2, hour: 1 };
const BREAKING_DAY_WEIGHT = 4;

export interface RankedDay extends Occasion {
  /** The checks that speak against the day. */
  against: (SittingCheck | DayCheck)[];
  /** Their weight. The best days have none. */
  weight: number;
}

/** Null unless the almanac recommends the day for the activity. */
export function rankDay(occasion: Occasion): RankedDay | null {
  const verdicts = dayVerdictsOf(occasion);
  if (verdicts.lists !== 'favourable') return null;

  const faults: { check: SittingCheck | DayCheck; weight: number }[] = findingsOf(occasion)
    .filter(({ barred }) => barred)
    .map(({ check, pillar }) => ({ check, weight: WEIGHTS[pillar.kind] }));
  if (verdicts.officer === 'unfavourable') {
    faults.push({ check: 'officer', weight: officerOf(occasion.almanac) === 'po' ? BREAKING_DAY_WEIGHT : 1 });
  }
  if (verdicts.spirit === 'unfavourable') faults.push({ check: 'spirit', weight: 1 });

  return {
    ...occasion,
    against: [...new Set(faults.map(({ check }) => check))],
    weight: faults.reduce((sum, { weight }) => sum + weight, 0),
  };
}

export function bestFirst(a: RankedDay, b: RankedDay): number {
  return a.weight - b.weight || (a.almanac.day < b.almanac.day ? -1 : 1);
}
