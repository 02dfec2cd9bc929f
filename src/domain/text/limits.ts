export const NAME_LENGTH = 120;
export const NOTE_LENGTH = 10_000;

/** Lengths are counted in code points, by the app, the server and PostgreSQL alike. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}
