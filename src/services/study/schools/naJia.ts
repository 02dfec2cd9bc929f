import type { PayloadOf } from '@/src/contract/study';
import { directionOf, type Direction } from '@/src/domain/bearings/direction';
import type { Mountain } from '@/src/domain/bearings/mountains';
import { trigrams } from '@/src/domain/bearings/trigrams';
import { changeBetween, dipperStars, favouredStars, starBetween } from '@/src/domain/schools/changingLines';
import { honoursOf, mountainsReceivedBy, naJiaOf } from '@/src/domain/schools/naJia';
import { verdictOf } from '@/src/domain/schools/verdict';
import type { ReportSection } from '../report';
import { axisOf, namesOf, type Words } from '../words';
import type { School } from './school';

const ends = ['sitting', 'facing'] as const;

function heavenlySection(direction: Direction, { t, mountain, list }: Words): ReportSection {
  const starOf = ({ pinyin }: Mountain): string => t(`heavenly.${pinyin}`);
  return {
    title: t('naJia.heavenly.title'),
    icon: 'sparkles',
    lines: ends.map((end) => {
      const honours = honoursOf(direction[end]).map((honour) => t(`honour.${honour}`));
      return {
        label: t(`naJia.${end}`, { mountain: mountain(direction[end]) }),
        value: starOf(direction[end]),
        reason: honours.length > 0 ? list(honours) : undefined,
        term: 'heavenlyStars',
      };
    }),
    note: t('naJia.heavenly.note'),
    steps: ends.map((end) =>
      t('naJia.heavenly.step', {
        end: t(end),
        mountain: mountain(direction[end]),
        star: starOf(direction[end]),
      }),
    ),
    terms: ['honours'],
  };
}

function receivingSection(direction: Direction, { t, mountain, trigram }: Words): ReportSection {
  return {
    title: t('terms.naJia.name'),
    icon: 'reorder-three',
    lines: ends.map((end) => ({
      label: t(`naJia.${end}`, { mountain: mountain(direction[end]) }),
      value: `${trigram(naJiaOf(direction[end]))} · ${t(`naJia.pure.${direction[end].sanHe}`)}`,
      term: 'naJia',
    })),
    steps: ends.map((end) =>
      t('naJia.step', {
        mountain: mountain(direction[end]),
        trigram: trigram(naJiaOf(direction[end])),
        received: namesOf(mountainsReceivedBy(naJiaOf(direction[end]))),
      }),
    ),
    terms: ['purity', 'trigrams'],
  };
}

function starsSection(scheme: 'water' | 'hills', from: Mountain, words: Words): ReportSection {
  const { t } = words;
  const own = naJiaOf(from);
  const stars = trigrams
    .map((trigram) => ({ trigram, star: starBetween(scheme, own, trigram) }))
    .sort((a, b) => dipperStars.indexOf(a.star) - dipperStars.indexOf(b.star));
  return {
    title: t(`naJia.${scheme}.title`),
    icon: scheme === 'water' ? 'water' : 'triangle',
    lines: [],
    table: {
      columns: [t('star_column'), t(`naJia.${scheme}.at`), t('teaching')],
      rows: stars.map(({ trigram, star }) => {
        const verdict = verdictOf(favouredStars.includes(star));
        const where = `${namesOf(mountainsReceivedBy(trigram))}\n${words.trigram(trigram)}`;
        return { cells: [t(`dipper.${star}`), where, t(`verdict.${verdict}`)], verdict };
      }),
    },
    note: t(`naJia.${scheme}.note`),
    steps: [
      t(`naJia.${scheme}.step`, { mountain: words.mountain(from), trigram: words.trigram(own) }),
      ...stars.map(({ trigram, star }) =>
        t('change.step', {
          from: words.trigram(own),
          to: words.trigram(trigram),
          change: t(`change.${changeBetween(own, trigram)}`),
          star: t(`dipper.${star}`),
        }),
      ),
    ],
    terms: ['fuXing', 'dipper', 'naJia'],
  };
}

export const naJia: School<PayloadOf<'naJia'>> = {
  icon: 'sparkles',
  paid: 'naJia',
  payloadOf: (facing) => ({ school: 'naJia', ...facing }),
  resultOf: ({ facing }) => axisOf(facing.degrees),
  sections({ facing }, words) {
    const direction = directionOf(facing.degrees);
    return [
      heavenlySection(direction, words),
      receivingSection(direction, words),
      starsSection('water', direction.facing, words),
      starsSection('hills', direction.sitting, words),
    ];
  },
};
