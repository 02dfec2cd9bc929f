import { toAscii } from '../text/numbers';

const SEXAGESIMAL =
  /^(\d{1,3})[°度]([0-5]?\d(?:[.,]\d+)?)['′’分](?:([0-5]?\d(?:[.,]\d+)?)(?:["”秒]|′′|''))?$/;

const sides = {
  eastWest: { positive: /east|e|[东東][偏经經]?|偏[东東]/i, negative: /west|w|西[偏经經]?|偏西/i },
  northSouth: { positive: /north|n|北[纬緯]?/i, negative: /south|s|南[纬緯]?/i },
};

/** Rewrites `12.6°` or `12°36′` as a plain number. Anything else is left for the number field to refuse. */
export function plainDegrees(typed: string): string {
  const text = toAscii(typed.replace(/[º˚]/g, '°'));
  const sign = /^[+-]?/.exec(text)?.[0] ?? '';
  const parts = SEXAGESIMAL.exec(text.slice(sign.length).replace(/\s/g, ''));
  if (!parts) return text.replace(/[°度]$/, '').trim();
  const [degrees = 0, minutes = 0, seconds = 0] = parts
    .slice(1)
    .map((part) => Number(part?.replace(',', '.') ?? 0));
  return sign + (degrees + minutes / 60 + seconds / 3600).toFixed(8);
}

function plainSigned(typed: string, { positive, negative }: { positive: RegExp; negative: RegExp }): string {
  const text = toAscii(typed);
  const side = positive.exec(text) ?? negative.exec(text);
  if (!side) return plainDegrees(text);
  const isAtAnEnd = side.index === 0 || side.index + side[0].length === text.length;
  // A sign as well as a side comes out as two signs, which is no number: `−7°W` could mean either way.
  const sign = positive.test(side[0]) ? '+' : '-';
  return isAtAnEnd ? sign + plainDegrees(text.replace(side[0], '')) : text;
}

/** For a declination or a longitude: `7°W`, `西偏7度` and `-7` are the same. */
export function plainEastPositive(typed: string): string {
  return plainSigned(typed, sides.eastWest);
}

/** For a latitude: `33.9 S` and `-33.9` are the same. */
export function plainNorthPositive(typed: string): string {
  return plainSigned(typed, sides.northSouth);
}
