import type { Planar } from '../../geodesy/plane';
import { plainNumber } from '../columns';

/** A DXF file is a list of groups: a code on one line and its value on the next. This takes them in turn. */
export const groups = (...codesAndValues: (string | number)[]): string =>
  `${codesAndValues.join('\r\n')}\r\n`;

export const real = (value: number): string => plainNumber(value, 4);

/** X under the given code, and Y under the code ten higher. */
export const xy = (code: number, { e, n }: Planar): string => groups(code, real(e), code + 10, real(n));

export const section = (name: string, ...content: string[]): string =>
  groups(0, 'SECTION', 2, name) + content.join('') + groups(0, 'ENDSEC');

/** Gives out the numbers by which a drawing's objects refer to each other. */
export type NextHandle = () => string;

export function handleCounter(): NextHandle {
  let last = 0x1f;
  return () => (++last).toString(16).toUpperCase();
}
