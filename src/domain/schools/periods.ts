import type { SolarMonth } from '@/src/contract/study';
import { around } from '../bearings/angles';
import { mountains, type Mountain } from '../bearings/mountains';

/** The numbers of the stars, of the palaces and of the periods. */
export const NINE = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export const CENTRE = 5;

const FIRST_PERIOD_BEGAN = 1864;
const PERIOD_YEARS = 20;

export const wrapNine = (number: number): number => around(NINE, number - 1);

/** The star that reaches a palace when another is put in the centre and flown. */
export function flown(centreStar: number, palace: number, forward = true): number {
  return wrapNine(centreStar + (forward ? palace - CENTRE : CENTRE - palace));
}

export function periodOf(solarYear: number): number {
  return wrapNine(Math.floor((solarYear - FIRST_PERIOD_BEGAN) / PERIOD_YEARS) + 1);
}

export const annualStar = (solarYear: number): number => wrapNine(2 - solarYear);

/** One less each month, from 8 in the first month of a 子 year. */
export function monthlyStar({ year, month }: SolarMonth): number {
  return wrapNine(8 - (year - FIRST_PERIOD_BEGAN) * 12 - month);
}

/** The mountains of the palace that 五黃 visits. There are none while it is in the centre. */
export function mountainsUnderFive(centreStar: number): Mountain[] {
  const palace = wrapNine(10 - centreStar);
  return mountains.filter(({ trigram }) => trigram.palace === palace);
}
