import type { AlmanacDay, DatePayload } from '@/src/contract/study';
import { mountainAfter, mountainAt, oppositeMountain, type Mountain } from '../bearings/mountains';
import { branchMountain, doubleMountainOf, doubleMountains } from '../schools/doubleMountains';
import { annualStar, monthlyStar, mountainsUnderFive } from '../schools/periods';
import type { Verdict } from '../schools/verdict';
import { activities, type Activity } from './activities';
import { favouredOfficers, officerOf, spiritOf, yellowPath } from './dayRulers';
import { monthPillar, monthsInForce, pillarsOf, yearPillar, type Pillar } from './pillars';

export const sittingChecks = ['taiSui', 'suiPo', 'sanSha', 'wuHuang', 'chongShan'] as const;
export type SittingCheck = (typeof sittingChecks)[number];
export type DayCheck = 'officer' | 'spirit' | 'lists';

export type Occasion = Pick<DatePayload, 'almanac' | 'hour' | 'activity' | 'facing'>;

/** The mountains that one pillar afflicts under one rule, and whether the rule then bars the building. */
export interface Finding {
  check: SittingCheck;
  pillar: Pillar;
  mountains: readonly Mountain[];
  barred: boolean;
}

/** 三煞: the five mountains opposite the middle branch of the pillar's triad. */
function threeKillings({ branch }: Pillar): Mountain[] {
  return [-2, -1, 0, 1, 2].map((steps) => mountainAfter(branchMountain(6 - 3 * branch), steps));
}

function clashed({ branch }: Pillar): readonly Mountain[] {
  return doubleMountainOf(branchMountain(branch + doubleMountains.length / 2)).mountains;
}

function visitingStars({ almanac, hour }: Occasion): [Pillar, number][] {
  const months = monthsInForce(almanac, hour);
  const years = [...new Set(months.map(({ year }) => year))];
  return [
    ...years.map((year): [Pillar, number] => [yearPillar(year), annualStar(year)]),
    ...months.map((month): [Pillar, number] => [monthPillar(month), monthlyStar(month)]),
  ];
}

/** Every rule that concerns the sitting, for every pillar in force. Empty without a facing. */
export function findingsOf(occasion: Occasion): Finding[] {
  if (!occasion.facing) return [];
  const facing = mountainAt(occasion.facing.degrees);
  const sitting = oppositeMountain(facing);
  const digs = occasion.activity !== null && activities[occasion.activity].digs;
  const pillars = pillarsOf(occasion.almanac, occasion.hour);
  const years = pillars.filter(({ kind }) => kind === 'year');

  function find(
    check: SittingCheck,
    pillar: Pillar,
    mountains: readonly Mountain[],
    exposed = [sitting],
  ): Finding {
    return { check, pillar, mountains, barred: exposed.some((mountain) => mountains.includes(mountain)) };
  }

  return [
    ...years.map((year) =>
      find('taiSui', year, [branchMountain(year.branch)], digs ? [facing, sitting] : [facing]),
    ),
    ...years.map((year) => find('suiPo', year, [oppositeMountain(branchMountain(year.branch))])),
    ...pillars.map((pillar) => find('sanSha', pillar, threeKillings(pillar))),
    ...visitingStars(occasion).map(([pillar, star]) =>
      find('wuHuang', pillar, mountainsUnderFive(star), [facing, sitting]),
    ),
    ...pillars.map((pillar) => find('chongShan', pillar, clashed(pillar))),
  ];
}

const NOTHING_SUITS = '诸事不宜';
const NOTHING_ELSE = '馀事勿取';

function listedVerdict({ suits, avoids }: AlmanacDay, activity: Activity): Verdict {
  const { listedAs } = activities[activity];
  if (avoids.includes(listedAs)) return 'unfavourable';
  if (suits.includes(listedAs)) return 'favourable';
  const barsTheRest = [...suits, ...avoids].some((name) => name === NOTHING_SUITS || name === NOTHING_ELSE);
  return barsTheRest ? 'unfavourable' : 'neutral';
}

/** The rules that hold for any building. */
export function dayVerdictsOf({ almanac, activity }: Occasion): Record<DayCheck, Verdict> {
  return {
    officer: favouredOfficers.includes(officerOf(almanac)) ? 'favourable' : 'unfavourable',
    spirit: yellowPath.includes(spiritOf(almanac)) ? 'favourable' : 'unfavourable',
    lists: activity ? listedVerdict(almanac, activity) : 'neutral',
  };
}

/** Whether the pillar of one kind bars the sitting, for marking days in a month or hours in a day. */
export function isBarredBy(kind: Pillar['kind'], occasion: Occasion): boolean {
  return findingsOf(occasion).some(({ pillar, barred }) => barred && pillar.kind === kind);
}
