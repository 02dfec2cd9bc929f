import type { AlmanacDay, DatePayload, LunarDate } from '@/src/contract/study';
import { around } from '@/src/domain/bearings/angles';
import { clockSpanOf, dayPillar } from '@/src/domain/calendar/pillars';
import { officerOf } from '@/src/domain/calendar/dayRulers';
import { branchMountain } from '@/src/domain/schools/doubleMountains';
import type { Words } from './words';

const NUMERALS = '十一二三四五六七八九';

/** 初一, 十五, 廿三. They are the same in both scripts. */
function lunarDayName(day: number): string {
  if (day === 20 || day === 30) return `${NUMERALS[day / 10]}十`;
  return around('初十廿', Math.floor((day - 1) / 10)) + around(NUMERALS, day);
}

function lunarMonthName(month: number): string {
  if (month === 1) return '正';
  return (month > 10 ? '十' : '') + around(NUMERALS, month);
}

/** `cell` is for a month's grid, where the first day stands for its month. */
export function lunarText({ month, leap, day }: LunarDate, form: 'full' | 'cell', { t }: Words): string {
  const key = form === 'cell' && day === 1 ? 'first' : form;
  return t(`lunar.${leap ? 'leap' : 'common'}.${key}`, {
    month,
    day,
    monthName: lunarMonthName(month),
    dayName: lunarDayName(day),
  });
}

export const termName = (index: number, { t }: Words): string => t(`solar_term.${index as 0}`);

/** 午 Wu hour, 11:00–13:00 */
export function hourText(hour: number, { t, mountain }: Words): string {
  return t('day.hour_named', { name: mountain(branchMountain(hour)), span: clockSpanOf(hour).join('–') });
}

export function dayHeading({ almanac, hour }: DatePayload, words: Words): string {
  return hour === null ? almanac.day : `${almanac.day} · ${hourText(hour, words)}`;
}

/** 丙午 Bing-Wu day · 成 Cheng */
export function daySummary(almanac: AlmanacDay, { t, pillar }: Words): string {
  return `${t('pillar_of.day', { name: pillar(dayPillar(almanac.day)) })} · ${t(`officer.${officerOf(almanac)}`)}`;
}
