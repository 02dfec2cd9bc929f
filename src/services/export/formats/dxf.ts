import { LENGTH_DECIMALS, plainNumber } from '@/src/domain/export/columns';
import { axisOriginShapes, titleOf, type DossierRecord } from '@/src/domain/export/dossier';
import { dxfOf } from '@/src/domain/export/dxf/drawing';
import {
  pointEntity,
  polylineEntity,
  textEntity,
  type Entity,
  type Lettering,
} from '@/src/domain/export/dxf/entities';
import type { Planar } from '@/src/domain/geodesy/plane';
import { symbolOf, verticesOf, type Shape, type ShapeSymbol, type Vertex } from '@/src/domain/shapes/shape';
import { extentOf, roundStep, type Extent } from '@/src/domain/shapes/viewport';
import { formatArea } from '@/src/domain/survey/units';
import { basisLines } from '../basis';
import type { Format, Job } from '../job';
import { shapeLabel } from '../shapeLabel';
import { dotted, type ExportWords } from '../words';

const LAYERS = {
  POINTS: 3,
  POINTS_CONSTRUCTED: 30,
  POINT_NAMES: 7,
  POINT_HEIGHTS: 8,
  LINES: 4,
  OUTLINES: 3,
  AXES: 150,
  FACINGS: 1,
  ROUGH_POSITIONS: 30,
  LABELS: 7,
  NOTES: 7,
};

const SHAPE_LAYERS: Record<ShapeSymbol, keyof typeof LAYERS> = {
  point: 'POINTS',
  constructed: 'POINTS_CONSTRUCTED',
  place: 'ROUGH_POSITIONS',
  line: 'LINES',
  polygon: 'OUTLINES',
  axis: 'AXES',
  facing: 'FACINGS',
};

/** Lettering is about this part of the site's width, within bounds that suit buildings. */
const LETTERING = { share: 1 / 200, leastM: 0.1, mostM: 1 };
/** In heights of a letter. */
const NOTES = { gap: 10, width: 90, height: 30 };

/** How the site is put on the drawing: in E/N/U, or on the grid with ellipsoidal heights. */
interface Pen {
  words: ExportWords;
  letterM: number;
  xy(vertex: Vertex): Planar;
  z(vertex: Vertex): number;
}

/** Text just to the right of a place. */
function label(
  layer: keyof typeof LAYERS,
  text: string,
  { e, n }: Planar,
  anchor: Lettering['anchor'],
  pen: Pen,
): Entity {
  return textEntity(layer, [text], { at: { e: e + pen.letterM, n }, anchor, heightM: pen.letterM });
}

function shapeEntities(shape: Shape, pen: Pen, layer = SHAPE_LAYERS[symbolOf(shape)]): Entity[] {
  const name = shapeLabel(shape, pen.words);
  switch (shape.type) {
    case 'point': {
      const [at, z] = [pen.xy(shape.vertices[0]), pen.z(shape.vertices[0])];
      const below = { e: at.e, n: at.n - pen.letterM / 2 };
      return [
        pointEntity(layer, at, z),
        label('POINT_NAMES', name, at, 'bottomLeft', pen),
        label('POINT_HEIGHTS', plainNumber(z, LENGTH_DECIMALS), below, 'topLeft', pen),
      ];
    }
    case 'place': {
      const at = pen.xy(shape.vertices[0]);
      return [pointEntity(layer, at, 0), label('LABELS', name, at, 'left', pen)];
    }
    case 'line':
    case 'polygon':
      return [polylineEntity(layer, shape.vertices.map(pen.xy), shape.type === 'polygon')];
    default:
      return [
        polylineEntity(layer, shape.vertices.map(pen.xy)),
        polylineEntity(layer, shape.head.map(pen.xy)),
        label('LABELS', name, pen.xy(shape.vertices[1]), 'left', pen),
      ];
  }
}

function recordEntities(part: DossierRecord, pen: Pen): Entity[] {
  const {
    building,
    record,
    results: { areaM2 },
    shapes,
  } = part;
  const entities = [
    ...shapes.flatMap((shape) => shapeEntities(shape, pen)),
    ...axisOriginShapes(part).flatMap((shape) => shapeEntities(shape, pen, 'AXES')),
  ];
  const path = shapes.find(({ type }) => type === 'line' || type === 'polygon');
  if (!path) return entities;
  const caption = [building.name, dotted(record.name, areaM2 !== null && formatArea(areaM2))];
  const at = extentOf(path.vertices.map(pen.xy)).centre;
  return [...entities, textEntity('LABELS', caption, { at, anchor: 'centre', heightM: pen.letterM })];
}

/** The statements, under the site, with a view that takes in both. */
function notesUnder(
  { centre, widthM, heightM }: Extent,
  job: Job,
  letterM: number,
): { notes: Entity; view: Extent } {
  const { t } = job.words;
  const axes = job.grid ? 'grid' : 'local';
  const lines = basisLines(job, { heights: t(`dxf.${axes}_heights`), north: t(`dxf.${axes}_north`) });
  const at = { e: centre.e - widthM / 2, n: centre.n - heightM / 2 - NOTES.gap * letterM };
  const end = { e: at.e + NOTES.width * letterM, n: at.n - NOTES.height * letterM };
  const lettering: Lettering = { at, anchor: 'topLeft', heightM: letterM, widthM: end.e - at.e };
  return {
    notes: textEntity('NOTES', [titleOf(job.dossier), ...lines], lettering),
    view: extentOf([at, end, { e: centre.e + widthM / 2, n: centre.n + heightM / 2 }]),
  };
}

export const dxf: Format = {
  mimeType: 'image/vnd.dxf',
  feature: 'dxf',
  switches: [],
  isEmpty: (shapes) => shapes.length === 0,
  async write(job) {
    const { dossier, grid, words } = job;
    const xy = (vertex: Vertex): Planar => grid?.project(vertex) ?? vertex;
    const extent = extentOf(verticesOf(dossier.shapes).map(xy));
    const fitting = LETTERING.share * Math.max(extent.widthM, extent.heightM);
    const letterM = Math.min(LETTERING.mostM, roundStep(Math.max(LETTERING.leastM, fitting)));
    const pen: Pen = { words, letterM, xy, z: ({ h, u }) => (grid ? h : u) };

    const records = await job.pacer.each(dossier.records, (record) => recordEntities(record, pen));
    const placesAndFacings = dossier.shapes.filter(({ row }) => row.kind !== 'record');
    const { notes, view } = notesUnder(extent, job, letterM);
    const entities = [
      ...records,
      ...placesAndFacings.map((shape) => shapeEntities(shape, pen)),
      notes,
    ].flat();
    return dxfOf({ layers: LAYERS, view, markM: 0.6 * letterM, entities });
  },
};
