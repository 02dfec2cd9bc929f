import { around } from '../bearings/angles';
import type { Trigram } from '../bearings/trigrams';

/** In the order of the 輔星 water method. */
// prettier-ignore
export const dipperStars = ['fuBi', 'wuQu', 'poJun', 'lianZhen', 'tanLang', 'juMen', 'luCun', 'wenQu'] as const;
export type DipperStar = (typeof dipperStars)[number];
export const favouredStars: readonly DipperStar[] = ['tanLang', 'juMen', 'wuQu', 'fuBi'];

/** Which lines of two trigrams differ, as a binary number whose lowest digit is the bottom line. */
const changes = ['none', 'bottom', 'middle', 'lower', 'top', 'outer', 'upper', 'all'] as const;
export type LineChange = (typeof changes)[number];

/** Three 翻卦 schemes share the stars' names, but give them to different changes. */
const schemes = {
  water: ['fuBi', 'lianZhen', 'wuQu', 'poJun', 'wenQu', 'tanLang', 'luCun', 'juMen'],
  hills: ['fuBi', 'lianZhen', 'poJun', 'wuQu', 'tanLang', 'wenQu', 'juMen', 'luCun'],
  mansions: ['fuBi', 'luCun', 'poJun', 'juMen', 'tanLang', 'wenQu', 'lianZhen', 'wuQu'],
} satisfies Record<string, DipperStar[]>;
export type Scheme = keyof typeof schemes;

export function changeBetween(one: Trigram, other: Trigram): LineChange {
  const differing = one.lines.map((line, at) => (line === other.lines[at] ? 0 : 2 ** at));
  return around(
    changes,
    differing.reduce((sum, digit) => sum + digit),
  );
}

export function starBetween(scheme: Scheme, one: Trigram, other: Trigram): DipperStar {
  return around<DipperStar>(schemes[scheme], changes.indexOf(changeBetween(one, other)));
}
