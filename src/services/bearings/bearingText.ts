import type { TFunction } from 'i18next';
import type { Bearing } from '@/src/contract/common';
import { formatAngle, formatDegrees } from '@/src/domain/bearings/angles';
import { directionOf, wordingOf, type Leaning, type VoidLine } from '@/src/domain/bearings/direction';
import type { Division } from '@/src/domain/bearings/divisions';
import type { Mountain } from '@/src/domain/bearings/mountains';
import type { Trigram } from '@/src/domain/bearings/trigrams';

/** The app's one formatter of directions. */
export interface BearingText {
  /** 12.6° magnetic */
  bearing(bearing: Pick<Bearing, 'degrees' | 'north'>): string;
  /** 12.6° magnetic · 丁山癸向 兼午子 */
  summary(bearing: Pick<Bearing, 'degrees' | 'north'>): string;
  /** 癸 Gui in English, 癸 in Chinese. */
  mountain(mountain: Mountain): string;
  trigram(trigram: Trigram): string;
  /** Leaning toward Zi · slight, 2.4° */
  leaning(leaning: Leaning | null): string;
  voidLine(line: VoidLine): string;
  /** 旺相 Wang Xiang · favoured */
  divisionClass(division: Division): string;
}

/** Outside React, pass `translator.getFixedT(null, 'bearings')`. */
export function bearingText(t: TFunction<'bearings'>): BearingText {
  const bearing: BearingText['bearing'] = ({ degrees, north }) =>
    t(`bearing.${north}`, { degrees: formatDegrees(degrees) });

  return {
    bearing,
    summary: (value) => `${bearing(value)} · ${wordingOf(directionOf(value.degrees))}`,
    mountain: ({ name, pinyin }) => t('mountain', { name, pinyin }),
    trigram: ({ pinyin }) => t(`trigram.${pinyin}`),
    leaning(leaning) {
      if (!leaning) return t('leaning.none');
      const { name, pinyin } = leaning.toward;
      return t(`leaning.${leaning.grade}`, { name, pinyin, offset: formatAngle(leaning.offsetDeg) });
    },
    voidLine: ({ kind, degrees }) => t(`void_line.${kind}`, { degrees: formatDegrees(degrees) }),
    divisionClass: ({ sanHe }) => t(`division_class.${sanHe}`),
  };
}
