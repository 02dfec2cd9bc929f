export const UTC_OFFSETS = { min: -12, max: 14 };

/** Printed almanacs give their times in UTC+8. */
export const CHINA_UTC_OFFSET = 8;

/** The span of the month calendar and of the search. */
export const CALENDAR_DAYS = { first: '1900-01-01', last: '2199-12-31' };

export const SEARCH_RESULTS = 30;

export function isInCalendar(day: string): boolean {
  return day >= CALENDAR_DAYS.first && day <= CALENDAR_DAYS.last;
}
