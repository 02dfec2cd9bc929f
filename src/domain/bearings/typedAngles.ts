import { toAscii } from '../text/numbers';

const SEXAGESIMAL =
  /^(\d{1,3})[°度]([0-5]?\d(?:[.,]\d+)?)['′’分](?:([0-5]?\d(?:[.,]\d+)?)(?:["”秒]|′′|''))?$/;

const atAnEnd = ({ source }: RegExp): RegExp => new RegExp(`^(${source})|(${source})$`, 'i');
const EAST = atAnEnd(/east|e|偏?[东東][偏经經]?/);
const WEST = atAnEnd(/west|w|偏?西[偏经經]?/);
const NORTH = atAnEnd(/north|n|北[纬緯]?/);
const SOUTH = atAnEnd(/south|s|南[纬緯]?/);

/** Keyboards offer two look-alikes of the degree sign. */
const tidied = (typed: string): string => toAscii(typed.replace(/[º˚]/g, '°'));

/** Rewrites `12.6°` or `12°36′` as a plain number. Anything else is left for the number field to refuse. */
export function plainDegrees(typed: string): string {
  const text = tidied(typed);
  const sign = /^[+-]?/.exec(text)?.[0] ?? '';
  const parts = SEXAGESIMAL.exec(text.slice(sign.length).replace(/\s/g, ''));
  if (!parts) return text.replace(/[°度]$/, '').trim();
  const [degrees = 0, minutes = 0, seconds = 0] = parts
    .slice(1)
    .map((part) => Number(part?.replace(',', '.') ?? 0));
  return sign + (degrees + minutes / 60 + seconds / 3600).toFixed(8);
}

/** A sign as well as a side comes out as two signs, which is no number: `−7°W` could mean either way. */
function plainSigned(typed: string, positive: RegExp, negative: RegExp): string {
  const text = tidied(typed);
  if (positive.test(text)) return `+${plainDegrees(text.replace(positive, ''))}`;
  if (negative.test(text)) return `-${plainDegrees(text.replace(negative, ''))}`;
  return plainDegrees(text);
}

/** For a declination or a longitude: `7°W`, `西偏7度` and `-7` are the same. */
export function plainEastPositive(typed: string): string {
  return plainSigned(typed, EAST, WEST);
}

/** For a latitude: `33.9 S` and `-33.9` are the same. */
export function plainNorthPositive(typed: string): string {
  return plainSigned(typed, NORTH, SOUTH);
}
