import type { AlmanacDay, DatePayload, LunarDate } from '@/src/contract/study';
import { clockSpanOf, dayPillar } from '@/src/domain/calendar/pillars';
import { officerOf } from '@/src/domain/calendar/dayRulers';
import { branchMountain } from '@/src/domain/schools/doubleMountains';
import type { Words } from './words';

/** `cell` is for a month's grid, where the first day stands for its month. */
export function lunarText({ month, leap, day }: LunarDate, form: 'full' | 'cell', { t }: Words): string {
  const key = form === 'cell' && day === 1 ? 'first' : form;
  return t(`lunar.${leap ? 'leap' : 'common'}.${key}`, {
    month: t(`lunar.month.${month as 1}`),
    day: t(`lunar.day.${day as 1}`),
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
