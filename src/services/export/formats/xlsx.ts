import { formatUtcOffset } from '@/src/domain/calendar/days';
import { notLoaded } from '@/src/domain/errors';
import type { Cell, Column } from '@/src/domain/export/columns';
import type { Sheet } from '@/src/domain/export/workbook';
import { utcOffsetAt } from '@/src/domain/text/dates';
import { basisOf } from '../basis';
import type { Format, Job } from '../job';
import { buildingColumns, readingColumns } from '../tables/directionColumns';
import { pointColumns, pointEntry } from '../tables/pointColumns';
import { axisColumns, checkColumns, recordColumns, stakeColumns } from '../tables/recordColumns';

function rowsOf<Item>(columns: Column<Item>[], items: readonly Item[]): Cell[][] {
  return items.map((item) => columns.map(({ cell }) => cell(item)));
}

function sheetOf<Item>(name: string, columns: Column<Item>[], items: readonly Item[]): Sheet {
  return { name, columns, rows: rowsOf(columns, items) };
}

async function pointSheet(job: Job): Promise<Sheet> {
  const { records } = job.dossier;
  const staked = records.some(({ record }) => record.axis);
  const columns = [...Object.values(pointColumns(job)), ...(staked ? stakeColumns(job) : [])];
  const rows = await job.pacer.each(records, (within) => {
    const entries = within.results.points.map((point) => pointEntry(within, point, job));
    return rowsOf(columns, entries);
  });
  return { name: job.words.t('sheets.points'), columns, rows: rows.flat() };
}

/** Axes and checks have a sheet only where the site has any. */
function stakeoutSheets(job: Job): Sheet[] {
  const { records } = job.dossier;
  const { t } = job.words;
  const axes = records.flatMap((within) =>
    within.axisOrigin ? pointEntry(within, within.axisOrigin, job) : [],
  );
  const checks = records.flatMap((within) =>
    within.checks.map((result) => ({ ...result, ...pointEntry(within, result.check, job) })),
  );
  return [
    sheetOf(t('sheets.axes'), axisColumns(job), axes),
    sheetOf(t('sheets.checks'), checkColumns(job), checks),
  ].filter(({ rows }) => rows.length > 0);
}

function basisSheet(job: Job, utcOffsetHours: number): Sheet {
  const { project } = job.dossier;
  const { t } = job.words;
  return {
    name: t('sheets.basis'),
    columns: [{ title: t('column.item') }, { title: t('column.statement') }],
    rows: [
      [t('projects:kind.project'), project.name],
      [t('projects:project.address'), project.address],
      ...basisOf(job, { heights: t('xlsx.heights') }),
      [t('xlsx.times'), formatUtcOffset(utcOffsetHours)],
      [t('compass:division.label'), t('basis.indicative')],
    ],
  };
}

export const xlsx: Format = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  switches: [],
  async write(job) {
    const { buildings, records } = job.dossier;
    const { t } = job.words;
    const utcOffsetHours = utcOffsetAt(job.madeAt);
    const readings = buildings.flatMap((part) => part.readings.map((reading) => ({ ...part, reading })));
    const sheets = [
      sheetOf(t('sheets.buildings'), buildingColumns(job), buildings),
      await pointSheet(job),
      sheetOf(t('sheets.records'), recordColumns(job), records),
      sheetOf(t('sheets.readings'), readingColumns(job), readings),
      ...stakeoutSheets(job),
      basisSheet(job, utcOffsetHours),
    ];
    const { workbookOf } = await import('@/src/domain/export/workbook').catch(notLoaded);
    await job.pacer.rest();
    return workbookOf(sheets, utcOffsetHours);
  },
};
