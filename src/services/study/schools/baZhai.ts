import type { PayloadOf, Person } from '@/src/contract/study';
import { directionOf } from '@/src/domain/bearings/direction';
import type { Mountain } from '@/src/domain/bearings/mountains';
import { trigrams, type Trigram } from '@/src/domain/bearings/trigrams';
import type { Calendar } from '@/src/domain/calendar/calendar';
import { groupOf, lifeGuaOf, lifeNumberOf } from '@/src/domain/schools/baZhai';
import { changeBetween, favouredStars, starBetween } from '@/src/domain/schools/changingLines';
import { verdictOf } from '@/src/domain/schools/verdict';
import type { ReportSection } from '../report';
import { formatMoment, type Words } from '../words';
import type { School, SchoolInputs } from './school';

function personFrom({ born, sex }: SchoolInputs, calendar?: Calendar): Person | null {
  if (!born || !sex || !calendar) return null;
  const [first, solarYear] = calendar.solarYearsOf(born);
  return first === solarYear ? { born, solarYear, sex } : null;
}

/** The eight directions of a house's or a person's trigram. */
function directionsOf(gua: Trigram, words: Words): Pick<ReportSection, 'figure' | 'table' | 'steps'> {
  const { t } = words;
  const stars = trigrams.map((trigram) => {
    const star = starBetween('mansions', gua, trigram);
    const verdict = verdictOf(favouredStars.includes(star));
    return {
      trigram,
      star,
      verdict,
      direction: t(`direction.${trigram.direction}`),
      name: t(`mansion.${star}`),
    };
  });
  return {
    figure: { kind: 'sectors', centre: gua, centreName: words.trigram(gua), sectors: stars },
    table: {
      columns: [t('baZhai.direction'), t('star_column'), t('teaching')],
      rows: stars.map(({ trigram, direction, name, star, verdict }) => ({
        cells: [
          `${direction}\n${words.trigram(trigram)}`,
          `${name}\n${t(`dipper.${star}`)}`,
          t(`verdict.${verdict}`),
        ],
        verdict,
      })),
    },
    steps: stars.map(({ trigram, name }) =>
      t('change.step', {
        from: words.trigram(gua),
        to: words.trigram(trigram),
        change: t(`change.${changeBetween(gua, trigram)}`),
        star: name,
      }),
    ),
  };
}

function houseSection(sitting: Mountain, words: Words): ReportSection {
  const { t } = words;
  const directions = directionsOf(sitting.trigram, words);
  const gua = words.trigram(sitting.trigram);
  return {
    ...directions,
    title: t('baZhai.house'),
    icon: 'home',
    lines: [
      { label: t('terms.houseGua.name'), value: `${gua} ${sitting.trigram.palace}`, term: 'houseGua' },
      {
        label: t('baZhai.group'),
        value: t(`baZhai.house_group.${groupOf(sitting.trigram)}`),
        term: 'groups',
      },
    ],
    note: t('baZhai.note'),
    steps: [t('baZhai.step.house', { sitting: words.mountain(sitting), gua }), ...directions.steps],
    terms: ['mansions', 'dipper', 'trigrams'],
  };
}

function personSection(person: Person, house: Trigram, words: Words): ReportSection {
  const { t } = words;
  const life = lifeGuaOf(person);
  const directions = directionsOf(life, words);
  const suits = groupOf(life) === groupOf(house);
  const values = { year: person.solarYear, number: lifeNumberOf(person), gua: words.trigram(life) };
  return {
    ...directions,
    title: t('baZhai.person'),
    icon: 'person',
    lines: [
      { label: t('terms.lifeGua.name'), value: `${values.gua} ${life.palace}`, term: 'lifeGua' },
      { label: t('baZhai.group'), value: t(`baZhai.life_group.${groupOf(life)}`), term: 'groups' },
      {
        label: t('baZhai.match'),
        value: t(suits ? 'baZhai.suits' : 'baZhai.differs'),
        reason: t('baZhai.match_reason', { star: t(`mansion.${starBetween('mansions', life, house)}`) }),
        verdict: verdictOf(suits),
        term: 'groups',
      },
    ],
    steps: [
      t('baZhai.step.year', { ...values, moment: formatMoment(person.born) }),
      t(`baZhai.step.${person.sex}`, values),
      t(values.number === life.palace ? 'baZhai.step.gua' : 'baZhai.step.five', values),
      ...directions.steps,
    ],
    terms: ['mansions', 'solarTerms'],
  };
}

export const baZhai: School<PayloadOf<'baZhai'>> = {
  icon: 'home',
  needsCalendar: ({ born }) => !!born,
  payloadOf: (facing, inputs, calendar) => ({
    school: 'baZhai',
    ...facing,
    person: personFrom(inputs, calendar),
  }),
  inputsOf: ({ person }) => ({ born: person?.born, sex: person?.sex }),
  resultOf: ({ facing }, { t, trigram }) =>
    t('baZhai.result', { gua: trigram(directionOf(facing.degrees).sitting.trigram) }),
  inputLines: ({ person }, { t }) =>
    person
      ? [{ label: t('baZhai.born'), value: `${formatMoment(person.born)} · ${t(`baZhai.${person.sex}`)}` }]
      : [],
  sections({ facing, person }, words) {
    const { sitting } = directionOf(facing.degrees);
    return [houseSection(sitting, words), ...(person ? [personSection(person, sitting.trigram, words)] : [])];
  },
};
