import { lightFormat } from 'date-fns/lightFormat';

type Instant = string | number | Date;

/** The year-month-day of an instant in the device's time zone. */
export function formatDay(instant: Instant): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function formatMinute(instant: Instant): string {
  return lightFormat(instant, 'yyyy-MM-dd HH:mm');
}

/** How many hours this device's clock is ahead of UTC at an instant. */
export function utcOffsetAt(instant: Instant): number {
  return -new Date(instant).getTimezoneOffset() / 60;
}
