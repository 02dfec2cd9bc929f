import type { PayloadOf } from '@/src/contract/study';
import { formatDegrees, wrapDegrees } from '@/src/domain/bearings/angles';
import { inNorth } from '@/src/domain/bearings/bearing';
import { directionOf, divisionWordingOf, type Direction } from '@/src/domain/bearings/direction';
import { divisionsOf } from '@/src/domain/bearings/divisions';
import { mountainAt, mountains, plateOffsets } from '@/src/domain/bearings/mountains';
import * as rules from '@/src/domain/schools/sanHe';
import { verdictOf } from '@/src/domain/schools/verdict';
import type { ReportSection } from '../report';
import { axisOf, formatSector, namesOf, type Words } from '../words';
import { stagesSection } from './sanHeStages';
import type { School } from './school';

const plates = ['earth', 'human', 'heaven'] as const;

function platesSection({ facingDeg, sittingDeg }: Direction, { t, mountain }: Words): ReportSection {
  return {
    title: t('sanHe.plates.title'),
    icon: 'disc',
    lines: [],
    table: {
      columns: [t('sanHe.plates.plate'), t('sitting'), t('facing')],
      rows: plates.map((plate) => ({
        cells: [
          `${t(`sanHe.plates.${plate}`)}\n${t(`sanHe.plates.use.${plate}`)}`,
          mountain(mountainAt(sittingDeg, plate)),
          mountain(mountainAt(facingDeg, plate)),
        ],
      })),
    },
    note: t('sanHe.plates.note'),
    steps: plates.map((plate) => {
      const read = mountainAt(facingDeg, plate);
      return t(`sanHe.plates.step.${plate}`, {
        degrees: formatDegrees(facingDeg),
        mountain: mountain(read),
        sector: formatSector(read.centreDeg + plateOffsets[plate], 15),
      });
    }),
    terms: ['plates', 'mountains', 'sitting'],
  };
}

function divisionsSection(direction: Direction, words: Words): ReportSection {
  const { t } = words;
  const { facing, division, leaning, voidLine } = direction;
  return {
    title: t('sanHe.divisions.title'),
    icon: 'pie-chart',
    lines: [
      { label: t('terms.division.name'), value: divisionWordingOf(direction), term: 'division' },
      {
        label: t('terms.leaning.name'),
        value: words.leaning(leaning),
        reason: voidLine ? words.voidLine(voidLine) : undefined,
        term: 'leaning',
      },
    ],
    table: {
      columns: [t('sanHe.divisions.of', { mountain: words.mountain(facing) }), t('teaching')],
      rows: divisionsOf(facing).map((each) => ({
        cells: [`${each.name}\n${formatSector(each.centreDeg, 3)}`, words.divisionClass(each)],
        verdict: verdictOf(each.sanHe === 'wangXiang'),
        marked: each === division,
      })),
    },
    steps: [
      t('sanHe.divisions.step_place', {
        degrees: formatDegrees(direction.facingDeg),
        mountain: words.mountain(facing),
        place: division.slot + 1,
        index: division.index,
      }),
      t('sanHe.divisions.step_class', { name: division.name, verdict: words.divisionClass(division) }),
    ],
    terms: ['voidLine'],
  };
}

function avoidedSection(
  { facing, sitting }: Direction,
  { t, list, mountain, trigram }: Words,
): ReportSection {
  const killing = mountain(rules.killingOf(sitting));
  const springs = rules.yellowSpringsOf(facing).map(mountain);
  return {
    title: t('sanHe.avoided.title'),
    icon: 'warning',
    lines: [
      { label: t('terms.baSha.name'), value: killing, verdict: 'unfavourable', term: 'baSha' },
      { label: t('terms.huangQuan.name'), value: list(springs), term: 'huangQuan' },
    ],
    note: t('sanHe.avoided.note'),
    steps: [
      t('sanHe.avoided.step_killing', {
        sitting: mountain(sitting),
        trigram: trigram(sitting.trigram),
        killing,
      }),
      t(`sanHe.avoided.${springs.length > 0 ? 'step_springs' : 'step_no_springs'}`, {
        facing: mountain(facing),
        springs: list(springs),
      }),
    ],
    terms: [],
  };
}

function hillsSection({ sittingDeg }: Direction, { t, mountain }: Words): ReportSection {
  const sitting = mountainAt(sittingDeg, 'human');
  const values = { sitting: mountain(sitting), element: t(`element.${rules.hillElementOf(sitting)}`) };
  return {
    title: t('sanHe.hills.title'),
    icon: 'triangle',
    lines: [
      { label: t('sanHe.hills.sitting'), value: `${values.sitting} · ${values.element}`, term: 'boSha' },
    ],
    table: {
      columns: [t('sanHe.hills.relation'), t('sanHe.hills.peaks'), t('teaching')],
      rows: rules.hillRelations.map((relation) => {
        const peaks = mountains.filter((peak) => rules.hillRelationOf(sitting, peak) === relation);
        const verdict = verdictOf(rules.favouredHills.includes(relation));
        return { cells: [t(`hill.${relation}`), namesOf(peaks), t(`verdict.${verdict}`)], verdict };
      }),
    },
    steps: [
      t('sanHe.hills.step_sitting', { ...values, degrees: formatDegrees(sittingDeg) }),
      t('sanHe.hills.step_relations'),
    ],
    terms: ['elements'],
  };
}

export const sanHe: School<PayloadOf<'sanHe'>> = {
  icon: 'water',
  payloadOf(charted, { waterExit }) {
    const exit = waterExit && inNorth(waterExit, charted.facing.north, charted.facing.declinationDeg);
    return { school: 'sanHe', ...charted, waterExitDeg: exit ? wrapDegrees(exit.degrees) : null };
  },
  inputsOf: ({ facing, waterExitDeg: degrees }) => ({
    waterExit: degrees === null ? null : { ...facing, degrees },
  }),
  resultOf: ({ facing: { degrees } }, { t }) =>
    t('sanHe.result', {
      axis: axisOf(degrees),
      human: mountainAt(degrees, 'human').name,
      heaven: mountainAt(degrees, 'heaven').name,
    }),
  inputLines: ({ facing: { north }, waterExitDeg: degrees }, { t, bearing }) =>
    degrees === null ? [] : [{ label: t('sanHe.exit'), value: bearing({ degrees, north }) }],
  sections({ facing, waterExitDeg }, words) {
    const direction = directionOf(facing.degrees);
    return [
      platesSection(direction, words),
      divisionsSection(direction, words),
      stagesSection(direction, waterExitDeg, words),
      avoidedSection(direction, words),
      hillsSection(direction, words),
    ];
  },
};
