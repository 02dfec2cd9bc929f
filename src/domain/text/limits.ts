export const NAME_LENGTH = 120;
export const NOTE_LENGTH = 10_000;

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\u0000\ud800-\udfff]/gu;

/** Typed text as it is stored and counted. */
export function tidyText(text: string): string {
  return text.replace(UNSTORABLE, '').replace(/\r\n?/g, '\n').trim();
}

/** Lengths are counted in code points, by the app, the server and PostgreSQL alike. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}
