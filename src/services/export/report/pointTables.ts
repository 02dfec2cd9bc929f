import type { SurveyPoint } from '@/src/contract/survey';
import { formatDegrees } from '@/src/domain/bearings/angles';
import { LENGTH_DECIMALS, POSITION_DECIMALS } from '@/src/domain/export/columns';
import { markup, type Content } from '@/src/domain/export/markup';
import type { CheckResult } from '@/src/domain/survey/checks';
import { legOf } from '@/src/domain/survey/guidance';
import type { Segment } from '@/src/domain/survey/results';
import { formatMetres, NO_VALUE } from '@/src/domain/survey/units';
import { formatDay } from '@/src/domain/text/dates';
import { formatNumber } from '@/src/domain/text/numbers';
import type { Job } from '../job';
import { footnote, table, type PrintedColumn } from './parts';

function figure<Item>(title: string, cell: (item: Item) => Content): PrintedColumn<Item> {
  return { title, kind: 'number', cell };
}

function metres<Item>(title: string, read: (item: Item) => number): PrintedColumn<Item> {
  return figure(`${title} (m)`, (item) => formatNumber(read(item), LENGTH_DECIMALS));
}

function nameColumn(title: string, { words: { t } }: Job): PrintedColumn<SurveyPoint> {
  const mark = (kind: 'constructed' | 'reference' | 'float'): Content =>
    markup` <span class="mark">${t(`survey:point.${kind}`)}</span>`;
  return {
    title,
    cell: ({ name, construction, referenceOnly, fix }) => [
      markup`<b>${name}</b>`,
      construction && mark('constructed'),
      referenceOnly && mark('reference'),
      fix === 'float' && mark('float'),
    ],
  };
}

export function pointTable(points: SurveyPoint[], job: Job): Content {
  const { t, survey } = job.words;
  const columns: PrintedColumn<SurveyPoint>[] = [
    nameColumn(t('survey:table.point'), job),
    metres('E', ({ e }) => e),
    metres('N', ({ n }) => n),
    metres('U', ({ u }) => u),
    figure(`${t('survey:point.latitude')} (°)`, ({ lat }) => formatNumber(lat, POSITION_DECIMALS)),
    figure(`${t('survey:point.longitude')} (°)`, ({ lon }) => formatNumber(lon, POSITION_DECIMALS)),
    metres('h', ({ h }) => h),
    figure(t('survey:point.accuracy'), survey.accuracy),
  ];
  return table(job, columns, points);
}

export function constructionNotes(points: SurveyPoint[], { words: { t } }: Job): Content {
  const names = new Map(points.map(({ id, name }) => [id, name]));
  return points.map(({ name, construction }) => {
    if (!construction) return null;
    const [from, to] = construction.fromIds.map((id) => names.get(id));
    const [first, second] = construction.lengthsM.map((lengthM) => formatMetres(lengthM, LENGTH_DECIMALS));
    return footnote(from && to && t(`report.by_${construction.method}`, { name, from, to, first, second }));
  });
}

export function gridTable(points: SurveyPoint[], job: Job): Content {
  const { grid } = job;
  if (!grid) return null;
  const { t } = job.words;
  const columns: PrintedColumn<SurveyPoint>[] = [
    nameColumn(t('survey:table.point'), job),
    metres(t('column.northing'), ({ n }) => n),
    metres(t('column.easting'), ({ e }) => e),
    metres(t('survey:point.height'), ({ h }) => h),
  ];
  const projected = points.map((point) => ({ ...point, ...grid.project(point) }));
  return table(job, columns, projected);
}

export function stakeTable(origin: SurveyPoint, stakes: SurveyPoint[], job: Job): Content {
  const { t, survey } = job.words;
  const columns: PrintedColumn<SurveyPoint>[] = [
    nameColumn(t('survey:table.stakes'), job),
    metres(t('survey:guide.along'), ({ stake }) => stake?.alongM ?? 0),
    figure(
      t('survey:guide.offset'),
      ({ stake }) => stake && survey.offset(legOf(stake.rightM, 'right', 'left')),
    ),
    metres('Δh', ({ h }) => h - origin.h),
  ];
  return (
    stakes.length > 0 && [table(job, columns, stakes), footnote(t('report.stakes', { name: origin.name }))]
  );
}

export function segmentTable(segments: Segment[], job: Job): Content {
  const { t, survey } = job.words;
  const curved = segments.some(({ rise }) => rise.ellipsoidalM !== null);
  const columns: PrintedColumn<Segment>[] = [
    { title: t('survey:table.segment'), cell: ({ from, to }) => `${from.name} → ${to.name}` },
    metres(t('survey:results.length'), ({ horizontalM }) => horizontalM),
    metres('ΔU', ({ rise }) => rise.uM),
    ...(curved ? [metres<Segment>('Δh', ({ from, to }) => to.h - from.h)] : []),
    figure(t('survey:table.slope'), ({ slopeDeg }) => survey.slope(slopeDeg)),
    figure(t('survey:results.azimuth'), ({ azimuthDeg }) =>
      azimuthDeg === null ? NO_VALUE : formatDegrees(azimuthDeg),
    ),
  ];
  return table(job, columns, segments);
}

export function checkTable(checks: CheckResult[], job: Job): Content {
  if (checks.length === 0) return null;
  const { t } = job.words;
  const columns: PrintedColumn<CheckResult>[] = [
    { title: t('column.check_of'), cell: ({ original }) => markup`<b>${original.name}</b>` },
    { title: t('survey:point.captured'), kind: 'short', cell: ({ check }) => formatDay(check.capturedAt) },
    metres(t('survey:check.shift'), ({ horizontalM }) => horizontalM),
    metres('ΔE', ({ shift }) => shift.e),
    metres('ΔN', ({ shift }) => shift.n),
    metres('ΔU', ({ shift }) => shift.u),
  ];
  return table(job, columns, checks);
}
