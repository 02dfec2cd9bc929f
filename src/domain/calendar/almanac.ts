import { SixtyCycle, SolarDay, SolarTerm, Taboo } from 'tyme4ts';
import type { AlmanacDay, LunarDate, Moment, SolarMonth } from '@/src/contract/study';
import { clockAt, DAY_MS, daysIn, HOUR_MS, spanOf } from './days';
import { CHINA_UTC_OFFSET } from './limits';
import { dayPillar, monthPillar, solarMonthAfter } from './pillars';

// The one module that uses the calendar library. The app reaches it through `import()` alone.

const JULIAN_DAY_OF_1970 = 2440587.5;
/** The library counts a year's terms from the winter solstice before it. */
const LI_CHUN = 3;

/** The instant of a solar year's term, to the second. The library's Julian days are in UTC+8. */
function termStart(year: number, index: number): number {
  const julianDay = SolarTerm.fromIndex(year, LI_CHUN + index)
    .getJulianDay()
    .getDay();
  const seconds = Math.round(((julianDay - JULIAN_DAY_OF_1970) * DAY_MS) / 1000);
  return seconds * 1000 - CHINA_UTC_OFFSET * HOUR_MS;
}

export function monthStart({ year, month }: SolarMonth): number {
  return termStart(year, month * 2);
}

/** One solar month begins early in each calendar month: the first in February. */
function monthOpeningIn(date: Date): SolarMonth {
  return solarMonthAfter({ year: date.getUTCFullYear(), month: 0 }, date.getUTCMonth() - 1);
}

export function solarMonthAt(instant: number): SolarMonth {
  const opening = monthOpeningIn(new Date(instant + CHINA_UTC_OFFSET * HOUR_MS));
  return instant < monthStart(opening) ? solarMonthAfter(opening, -1) : opening;
}

/** The solar years at a moment's two ends. They differ for the day of Li Chun with no time. */
export function solarYearsOf(moment: Moment): [number, number] {
  const [first, last] = spanOf(moment);
  return [solarMonthAt(first).year, solarMonthAt(last).year];
}

export function lunarDateOf(day: string): LunarDate {
  const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
  const lunar = SolarDay.fromYmd(year, month, date).getLunarDay();
  const lunarMonth = lunar.getLunarMonth();
  return { month: lunarMonth.getMonth(), leap: lunarMonth.isLeap(), day: lunar.getDay() };
}

function listsOf(solarMonth: SolarMonth, day: string): Pick<AlmanacDay, 'suits' | 'avoids'> {
  const ofMonth = SixtyCycle.fromIndex(monthPillar(solarMonth).index);
  const ofDay = SixtyCycle.fromIndex(dayPillar(day).index);
  return {
    suits: Taboo.getDayRecommends(ofMonth, ofDay).map((item) => item.getName()),
    avoids: Taboo.getDayAvoids(ofMonth, ofDay).map((item) => item.getName()),
  };
}

/** Each day of a calendar month, with its two solar terms on the clocks of the given zone. */
export function almanacOf(month: string, utcOffsetHours: number): AlmanacDay[] {
  const opening = monthOpeningIn(new Date(`${month}-01T00:00:00Z`));
  const termAt = (index: number): { index: number; day: string; time: string } => ({
    index,
    ...clockAt(termStart(opening.year, index), utcOffsetHours),
  });
  const [first, second] = [termAt(opening.month * 2), termAt(opening.month * 2 + 1)];

  return daysIn(month).map((day) => {
    const solarMonth = day < first.day ? solarMonthAfter(opening, -1) : opening;
    const term = [first, second].find((each) => each.day === day);
    return {
      day,
      solarMonth,
      term: term ? { index: term.index, time: term.time } : null,
      ...listsOf(solarMonth, day),
    };
  });
}
