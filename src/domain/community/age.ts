const MINUTE_MS = 60_000;
const DAYS_COUNTED = 7;

export type Age = { unit: 'minutes' | 'hours' | 'days'; count: number } | { unit: 'now' | 'old' };

/** How long ago, in the largest whole unit. A time ahead of this device's clock is "now". */
export function ageOf(instant: string, now: number): Age {
  const minutes = Math.floor((now - Date.parse(instant)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days >= DAYS_COUNTED) return { unit: 'old' };
  if (days > 0) return { unit: 'days', count: days };
  if (hours > 0) return { unit: 'hours', count: hours };
  return minutes > 0 ? { unit: 'minutes', count: minutes } : { unit: 'now' };
}
