import { largestArea, type DossierBuilding } from '@/src/domain/export/dossier';
import { markup, type Content, type Markup } from '@/src/domain/export/markup';
import { drawingScale, PAGE_MM } from '@/src/domain/export/paper';
import { scaleBarOf } from '@/src/domain/map/camera';
import { buildingCaptions, labelsOf, type Caption, type Label } from '@/src/domain/map/labels';
import { sceneOf, type DotType, type StrokeType } from '@/src/domain/map/scene';
import { gridData, pathData } from '@/src/domain/shapes/drawing';
import { symbolOf, verticesOf, type Shape, type ShapeSymbol } from '@/src/domain/shapes/shape';
import { extentOf, fitViewport, viewportAt, type Spot, type Viewport } from '@/src/domain/shapes/viewport';
import { cornersOf } from '@/src/domain/survey/results';
import type { Job } from '../job';
import { heading } from './parts';

/** The plan fills the page's width, and a sketch half of it. */
const PLAN = { width: 680, height: 560, margin: 44 };
const SKETCH = { width: 340, height: 220, margin: 40 };
const LINE_HEIGHT = 13;
const NORTH_ARROW_WIDTH = 18;
const UNITS_PER_PAPER_METRE = (1000 * PLAN.width) / (PAGE_MM.width - 2 * PAGE_MM.margin);

const dot = (type: DotType, { x, y }: Spot): Markup =>
  markup`<circle class="${type}" cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="2.8"/>`;

const path = (type: StrokeType | 'grid' | 'frame' | 'rule' | 'needle', data: string): Markup =>
  markup`<path class="${type}" d="${data}"/>`;

const KEYS: Record<ShapeSymbol, Markup> = {
  point: dot('point', { x: 16, y: 6 }),
  constructed: dot('constructed', { x: 16, y: 6 }),
  place: dot('place', { x: 16, y: 6 }),
  polygon: path('polygon', 'M2 2H21V10H2Z'),
  line: path('line', 'M2 6H21'),
  axis: path('axis', 'M1 6H23'),
  facing: path('facing', 'M2 6H21M16 3L21 6L16 9'),
};

/** Only the caption at an arrow's tip has two lines. */
function labelText(view: Viewport, { lines, rank, middle }: Label): Markup[] {
  const { x, y } = view.toSpot(middle);
  const style = lines.length > 1 ? 'facing' : rank;
  return lines.map((line, at) => {
    const baseline = y + (at - (lines.length - 1) / 2 + 0.3) * LINE_HEIGHT;
    return markup`<text class="${style}" x="${x.toFixed(1)}" y="${baseline.toFixed(1)}">${line}</text>`;
  });
}

function northAndScale({ width, height, scale }: Viewport): Markup {
  const bar = scaleBarOf(scale);
  return markup`<g transform="translate(${width - NORTH_ARROW_WIDTH} 18)"><text>N</text>${path('needle', 'M0 4L6 24L0 19L-6 24Z')}</g>
<g transform="translate(12 ${height - 10})">${path('rule', `M0 -4V0H${bar.width.toFixed(1)}V-4`)}
<text x="${(bar.width / 2).toFixed(1)}" y="-5">${bar.text}</text></g>`;
}

function drawing(shapes: Shape[], view: Viewport, captions: Caption[] = [], detailed = true): Markup {
  const scene = sceneOf(shapes, view);
  const labelled = detailed ? scene : { dots: [], strokes: [] };
  const labels = labelsOf(shapes, captions, labelled, view, view.width).map((label) =>
    labelText(view, label),
  );
  return markup`<svg class="plan" viewBox="0 0 ${view.width} ${view.height}">
${path('grid', gridData(view))}
${scene.strokes.map(({ type, places }) => path(type, pathData(view, places, type === 'polygon')))}
<g class="halo">${labels}</g>
${scene.dots.map(({ type, at }) => dot(type, view.toSpot(at)))}
${labels}${northAndScale(view)}${path('frame', `M1 1H${view.width - 1}V${view.height - 1}H1Z`)}
</svg>`;
}

export function sketch(shapes: Shape[]): Markup {
  const vertices = verticesOf(shapes);
  const { scale } = fitViewport(vertices, { ...SKETCH, width: SKETCH.width - 2 * NORTH_ARROW_WIDTH });
  return markup`<figure>${drawing(shapes, viewportAt({ ...extentOf(vertices).centre, scale }, SKETCH))}</figure>`;
}

function legend({ dossier, words: { t } }: Job): Content {
  const drawn = new Set(dossier.shapes.map(symbolOf));
  return (Object.keys(KEYS) as ShapeSymbol[])
    .filter((type) => drawn.has(type))
    .map(
      (type) =>
        markup`<span><svg class="key" viewBox="0 0 24 12">${KEYS[type]}</svg>${t(`legend.${type}`)}</span>`,
    );
}

/** A building is named on its largest outline as well as at its arrow, which may end at a neighbour's door. */
function captionsOf(part: DossierBuilding, { words: { bearings } }: Job): Caption[] {
  const { building, records, shapes } = part;
  const captions = buildingCaptions(shapes, [building], (degrees) =>
    bearings.bearing({ degrees, north: 'true' }),
  );
  const areaM2 = largestArea(part);
  const largest = records.find(({ results }) => results.areaM2 === areaM2);
  if (!largest || areaM2 === null) return captions;

  const at = extentOf(cornersOf(largest.results.points)).centre;
  const onOutline: Caption = { lines: [building.name], rank: 'building', at, side: { e: 0, n: 0.8 } };
  return shapes.some(({ type }) => type === 'facing') ? [onOutline, ...captions] : [onOutline];
}

/** The whole site, at a round scale that a ruler can be laid on. */
export function sitePlan(job: Job): Markup {
  const { shapes, buildings, records } = job.dossier;
  const { t } = job.words;
  const vertices = verticesOf(shapes);
  const scale = drawingScale(UNITS_PER_PAPER_METRE / fitViewport(vertices, PLAN).scale);
  const view = viewportAt({ ...extentOf(vertices).centre, scale: UNITS_PER_PAPER_METRE / scale }, PLAN);
  const captions = buildings.flatMap((part) => captionsOf(part, job));
  // Each record numbers its points from 1, so with several, names and lengths are left to the sketches.
  return markup`<figure>${heading(3, t('report.plan'), t('report.scale', { scale }))}
${drawing(shapes, view, captions, records.length === 1)}
<figcaption class="legend">${legend(job)}</figcaption></figure>`;
}
