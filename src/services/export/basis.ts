import type { Position } from '@/src/contract/common';
import { formatPlace } from '@/src/domain/compass/places';
import { POSITION_DECIMALS } from '@/src/domain/export/columns';
import { framesOf } from '@/src/domain/export/dossier';
import type { Grid } from '@/src/domain/export/grid';
import { formatMeridian } from '@/src/domain/export/zones';
import { formatMetres } from '@/src/domain/survey/units';
import { formatNumber } from '@/src/domain/text/numbers';
import type { Job } from './job';
import { dotted, type ExportWords } from './words';

type Statement = [label: string, text: string];

/** A format words its own kind of height, and its north if that is not simply true north. */
interface OwnWords {
  heights: string;
  north?: string;
}

function originText({ dossier: { origin, project, points }, words: { t } }: Job): string {
  if (!origin) return t('basis.no_origin');
  if (!project.origin && points.length === 0) return t('basis.rough_origin', { place: formatPlace(origin) });
  return t('basis.origin', {
    place: formatPlace(origin, POSITION_DECIMALS),
    height: formatMetres(origin.h, 3),
  });
}

function frameText({ dossier, words: { t } }: Job): string {
  const frames = framesOf(dossier.points);
  if (frames.length > 1) {
    const counted = frames.map(
      ({ label, count }) => `${label || t('basis.unnamed')} (${t('survey:record.points', { count })})`,
    );
    return t('basis.mixed_frames', { frames: counted.join(' · ') });
  }
  return frames[0]?.label ? t('basis.one_frame', { frame: frames[0].label }) : t('basis.unnamed_frame');
}

function gridStatements(grid: Grid, origin: Position, { t }: ExportWords): Statement[] {
  const hemisphere = grid.southern ? 'S' : 'N';
  const parameters = dotted(
    t(`grid.${grid.system}`),
    grid.number !== null &&
      t('grid.zone', { zone: `${grid.number}${grid.system === 'utm' ? hemisphere : ''}` }),
    t('grid.meridian_at', { meridian: formatMeridian(grid.meridianDeg) }),
    t('grid.false_easting'),
    grid.southern && t('grid.false_northing'),
    grid.epsg !== null && t('grid.epsg', { code: grid.epsg }),
  );
  const { e, n } = grid.project(origin);
  return [
    [t('grid.title'), t('grid.statement', { parameters })],
    [t('grid.origin'), t('grid.origin_at', { northing: formatMetres(n, 3), easting: formatMetres(e, 3) })],
    [t('grid.convergence'), t('grid.convergence_is', { degrees: formatNumber(grid.convergenceDeg, 4) })],
    [t('grid.scale'), t('grid.scale_is', { factor: formatNumber(grid.scaleFactor, 6) })],
  ];
}

/** What every export states of its figures. */
export function basisOf(job: Job, own: OwnWords): Statement[] {
  const { dossier, grid, words } = job;
  const { t } = words;
  const statements: Statement[] = [
    [t('projects:origin.title'), originText(job)],
    [t('column.frame'), t('basis.unshifted', { frame: frameText(job) })],
    [t('basis.heights'), own.heights],
    [t('bearings:north.label'), own.north ?? t('basis.true_north')],
  ];
  if (grid && dossier.origin) statements.push(...gridStatements(grid, dossier.origin, words));
  if (dossier.points.some(({ construction }) => construction)) {
    statements.push([t('survey:point.constructed'), t('basis.constructed')]);
  }
  return statements;
}

export function basisLines(job: Job, own: OwnWords): string[] {
  return basisOf(job, own).map(([label, text]) => job.words.t('stated', { label, text }));
}
