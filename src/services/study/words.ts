import type { TFunction } from 'i18next';
import type { Moment } from '@/src/contract/study';
import { around, formatDegrees } from '@/src/domain/bearings/angles';
import { directionOf, wordingOf } from '@/src/domain/bearings/direction';
import type { Mountain } from '@/src/domain/bearings/mountains';
import { clockAt, formatUtcOffset } from '@/src/domain/calendar/days';
import type { Pillar } from '@/src/domain/calendar/pillars';
import { branchMountain, type DoubleMountain } from '@/src/domain/schools/doubleMountains';
import { bearingText, type BearingText } from '../bearings/bearingText';

const STEM_PINYIN = ['Jia', 'Yi', 'Bing', 'Ding', 'Wu', 'Ji', 'Geng', 'Xin', 'Ren', 'Gui'];

export interface Words extends BearingText {
  t: TFunction<'study'>;
  /** The items in a row, or "None". */
  list(items: readonly string[]): string;
  /** 丙午 Bing-Wu in English, 丙午 in Chinese. */
  pillar(pillar: Pillar): string;
  pair(pair: DoubleMountain): string;
}

export function studyWords(t: TFunction<'study'>, bearings: TFunction<'bearings'>): Words {
  const spelt = (name: string, syllables: string[]): string =>
    bearings('mountain', { name, pinyin: syllables.join('-') });
  return {
    ...bearingText(bearings),
    t,
    list: (items) => items.join(t('separator')) || t('none'),
    pillar: ({ name, index, branch }) =>
      spelt(name, [around(STEM_PINYIN, index), branchMountain(branch).pinyin]),
    pair: ({ name, mountains }) =>
      spelt(
        name,
        mountains.map(({ pinyin }) => pinyin),
      ),
  };
}

/** 亥壬子 */
export const namesOf = (mountains: readonly Mountain[]): string => mountains.map(({ name }) => name).join('');

/** 子山午向, without the lean. */
export const axisOf = (degrees: number): string => wordingOf({ ...directionOf(degrees), leaning: null });

export function formatSector(centreDeg: number, widthDeg: number): string {
  return `${formatDegrees(centreDeg - widthDeg / 2)}–${formatDegrees(centreDeg + widthDeg / 2)}`;
}

export function formatMoment({ day, time, utcOffsetHours }: Moment): string {
  return time ? `${day} ${time} ${formatUtcOffset(utcOffsetHours)}` : day;
}

export function formatInstant(instant: number, utcOffsetHours: number): string {
  return formatMoment({ ...clockAt(instant, utcOffsetHours), utcOffsetHours });
}
