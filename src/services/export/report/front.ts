import { wordingOf } from '@/src/domain/bearings/direction';
import { largestArea, pointCount, type Dossier } from '@/src/domain/export/dossier';
import { markup, type Content, type Markup } from '@/src/domain/export/markup';
import { formatArea, NO_VALUE } from '@/src/domain/survey/units';
import { formatDay } from '@/src/domain/text/dates';
import { basisOf } from '../basis';
import { facingOf } from '../facing';
import type { Job } from '../job';
import { dotted } from '../words';
import { factList, heading, paragraph, serif, table, whole } from './parts';
import { sitePlan } from './plan';

/** The day of the field work, or its first and last. */
function fieldDays({ points, buildings }: Dossier): string | null {
  const times = [
    ...points.map(({ capturedAt }) => capturedAt),
    ...buildings.flatMap(({ readings }) => readings.map(({ takenAt }) => takenAt)),
  ];
  if (times.length === 0) return null;
  const first = formatDay(times.reduce((a, b) => (a < b ? a : b)));
  const last = formatDay(times.reduce((a, b) => (a > b ? a : b)));
  return first === last ? first : `${first} – ${last}`;
}

function titleBlock({ dossier, options, madeAt, words: { t } }: Job): Markup {
  const { project, building, buildings, records, points } = dossier;
  const contents = dotted(
    !building && t('projects:count.building', { count: buildings.length }),
    records.length > 0 && t('projects:count.record', { count: records.length }),
    points.length > 0 && t('survey:record.points', { count: points.length }),
  );
  return markup`<div class="masthead"><span>${t('report.title')}</span><span>Ziwu ${serif('子午')}</span></div>
<h1>${(building ?? project).name}</h1>
${paragraph(dotted(building && project.name, project.address))}
${factList(
  [
    [t('report.author'), options.author.trim()],
    [t('report.surveyed'), fieldDays(dossier)],
    [t('report.issued'), formatDay(madeAt)],
    [t('report.contents'), contents],
  ],
  'strip',
)}`;
}

function buildingTable(job: Job): Content {
  const { dossier } = job;
  const { t, bearings } = job.words;
  const entries = dossier.buildings.map((part) => ({
    ...part,
    facing: facingOf(part, dossier),
    areaM2: largestArea(part),
  }));
  return table(
    job,
    [
      { title: t('projects:kind.building'), cell: ({ building }) => markup`<b>${building.name}</b>` },
      {
        title: t('projects:building.kind'),
        kind: 'short',
        cell: ({ building }) => t(`projects:building.${building.kind}`),
      },
      {
        title: t('compass:facing'),
        kind: 'short',
        cell: ({ facing }) => (facing ? bearings.bearing(facing.saved) : NO_VALUE),
      },
      {
        title: t('column.mountains'),
        kind: 'short',
        cell: ({ facing }) => (facing ? serif(wordingOf(facing.direction)) : NO_VALUE),
      },
      {
        title: t('column.largest_area'),
        kind: 'number',
        cell: ({ areaM2 }) => (areaM2 === null ? NO_VALUE : formatArea(areaM2)),
      },
      { title: t('column.points'), kind: 'number', cell: (entry) => pointCount(entry) },
    ],
    entries,
  );
}

export function frontPage(job: Job): Markup {
  const { shapes, buildings } = job.dossier;
  const { t } = job.words;
  return markup`<section>
${titleBlock(job)}
${shapes.length > 0 && sitePlan(job)}
${buildings.length > 1 && [heading(3, t('sheets.buildings')), buildingTable(job)]}
${whole(heading(3, t('report.basis')), factList(basisOf(job, { heights: t('pdf.heights') }), 'wide'))}
</section>`;
}
