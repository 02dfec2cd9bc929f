import type { SurveyPoint } from '@/src/contract/survey';
import {
  countColumn,
  lengthColumn,
  positionColumn,
  textColumn,
  type Column,
} from '@/src/domain/export/columns';
import { heightAboveSea, type DossierRecord } from '@/src/domain/export/dossier';
import type { Planar } from '@/src/domain/geodesy/plane';
import type { Job } from '../job';

export interface PointEntry {
  within: DossierRecord;
  point: SurveyPoint;
  onGrid: Planar | undefined;
}

/** By the names that GIS programs show, which are the same in every language. */
type PointColumns<Entry = PointEntry> = Record<string, Column<Entry>>;

export function pointEntry(within: DossierRecord, point: SurveyPoint, { grid }: Job): PointEntry {
  return { within, point, onGrid: grid?.project(point) };
}

function gridColumns({ grid, words: { t } }: Job): PointColumns {
  if (!grid) return {};
  return {
    northing_m: lengthColumn(t('column.northing'), ({ onGrid }) => onGrid?.n ?? null),
    easting_m: lengthColumn(t('column.easting'), ({ onGrid }) => onGrid?.e ?? null),
  };
}

function positionColumns(job: Job): PointColumns {
  const { t } = job.words;
  return {
    lat_deg: positionColumn(t('survey:point.latitude'), ({ point }) => point.lat),
    lon_deg: positionColumn(t('survey:point.longitude'), ({ point }) => point.lon),
    h_ellipsoid_m: lengthColumn(t('survey:point.height'), ({ point }) => point.h),
    h_sea_level_m: lengthColumn(t('column.above_sea'), ({ point }) => heightAboveSea(point)),
    e_m: lengthColumn('E', ({ point }) => point.e),
    n_m: lengthColumn('N', ({ point }) => point.n),
    u_m: lengthColumn('U', ({ point }) => point.u),
    ...gridColumns(job),
  };
}

/** No receiver stood on a constructed point, so it has none of a receiver's figures. */
function ifMeasured(read: (point: SurveyPoint) => string | number | null): Column<PointEntry>['cell'] {
  return ({ point }) => (point.construction ? null : read(point));
}

function qualityColumns({ words: { t } }: Job): PointColumns {
  const fixes = { fixed: t('survey:point.fixed'), float: t('survey:point.float') };
  const sources = {
    gst: t('accuracy.gst'),
    spread: t('accuracy.spread'),
    estimated: t('accuracy.estimated'),
  };
  return {
    fix: textColumn(
      t('column.fix'),
      ifMeasured(({ fix }) => fixes[fix]),
    ),
    accuracy_m: lengthColumn(t('column.accuracy'), ({ point }) => point.hAccM),
    accuracy_from: textColumn(
      t('column.accuracy_from'),
      ({ point }) => sources[point.construction ? 'estimated' : point.accuracySource],
    ),
    spread_m: lengthColumn(
      t('survey:point.spread'),
      ifMeasured(({ spreadM }) => spreadM),
    ),
    samples: countColumn(
      t('column.samples'),
      ifMeasured(({ sampleCount }) => sampleCount),
    ),
    satellites: countColumn(t('survey:point.satellites'), ({ point }) => point.satellites),
    hdop: { title: 'HDOP', decimals: 2, cell: ({ point }) => point.hdop },
    correction_age_s: {
      title: `${t('survey:point.age')} (s)`,
      decimals: 1,
      cell: ({ point }) => point.correctionAgeS,
    },
    pole_m: lengthColumn(
      t('survey:point.pole'),
      ifMeasured(({ poleHeightM }) => poleHeightM),
    ),
    geoid_m: lengthColumn(t('survey:point.geoid'), ({ point }) => point.geoidSeparationM),
    mountpoint: textColumn(t('column.mountpoint'), ({ point }) => point.corrections?.mountpoint ?? null),
    frame: textColumn(t('column.frame'), ({ point }) => point.corrections?.frame ?? null),
    captured: textColumn(t('survey:point.captured'), ({ point }) => new Date(point.capturedAt)),
  };
}

/** All that is known of a point, for the workbook and for KML. `own` columns follow those that name it. */
export function pointColumns<Entry extends PointEntry>(
  job: Job,
  own: PointColumns<Entry> = {},
): PointColumns<Entry> {
  const { t } = job.words;
  const [constructed, measured, yes] = [t('survey:point.constructed'), t('measured'), t('yes')];
  return {
    building: textColumn(t('projects:kind.building'), ({ within }) => within.building.name),
    record: textColumn(t('column.record'), ({ within }) => within.record.name),
    point: textColumn(t('survey:table.point'), ({ point }) => point.name),
    ...own,
    method: textColumn(t('column.method'), ({ point }) => (point.construction ? constructed : measured)),
    ...positionColumns(job),
    ...qualityColumns(job),
    reference_only: textColumn(t('survey:point.reference_only'), ({ point }) =>
      point.referenceOnly ? yes : null,
    ),
  };
}
