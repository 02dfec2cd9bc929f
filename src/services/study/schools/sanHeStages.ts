import { formatDegrees } from '@/src/domain/bearings/angles';
import type { Direction } from '@/src/domain/bearings/direction';
import { mountainAt } from '@/src/domain/bearings/mountains';
import { doubleMountainOf, doubleMountains, type DoubleMountain } from '@/src/domain/schools/doubleMountains';
import * as rules from '@/src/domain/schools/sanHe';
import type { ReportLine, ReportSection, ReportTable } from '../report';
import { formatSector, type Words } from '../words';

const waterPairAt = (degrees: number): DoubleMountain => doubleMountainOf(mountainAt(degrees, 'heaven'));

function stagesTable(frame: rules.Frame, facing: DoubleMountain, { t }: Words): ReportTable {
  const order = (pair: DoubleMountain): number => rules.stages.indexOf(rules.stageOf(pair, frame, 'yang'));
  return {
    columns: [t('sanHe.plates.heaven'), t('sanHe.stages.ridge'), t('sanHe.stages.water')],
    rows: [...doubleMountains]
      .sort((a, b) => order(a) - order(b))
      .map((pair) => {
        const stage = rules.stageOf(pair, frame, 'yang');
        const role = rules.waterRoles[stage];
        return {
          cells: [
            `${pair.name}\n${formatSector(pair.branch * 30, 30)}`,
            t(`stage.${rules.stageOf(pair, frame, 'yin')}`),
            t(`stage.${stage}`) + (role ? `\n${t(`sanHe.stages.${role}`)}` : ''),
          ],
          verdict: role && 'favourable',
          marked: pair === facing,
        };
      }),
  };
}

export function stagesSection(
  direction: Direction,
  waterExitDeg: number | null,
  words: Words,
): ReportSection {
  const { t } = words;
  const facing = waterPairAt(direction.facingDeg);
  const exit = waterExitDeg === null ? null : waterPairAt(waterExitDeg);
  const frame = exit ? rules.frameOfExit(exit) : rules.frameOfFacing(facing);
  const by = exit ? 'exit' : 'facing';
  const staged = (label: string, pair: DoubleMountain): ReportLine => ({
    label,
    value: `${words.pair(pair)} · ${t(`stage.${rules.stageOf(pair, frame, 'yang')}`)}`,
    term: 'doubleMountain',
  });
  const [yang, yin] = (['yang', 'yin'] as const).map(
    (count) => doubleMountains.find((pair) => rules.stageOf(pair, frame, count) === 'changSheng')?.name,
  );

  return {
    title: t('sanHe.stages.title'),
    icon: 'water',
    lines: [
      { label: t(`sanHe.stages.frame_by.${by}`), value: t(`frame.${frame}`), term: 'frame' },
      staged(t('facing'), facing),
      ...(exit ? [staged(t('sanHe.exit'), exit)] : []),
    ],
    table: stagesTable(frame, facing, words),
    note: t(`sanHe.stages.note.${by}`),
    steps: [
      t(`sanHe.stages.step.${by}`, {
        degrees: formatDegrees(waterExitDeg ?? direction.facingDeg),
        pair: words.pair(exit ?? facing),
        frame: t(`frame.${frame}`),
      }),
      t('sanHe.stages.step.counts', { yang, yin }),
    ],
    terms: ['stages'],
  };
}
