import type { Moment } from '@/src/contract/study';
import { toAscii } from '../text/numbers';

// Days are year-month-day texts and months year-month texts. All arithmetic is in UTC, where no day is
// skipped or repeated, so the device's zone cannot move a date.

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1970-01-01. */
export function dayNumberOf(day: string): number {
  return Date.parse(`${day}T00:00:00Z`) / DAY_MS;
}

/** What the clocks of a zone show at an instant. */
export function clockAt(instant: number, utcOffsetHours: number): { day: string; time: string } {
  const text = new Date(instant + utcOffsetHours * HOUR_MS).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 19) };
}

/** The first and the last instant that a moment can mean. */
export function spanOf({ day, time, utcOffsetHours }: Moment): [number, number] {
  const start = Date.parse(`${day}T${time ?? '00:00'}:00Z`) - utcOffsetHours * HOUR_MS;
  return [start, time ? start : start + DAY_MS - 1];
}

export function dayAfter(day: string, days: number): string {
  return clockAt((dayNumberOf(day) + days) * DAY_MS, 0).day;
}

export const monthOf = (day: string): string => day.slice(0, 7);

export function monthAfter(month: string, months: number): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  return monthOf(clockAt(date.setUTCMonth(date.getUTCMonth() + months), 0).day);
}

export function daysIn(month: string): string[] {
  const length = dayNumberOf(`${monthAfter(month, 1)}-01`) - dayNumberOf(`${month}-01`);
  return Array.from({ length }, (_, at) => `${month}-${String(at + 1).padStart(2, '0')}`);
}

/** 0 for Monday. */
export function weekdayOf(day: string): number {
  return (new Date(dayNumberOf(day) * DAY_MS).getUTCDay() + 6) % 7;
}

/** UTC+8, UTC−3:30. */
export function formatUtcOffset(hours: number): string {
  const minutes = Math.round(Math.abs(hours) * 60);
  const past = minutes % 60 === 0 ? '' : `:${String(minutes % 60).padStart(2, '0')}`;
  return `UTC${hours < 0 ? '−' : '+'}${Math.floor(minutes / 60)}${past}`;
}

/** Rewrites `UTC+8` or `GMT−3:30` as a plain number of hours. */
export function plainUtcOffset(typed: string): string {
  return toAscii(typed)
    .replace(/^(UTC|GMT)\s*(?=\S)/i, '')
    .replace(/(\d+):([0-5]\d)$/, (_, hours: string, minutes: string) =>
      String(Number(hours) + Number(minutes) / 60),
    );
}
