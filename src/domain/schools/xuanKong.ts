import type { PayloadOf } from '@/src/contract/study';
import type { Leaning } from '../bearings/direction';
import { mountains, oppositeMountain, type Mountain } from '../bearings/mountains';
import { CENTRE, flown, NINE, wrapNine } from './periods';

export type Method = NonNullable<PayloadOf<'xuanKong'>['method']>;

/** The 中州 school's 替星 of each mountain, from 子 clockwise. */
const SUBSTITUTES = '117791226667992219776662';

/** How the mountain stars or the facing stars are laid out. */
export interface Flight {
  /** The sitting or the facing. */
  from: Mountain;
  periodStar: number;
  /** The mountain whose polarity sets the direction. */
  reference: Mountain;
  forward: boolean;
  centreStar: number;
}

export interface StarChart {
  period: number;
  mountain: Flight;
  facing: Flight;
}

export type PalaceStars = [period: number, mountain: number, facing: number];

/** The 中州 rule: 替卦 for a strong lean into another trigram or polarity. */
export function usualMethod(leaning: Leaning | null): Method {
  return leaning?.grade === 'strong' && leaning.boundary !== 'same' ? 'tiGua' : 'xiaGua';
}

function flightFrom(from: Mountain, period: number, method: Method): Flight {
  const periodStar = flown(period, from.trigram.palace);
  // 5 has no palace on the ring: it takes the mountain it stands on, and is never replaced.
  const home = mountains.find(
    ({ trigram, dragon }) => trigram.palace === periodStar && dragon === from.dragon,
  );
  const reference = home ?? from;
  const centreStar = home && method === 'tiGua' ? Number(SUBSTITUTES[home.index]) : periodStar;
  return { from, periodStar, reference, forward: reference.sanYuan === 'yang', centreStar };
}

export function starChartOf(period: number, facing: Mountain, method: Method): StarChart {
  return {
    period,
    mountain: flightFrom(oppositeMountain(facing), period, method),
    facing: flightFrom(facing, period, method),
  };
}

const starOf = ({ centreStar, forward }: Flight, palace: number): number =>
  flown(centreStar, palace, forward);

export function starsIn({ period, mountain, facing }: StarChart, palace: number): PalaceStars {
  return [flown(period, palace), starOf(mountain, palace), starOf(facing, palace)];
}

export type ChartType = 'prosperous' | 'reversed' | 'doubleFacing' | 'doubleSitting' | 'other';

/** By where the period's number lands as a mountain star and as a facing star. */
export function chartTypeOf({ period, mountain, facing }: StarChart): ChartType {
  const lands = (flight: Flight, { from }: Flight): boolean => starOf(flight, from.trigram.palace) === period;
  if (lands(mountain, mountain) && lands(facing, facing)) return 'prosperous';
  if (lands(mountain, facing) && lands(facing, mountain)) return 'reversed';
  if (lands(mountain, facing) && lands(facing, facing)) return 'doubleFacing';
  return lands(mountain, mountain) && lands(facing, mountain) ? 'doubleSitting' : 'other';
}

const everyPalace =
  (holds: (stars: PalaceStars) => boolean) =>
  (chart: StarChart): boolean =>
    NINE.every((palace) => holds(starsIn(chart, palace)));

function isRun(stars: PalaceStars, step: number): boolean {
  return stars.some((first) => [1, 2].every((steps) => stars.includes(wrapNine(first + steps * step))));
}

const patternTests = {
  mountainTen: everyPalace(([period, mountain]) => period + mountain === 10),
  facingTen: everyPalace(([period, , facing]) => period + facing === 10),
  parentString: everyPalace((stars) => isRun(stars, 3)),
  pearlString: everyPalace((stars) => isRun(stars, 1)),
  mountainFuYin: ({ mountain }) => mountain.centreStar === CENTRE && mountain.forward,
  mountainFanYin: ({ mountain }) => mountain.centreStar === CENTRE && !mountain.forward,
  facingFuYin: ({ facing }) => facing.centreStar === CENTRE && facing.forward,
  facingFanYin: ({ facing }) => facing.centreStar === CENTRE && !facing.forward,
} satisfies Record<string, (chart: StarChart) => boolean>;
export type Pattern = keyof typeof patternTests;

export function patternsOf(chart: StarChart): Pattern[] {
  return (Object.keys(patternTests) as Pattern[]).filter((pattern) => patternTests[pattern](chart));
}
