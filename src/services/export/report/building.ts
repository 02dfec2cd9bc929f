import type { Row } from '@/src/contract/rows';
import { formatAngle } from '@/src/domain/bearings/angles';
import { reversed } from '@/src/domain/bearings/bearing';
import { divisionWordingOf, wordingOf } from '@/src/domain/bearings/direction';
import { formatUtcOffset } from '@/src/domain/calendar/days';
import { dialSvg } from '@/src/domain/compass/dialSvg';
import type { DossierBuilding } from '@/src/domain/export/dossier';
import { markup, type Content, type Markup } from '@/src/domain/export/markup';
import { NO_VALUE } from '@/src/domain/survey/units';
import { formatMinute, utcOffsetAt } from '@/src/domain/text/dates';
import { formatNumber } from '@/src/domain/text/numbers';
import { bothNorths, facingOf, type BothNorths, type BuildingFacing } from '../facing';
import type { Job } from '../job';
import { dotted } from '../words';
import {
  beside,
  factList,
  footnote,
  heading,
  paragraph,
  quiet,
  serif,
  table,
  whole,
  type PrintedColumn,
} from './parts';
import { pictureSections } from './pictures';
import { recordSection } from './record';

type ReadingEntry = Row<'reading'> & BothNorths;

const fromOtherNorth = ({ saved, fromTrue, fromMagnetic }: BothNorths): BothNorths['fromTrue'] =>
  saved.north === 'true' ? fromMagnetic : fromTrue;

function facingBlock(facing: BuildingFacing, { words: { t, bearings } }: Job): Content {
  const { saved, direction, declinationDeg, uncertaintyDeg, source } = facing;
  const other = fromOtherNorth(facing);
  const byPhone = source === 'compass' || source === 'reading';
  return beside(
    markup`<figure class="dial">${dialSvg(saved)}</figure>`,
    markup`<p class="lead">${bearings.bearing(saved)} ${serif(wordingOf(direction))}</p>`,
    factList([
      [t('compass:facing'), dotted(bearings.mountain(direction.facing), bearings.bearing(saved))],
      [t('compass:sitting'), dotted(bearings.mountain(direction.sitting), bearings.bearing(reversed(saved)))],
      [
        t('compass:division.label'),
        dotted(
          `${direction.division.index} / 120`,
          divisionWordingOf(direction),
          byPhone && t('compass:division.indicative'),
        ),
      ],
      [
        t('column.leaning'),
        dotted(
          bearings.leaning(direction.leaning),
          direction.voidLine && bearings.voidLine(direction.voidLine),
        ),
      ],
      [t('compass:reading.converted'), other && bearings.summary(other)],
      [t('bearings:declination.label'), declinationDeg !== null && formatAngle(declinationDeg)],
      [t('column.facing_from'), t(`facing_from.${source}`)],
      [t('column.uncertainty'), uncertaintyDeg !== null && `±${formatNumber(uncertaintyDeg, 2)}°`],
    ]),
  );
}

function readingSection({ readings }: DossierBuilding, job: Job): Content {
  if (readings.length === 0) return null;
  const { t, bearings } = job.words;
  const columns: PrintedColumn<ReadingEntry>[] = [
    {
      title: t('compass:reading.taken'),
      kind: 'short',
      cell: ({ takenAt, source }) => [
        formatMinute(takenAt),
        '\n',
        quiet(dotted(formatUtcOffset(utcOffsetAt(takenAt)), t(`compass:source.${source}`))),
      ],
    },
    {
      title: t('compass:facing'),
      kind: 'short',
      cell(entry) {
        const other = fromOtherNorth(entry);
        return [bearings.bearing(entry.saved), other && ['\n', quiet(bearings.bearing(other))]];
      },
    },
    {
      title: t('column.mountains'),
      kind: 'short',
      cell: ({ direction }) => [
        serif(wordingOf(direction)),
        '\n',
        quiet(bearings.leaning(direction.leaning)),
      ],
    },
    {
      title: t('compass:division.label'),
      kind: 'short',
      cell: ({ direction: { division } }) => [division.index, ' ', serif(division.name)],
    },
    {
      title: t('compass:reading.note'),
      cell: ({ note, warnings }) =>
        dotted(note, ...warnings.map((warning) => t(`compass:warning.${warning}.short`))) || NO_VALUE,
    },
  ];
  const entries = readings.map((reading) => ({ ...reading, ...bothNorths(reading.facing, job.dossier) }));
  return [
    heading(3, t('compass:reading.list')),
    table(job, columns, entries),
    footnote(readings.some(({ source }) => source !== 'typed') && t('basis.indicative')),
  ];
}

export async function buildingChapter(part: DossierBuilding, job: Job): Promise<Markup> {
  const { t } = job.words;
  const { name, kind, completedOn, notes } = part.building;
  const facing = facingOf(part, job.dossier);
  const dated = completedOn && t(`projects:building.dated_${kind}`, { day: completedOn });
  return markup`<section>
${whole(heading(2, name, dotted(t(`projects:building.${kind}`), dated)), facing ? facingBlock(facing, job) : footnote(t('report.no_facing')))}
${paragraph(notes)}
${readingSection(part, job)}
${await job.pacer.each(part.records, (record) => recordSection(record, job))}
${job.options.pictures && (await pictureSections(part, job))}
</section>`;
}
