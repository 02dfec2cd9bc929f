import { paletteOf } from '@/constants/themes';
import type { Place } from '@/src/contract/common';
import { LENGTH_DECIMALS, plainNumber, POSITION_DECIMALS, type Column } from '@/src/domain/export/columns';
import {
  heightAboveSea,
  titleOf,
  type DossierBuilding,
  type DossierRecord,
} from '@/src/domain/export/dossier';
import { markup, type Content, type Markup } from '@/src/domain/export/markup';
import { symbolOf, type PointShape, type Shape, type ShapeSymbol } from '@/src/domain/shapes/shape';
import { signedArea } from '@/src/domain/survey/outline';
import { basisLines } from '../basis';
import { facingOf } from '../facing';
import type { Format, Job } from '../job';
import { shapeLabel } from '../shapeLabel';
import { pointColumns, pointEntry, type PointEntry } from '../tables/pointColumns';

type Fields = [name: string, column: Column<PointEntry>][];

/** The dark theme's colours, which stand out on aerial pictures. */
const { primary, warning, danger, position } = paletteOf('jade', 'dark');
const COLOURS: Record<ShapeSymbol, string> = {
  point: primary,
  line: primary,
  polygon: primary,
  constructed: warning,
  place: warning,
  axis: position,
  facing: danger,
};

function styleOf([id, hex]: [string, string]): Markup {
  const bgr = hex.replace(/#(..)(..)(..)/, '$3$2$1');
  return markup`<Style id="${id}">
<IconStyle><color>ff${bgr}</color></IconStyle>
<LineStyle><color>ff${bgr}</color><width>3</width></LineStyle>
<PolyStyle><color>40${bgr}</color></PolyStyle>
</Style>\n`;
}

/** Viewers read a description as HTML, so its text is escaped twice. */
function descriptionOf(lines: (string | null)[]): Markup {
  const html = markup`${lines.map((line) => line && markup`<p>${line}</p>`)}`;
  return markup`<description>${html.source}</description>`;
}

function schemaOf(fields: Fields): Markup {
  const declared = fields.map(([name, { title, decimals }]) => {
    const numeric = decimals === 0 ? 'int' : 'double';
    const type = decimals === undefined ? 'string' : numeric;
    return markup`<SimpleField name="${name}" type="${type}"><displayName>${title}</displayName></SimpleField>\n`;
  });
  return markup`<Schema name="survey" id="survey">\n${declared}</Schema>`;
}

function dataOf(entry: PointEntry, fields: Fields): Markup {
  const values = fields.map(([name, { cell, decimals = 0 }]) => {
    const value = cell(entry);
    const text = typeof value === 'number' ? plainNumber(value, decimals) : value;
    return (
      text &&
      markup`<SimpleData name="${name}">${text instanceof Date ? text.toISOString() : text}</SimpleData>`
    );
  });
  return markup`<ExtendedData><SchemaData schemaUrl="#survey">${values}</SchemaData></ExtendedData>`;
}

function coordinatesOf(places: readonly Place[], altitudeM: number | null = null): Markup {
  const altitude = altitudeM === null ? '' : `,${plainNumber(altitudeM, LENGTH_DECIMALS)}`;
  const tuples = places.map(
    ({ lat, lon }) =>
      `${plainNumber(lon, POSITION_DECIMALS)},${plainNumber(lat, POSITION_DECIMALS)}${altitude}`,
  );
  return markup`<coordinates>${tuples.join(' ')}</coordinates>`;
}

const lineOf = (places: readonly Place[]): Markup =>
  markup`<LineString><tessellate>1</tessellate>${coordinatesOf(places)}</LineString>`;

/** No altitude mode is set, so a viewer lays everything on its terrain, which is often metres above a true height. */
function geometryOf(shape: Shape): Markup {
  switch (shape.type) {
    case 'point':
      return markup`<Point>${coordinatesOf(shape.vertices, heightAboveSea(shape.vertices[0]))}</Point>`;
    case 'place':
      return markup`<Point>${coordinatesOf(shape.vertices)}</Point>`;
    case 'line':
      return lineOf(shape.vertices);
    case 'polygon': {
      const ring = [...shape.vertices, ...shape.vertices.slice(0, 1)];
      const anticlockwise = coordinatesOf(signedArea(shape.vertices) < 0 ? ring.reverse() : ring);
      return markup`<Polygon><outerBoundaryIs><LinearRing>${anticlockwise}</LinearRing></outerBoundaryIs></Polygon>`;
    }
    default:
      return markup`<MultiGeometry>${lineOf(shape.vertices)}${lineOf(shape.head)}</MultiGeometry>`;
  }
}

function placemarkOf(shape: Shape, { words }: Job, data?: Markup): Markup {
  const name = shapeLabel(shape, words);
  return markup`<Placemark><name>${name}</name><styleUrl>#${symbolOf(shape)}</styleUrl>${data}${geometryOf(shape)}</Placemark>\n`;
}

const folderOf = (name: string, content: Content): Markup =>
  markup`<Folder><name>${name}</name>\n${content}</Folder>\n`;

function pointPlacemarks(within: DossierRecord, fields: Fields, job: Job): Markup[] {
  return within.shapes
    .filter((shape): shape is PointShape => shape.type === 'point')
    .map((shape) => placemarkOf(shape, job, dataOf(pointEntry(within, shape.vertices[0], job), fields)));
}

async function buildingFolder(part: DossierBuilding, fields: Fields, job: Job): Promise<Markup> {
  const { t, bearings } = job.words;
  const { name, kind, notes } = part.building;
  const facing = facingOf(part, job.dossier);
  return folderOf(name, [
    descriptionOf([t(`projects:building.${kind}`), facing && bearings.summary(facing.saved), notes]),
    await job.pacer.each(part.records, (record) => pointPlacemarks(record, fields, job)),
  ]);
}

function outlineFolder(job: Job): Markup {
  const placemarks = job.dossier.shapes.map((shape) => shape.type !== 'point' && placemarkOf(shape, job));
  return folderOf(job.words.t('switches.outlines'), placemarks);
}

export const kml: Format = {
  mimeType: 'application/vnd.google-earth.kml+xml',
  switches: ['outlines'],
  isEmpty: (shapes, { outlines }) => !shapes.some(({ type }) => outlines || type === 'point'),
  async write(job) {
    const { t } = job.words;
    const fields = Object.entries(pointColumns(job));
    const basis = basisLines(job, { heights: t('kml.heights') });
    const folders: Markup[] = [];
    for (const part of job.dossier.buildings) folders.push(await buildingFolder(part, fields, job));

    return markup`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
<name>${titleOf(job.dossier)}</name><open>1</open>
${descriptionOf(basis)}
${Object.entries(COLOURS).map(styleOf)}${schemaOf(fields)}
${folders}${job.options.outlines && outlineFolder(job)}</Document></kml>
`.source;
  },
};
