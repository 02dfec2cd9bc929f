import { roundDegrees } from '@/src/domain/bearings/angles';
import {
  angleColumn,
  areaColumn,
  countColumn,
  lengthColumn,
  reaching,
  textColumn,
  type Column,
} from '@/src/domain/export/columns';
import type { DossierRecord } from '@/src/domain/export/dossier';
import type { CheckResult } from '@/src/domain/survey/checks';
import type { Segment } from '@/src/domain/survey/results';
import { toMu } from '@/src/domain/survey/units';
import type { Job } from '../job';
import { pointColumns, type PointEntry } from './pointColumns';

export type CheckEntry = PointEntry & CheckResult;

function firstSegmentColumns({ words: { t } }: Job): Column<Segment>[] {
  const undefinedText = t('survey:results.undefined');
  return [
    lengthColumn(`${t('survey:results.distance')} 1→2`, ({ horizontalM }) => horizontalM),
    lengthColumn(`${t('survey:results.rise')} 1→2`, ({ rise }) => rise.uM),
    lengthColumn(`${t('column.ellipsoidal_rise')} 1→2`, ({ from, to }) => to.h - from.h),
    angleColumn(`${t('survey:table.slope')} 1→2`, ({ slopeDeg }) => slopeDeg ?? undefinedText),
    angleColumn(`${t('survey:results.azimuth')} 1→2`, ({ azimuthDeg }) =>
      azimuthDeg === null ? undefinedText : roundDegrees(azimuthDeg),
    ),
  ];
}

export function recordColumns(job: Job): Column<DossierRecord>[] {
  const { t } = job.words;
  return [
    textColumn(t('projects:kind.building'), ({ building }) => building.name),
    textColumn(t('column.record'), ({ record }) => record.name),
    textColumn(t('projects:building.kind'), ({ record }) => t(`survey:types.${record.type}`)),
    countColumn(t('column.points'), ({ results }) => results.points.length),
    areaColumn(t('survey:results.area'), ({ results }) => results.areaM2),
    { title: t('column.mu'), decimals: 3, cell: ({ results: { areaM2 } }) => areaM2 && toMu(areaM2) },
    lengthColumn(t('column.length'), ({ record: { type }, results }) =>
      type === 'line' || type === 'area' ? results.lengthM : null,
    ),
    ...reaching(firstSegmentColumns(job), ({ results }: DossierRecord) => results.segments[0]),
    lengthColumn(t('survey:results.range'), ({ results }) => results.heightRange?.uM ?? null),
    textColumn(t('projects:project.created'), ({ record }) => new Date(record.createdAt)),
    textColumn(t('column.warnings'), ({ results }) =>
      results.selfCrossing ? t('survey:results.crossing') : null,
    ),
  ];
}

export function stakeColumns({ words: { t } }: Job): Column<PointEntry>[] {
  return [
    lengthColumn(t('survey:guide.along'), ({ point }) => point.stake?.alongM ?? null),
    lengthColumn(t('column.right'), ({ point }) => point.stake?.rightM ?? null),
  ];
}

/** For the point that each axis runs through. */
export function axisColumns(job: Job): Column<PointEntry>[] {
  const { t, bearings } = job.words;
  const columns = pointColumns(job, {
    azimuth: {
      title: `${t('survey:results.azimuth')} (°)`,
      decimals: 4,
      cell: ({ within }) => within.record.axis?.azimuthDeg ?? null,
    },
    given: textColumn(
      t('column.given_as'),
      ({ within: { record } }) => record.axis && bearings.summary(record.axis.facing),
    ),
  });
  return Object.values(columns);
}

export function checkColumns(job: Job): Column<CheckEntry>[] {
  const { t } = job.words;
  const columns = pointColumns<CheckEntry>(job, {
    original: textColumn(t('column.check_of'), ({ original }) => original.name),
    shift: lengthColumn(t('survey:check.shift'), ({ horizontalM }) => horizontalM),
    east: lengthColumn('ΔE', ({ shift }) => shift.e),
    north: lengthColumn('ΔN', ({ shift }) => shift.n),
    up: lengthColumn('ΔU', ({ shift }) => shift.u),
  });
  return Object.values(columns);
}
