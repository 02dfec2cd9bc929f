import type { StudyRecord } from '@/src/contract/study';
import { markup, type Content, type Markup } from '@/src/domain/export/markup';
import type {
  PalaceFigure,
  Report,
  ReportLine,
  ReportRow,
  ReportSection,
  ReportTable,
} from '../../study/report';
import { chartReport, dateReport } from '../../study/reports';
import type { Job } from '../job';
import { dotted } from '../words';
import {
  beside,
  factList,
  footnote,
  heading,
  opening,
  paragraph,
  quiet,
  table,
  whole,
  type Fact,
} from './parts';

const factOf = ({ label, value, reason }: ReportLine): Fact => [
  label,
  [value, value && reason && '\n', reason && quiet(reason)],
];

function palaceGrid({ palaces }: PalaceFigure): Markup {
  const cells = palaces.map(
    ({ direction, role, mountainStar, facingStar, periodStar }) => markup`<div class="${role && 'named'}">
<b><span>${mountainStar}</span> <span>${facingStar}</span></b><div>${periodStar}</div>${quiet(dotted(direction, role))}
</div>`,
  );
  return markup`<div class="palaces">${cells}</div>`;
}

function cellOf({ cells, marked }: ReportRow, at: number): Content {
  const [first, ...rest] = (cells[at] ?? '').split('\n');
  return [
    marked ? markup`<b>${at === 0 && '▸ '}${first}</b>` : first,
    rest.map((line) => ['\u2002', quiet(line)]),
  ];
}

function tableOf({ columns, rows }: ReportTable, job: Job): Content {
  const printed = columns.map((title, at) => ({ title, cell: (row: ReportRow) => cellOf(row, at) }));
  return table(job, printed, rows);
}

function sectionOf(section: ReportSection, job: Job): Content {
  const { title, figure, lines, note } = section;
  const facts = lines.map(factOf);
  return [
    heading(4, title),
    figure?.kind === 'palaces'
      ? whole(beside(palaceGrid(figure), factList(facts)), footnote(job.words.t('report.palaces')))
      : facts.length > 0 && factList(facts, 'wide'),
    section.table && tableOf(section.table, job),
    footnote(note),
  ];
}

function chapterOf(title: string, entries: (StudyRecord & { report: Report })[], job: Job): Content {
  const reports = entries.map(({ report, ...saved }, at) => [
    opening(
      at === 0 && heading(2, title),
      heading(3, saved.title, saved.title.includes(report.heading) ? undefined : report.heading),
      markup`<p class="summary">${report.summary}</p>`,
      factList(report.inputs.map(factOf), 'wide'),
    ),
    paragraph(saved.note),
    report.sections.map((section) => sectionOf(section, job)),
  ]);
  return entries.length > 0 && markup`<section>${reports}</section>`;
}

export function studyChapters(job: Job): Content {
  const { t, study } = job.words;
  const charts = job.dossier.charts.map((row) => ({ ...row, report: chartReport(row.payload, study) }));
  const dates = job.dossier.dates
    .map((row) => ({ ...row, report: dateReport(row.payload, study) }))
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
  return [
    chapterOf(t('report.charts'), charts, job),
    chapterOf(t('report.dates'), dates, job),
    footnote((charts[0] ?? dates[0])?.report.caveat),
  ];
}
