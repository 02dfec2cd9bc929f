import type { Bearing } from '@/src/contract/common';
import type { Row } from '@/src/contract/rows';
import { roundDegrees } from '@/src/domain/bearings/angles';
import { divisionWordingOf, wordingOf } from '@/src/domain/bearings/direction';
import {
  angleColumn,
  areaColumn,
  countColumn,
  fineAngleColumn,
  reaching,
  textColumn,
  type Column,
} from '@/src/domain/export/columns';
import { largestArea, pointCount, type DossierBuilding } from '@/src/domain/export/dossier';
import { bothNorths, facingOf, type BothNorths, type BuildingFacing } from '../facing';
import type { Job } from '../job';

export interface ReadingEntry {
  building: Row<'building'>;
  reading: Row<'reading'>;
}

const degreesOf = (bearing: Bearing | null): number | null => bearing && roundDegrees(bearing.degrees);

function facingColumns({ words: { t, bearings } }: Job): Column<BothNorths>[] {
  return [
    angleColumn(t('compass:facing'), ({ direction }) => direction.facingDeg),
    angleColumn(t('compass:sitting'), ({ direction }) => direction.sittingDeg),
    textColumn(t('bearings:north.label'), ({ saved }) => t(`bearings:north.${saved.north}`)),
    textColumn(t('column.mountains'), ({ direction }) => wordingOf(direction)),
    textColumn(t('column.leaning'), ({ direction }) => bearings.leaning(direction.leaning)),
    countColumn(t('column.division_number'), ({ direction }) => direction.division.index),
    textColumn(t('compass:division.label'), ({ direction }) => divisionWordingOf(direction)),
    angleColumn(t('survey:facing.true'), ({ fromTrue }) => degreesOf(fromTrue)),
    angleColumn(t('survey:facing.magnetic'), ({ fromMagnetic }) => degreesOf(fromMagnetic)),
    fineAngleColumn(t('bearings:declination.label'), ({ declinationDeg }) => declinationDeg),
  ];
}

export function buildingColumns(job: Job): Column<DossierBuilding>[] {
  const { t } = job.words;
  const facing: Column<BuildingFacing>[] = [
    ...facingColumns(job),
    textColumn(t('column.facing_from'), ({ source }) => t(`facing_from.${source}`)),
    fineAngleColumn(t('column.uncertainty'), ({ uncertaintyDeg }) => uncertaintyDeg),
  ];
  return [
    textColumn(t('projects:kind.building'), ({ building }) => building.name),
    textColumn(t('projects:building.kind'), ({ building }) => t(`projects:building.${building.kind}`)),
    ...reaching(facing, (part: DossierBuilding) => facingOf(part, job.dossier)),
    areaColumn(t('column.largest_area'), largestArea),
    countColumn(t('sheets.records'), ({ records }) => records.length),
    countColumn(t('column.points'), pointCount),
    countColumn(t('sheets.readings'), ({ readings }) => readings.length),
    textColumn(t('column.dated'), ({ building }) => building.completedOn),
    textColumn(t('projects:building.notes'), ({ building }) => building.notes),
  ];
}

export function readingColumns(job: Job): Column<ReadingEntry>[] {
  const { t } = job.words;
  return [
    textColumn(t('projects:kind.building'), ({ building }) => building.name),
    textColumn(t('compass:reading.taken'), ({ reading }) => new Date(reading.takenAt)),
    textColumn(t('compass:reading.note'), ({ reading }) => reading.note),
    ...reaching(facingColumns(job), ({ reading }: ReadingEntry) => bothNorths(reading.facing, job.dossier)),
    textColumn(t('compass:source.label'), ({ reading }) => t(`compass:source.${reading.source}`)),
    textColumn(t('compass:stance.label'), ({ reading }) =>
      t(`compass:stance.${reading.facing.stance}.short`),
    ),
    angleColumn(t('compass:heading'), ({ reading }) => roundDegrees(reading.facing.headingDeg)),
    angleColumn(t('compass:reading.spread'), ({ reading }) => reading.spreadDeg),
    textColumn(t('column.warnings'), ({ reading }) =>
      reading.warnings.map((warning) => t(`compass:warning.${warning}.short`)).join(' · '),
    ),
  ];
}
