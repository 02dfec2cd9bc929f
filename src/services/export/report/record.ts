import type { Axis } from '@/src/contract/survey';
import { formatAngle, formatDegrees } from '@/src/domain/bearings/angles';
import { directionOf, divisionWordingOf, wordingOf } from '@/src/domain/bearings/direction';
import { axisOriginShapes, type DossierRecord } from '@/src/domain/export/dossier';
import { markup, type Content, type Markup } from '@/src/domain/export/markup';
import type { HeightDifference } from '@/src/domain/survey/results';
import { formatArea, formatMetres } from '@/src/domain/survey/units';
import { formatDay } from '@/src/domain/text/dates';
import type { Job } from '../job';
import { dotted, type ExportWords } from '../words';
import { beside, factList, heading, opening, quiet, serif, type Fact } from './parts';
import { sketch } from './plan';
import {
  checkTable,
  constructionNotes,
  gridTable,
  pointTable,
  segmentTable,
  stakeTable,
} from './pointTables';

const strong = (text: string): Markup => markup`<b>${text}</b>`;

function heightText({ uM, ellipsoidalM }: HeightDifference, { t }: ExportWords): Content {
  const curved =
    ellipsoidalM !== null && t('survey:results.curvature', { length: formatMetres(ellipsoidalM) });
  return [formatMetres(uM), curved && ['\n', quiet(curved)]];
}

function axisFacts({ origin, azimuthDeg, facing }: Axis, { t, bearings }: ExportWords): Fact[] {
  const direction = directionOf(facing.degrees);
  return [
    [t('survey:results.azimuth'), strong(formatDegrees(azimuthDeg))],
    [t('survey:axis.origin'), origin.name],
    [t('column.given_as'), bearings.bearing(facing)],
    [t('column.mountains'), serif(wordingOf(direction))],
    [t('compass:division.label'), divisionWordingOf(direction)],
    [t('bearings:declination.label'), facing.declinationDeg !== null && formatAngle(facing.declinationDeg)],
  ];
}

function resultFacts({ record: { type }, results }: DossierRecord, words: ExportWords): Fact[] {
  const { t, survey } = words;
  const { areaM2, lengthM, heightRange, selfCrossing, segments } = results;
  const [first] = segments;
  if (!first || lengthM === null) return [];

  const span = `${first.from.name}→${first.to.name}`;
  const area = areaM2 !== null && strong(dotted(formatArea(areaM2), survey.mu(areaM2)));
  const outlined = type !== 'point' && segments.length > 1;
  return [
    [t('survey:results.area'), selfCrossing ? t('survey:results.crossing') : area],
    [
      t(`survey:results.${type === 'area' ? 'perimeter' : 'total_length'}`),
      outlined && strong(formatMetres(lengthM)),
    ],
    [`${t('survey:results.distance')} ${span}`, formatMetres(first.horizontalM)],
    [`${t('survey:results.azimuth')} ${span}`, first.azimuthDeg !== null && formatDegrees(first.azimuthDeg)],
    [`${t('survey:results.rise')} ${span}`, heightText(first.rise, words)],
    [`${t('survey:table.slope')} ${span}`, survey.slope(first.slopeDeg)],
    [t('survey:results.range'), heightRange && heightText(heightRange, words)],
  ];
}

export function recordSection(part: DossierRecord, job: Job): Markup {
  const { record, results, shapes, axisOrigin } = part;
  const { t } = job.words;
  const points = axisOrigin ? [axisOrigin, ...results.points] : results.points;
  const detail = dotted(
    t(`survey:types.${record.type}`),
    t('survey:record.points', { count: results.points.length }),
    formatDay(results.points[0]?.capturedAt ?? record.createdAt),
  );
  const facts = record.axis ? axisFacts(record.axis, job.words) : resultFacts(part, job.words);
  const drawn = [...shapes, ...axisOriginShapes(part)];

  return markup`${opening(heading(3, record.name, detail), drawn.length > 1 && beside(sketch(drawn), factList(facts)))}
${axisOrigin && stakeTable(axisOrigin, results.points, job)}
${pointTable(points, job)}
${constructionNotes(points, job)}
${gridTable(points, job)}
${!axisOrigin && results.segments.length > 1 && segmentTable(results.segments, job)}
${checkTable(part.checks, job)}`;
}
