const UNITS = ['KB', 'MB', 'GB'];

/** A size as a phone's own settings show it, such as 12.3 MB. */
export function sizeText(bytes: number): string {
  let value = bytes / 1024;
  let unit = 0;
  for (; value > 999 && unit < UNITS.length - 1; unit++) value /= 1024;
  return `${unit === 0 ? Math.ceil(value) : value.toFixed(1)} ${UNITS[unit]}`;
}
