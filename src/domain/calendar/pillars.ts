import type { AlmanacDay, SolarMonth } from '@/src/contract/study';
import { around } from '../bearings/angles';
import { BRANCHES, STEMS } from '../bearings/divisions';
import { dayNumberOf } from './days';

export const pillarKinds = ['year', 'month', 'day', 'hour'] as const;
export type PillarKind = (typeof pillarKinds)[number];

export interface Pillar {
  kind: PillarKind;
  /** In the sixty cycle, 0 for 甲子. */
  index: number;
  /** 0 for 子. */
  branch: number;
  name: string;
}

const JIA_ZI_YEAR = 1984;
const JIA_ZI_DAY = dayNumberOf('2000-01-07');

function pillar(kind: PillarKind, sinceJiaZi: number): Pillar {
  const index = ((sinceJiaZi % 60) + 60) % 60;
  return { kind, index, branch: index % 12, name: around(STEMS, index) + around(BRANCHES, index) };
}

export const yearPillar = (year: number): Pillar => pillar('year', year - JIA_ZI_YEAR);

/** A 甲子 year opens with a 丙寅 month. */
export function monthPillar({ year, month }: SolarMonth): Pillar {
  return pillar('month', (year - JIA_ZI_YEAR) * 12 + month + 2);
}

export const dayPillar = (day: string): Pillar => pillar('day', dayNumberOf(day) - JIA_ZI_DAY);

export const hourPillar = (day: string, hour: number): Pillar =>
  pillar('hour', dayPillar(day).index * 12 + hour);

export function solarMonthAfter({ year, month }: SolarMonth, months: number): SolarMonth {
  const years = Math.floor((month + months) / 12);
  return { year: year + years, month: month + months - years * 12 };
}

/** The clock times of a double hour. Of 子, only the half after midnight: schools dispute the other half's day. */
export function clockSpanOf(hour: number): [from: string, to: string] {
  const clock = (hours: number): string => `${String(hours).padStart(2, '0')}:00`;
  return [clock(Math.max(0, hour * 2 - 1)), clock(hour * 2 + 1)];
}

/** The solar month of a day or of one of its hours; two when the month changes within it. */
export function monthsInForce({ solarMonth, term }: AlmanacDay, hour: number | null): SolarMonth[] {
  if (!term || term.index % 2 === 1) return [solarMonth];
  const [from, to] = hour === null ? ['00:00', '24:00'] : clockSpanOf(hour);
  return [
    ...(`${from}:00` < term.time ? [solarMonthAfter(solarMonth, -1)] : []),
    ...(`${to}:00` > term.time ? [solarMonth] : []),
  ];
}

/** Every pillar in force, from the year to the hour. */
export function pillarsOf(almanac: AlmanacDay, hour: number | null): Pillar[] {
  const months = monthsInForce(almanac, hour);
  return [
    ...Array.from(new Set(months.map(({ year }) => year)), yearPillar),
    ...months.map(monthPillar),
    dayPillar(almanac.day),
    ...(hour === null ? [] : [hourPillar(almanac.day, hour)]),
  ];
}
