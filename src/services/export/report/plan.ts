import { markup, type Content, type Markup } from '@/src/domain/export/markup';
import { drawingScale, PAGE_MM } from '@/src/domain/export/paper';
import { scaleBarOf } from '@/src/domain/map/camera';
import { buildingCaptions, labelsOf, LINE_HEIGHT, type Caption, type Label } from '@/src/domain/map/labels';
import { sceneOf, type DotType, type StrokeType } from '@/src/domain/map/scene';
import { gridData, pathData } from '@/src/domain/shapes/drawing';
import { verticesOf, type Shape } from '@/src/domain/shapes/shape';
import { extentOf, fitViewport, viewportAt, type Spot, type Viewport } from '@/src/domain/shapes/viewport';
import type { Job } from '../job';

/** The plan fills the page's width, and a sketch half of it. */
const PLAN = { width: 680, height: 440, margin: 44 };
const SKETCH = { width: 340, height: 220, margin: 40 };
const UNITS_PER_PAPER_METRE = (1000 * PLAN.width) / (PAGE_MM.width - 2 * PAGE_MM.margin);

const dot = (type: DotType, { x, y }: Spot): Markup =>
  markup`<circle class="${type}" cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="2.8"/>`;

const path = (type: StrokeType | 'grid' | 'rule' | 'needle', data: string): Markup =>
  markup`<path class="${type}" d="${data}"/>`;

const KEYS: Record<DotType | StrokeType, Markup> = {
  point: dot('point', { x: 16, y: 6 }),
  constructed: dot('constructed', { x: 16, y: 6 }),
  place: dot('place', { x: 16, y: 6 }),
  polygon: path('polygon', 'M2 2H21V10H2Z'),
  line: path('line', 'M2 6H21'),
  axis: path('axis', 'M1 6H23'),
  facing: path('facing', 'M2 6H21M16 3L21 6L16 9'),
};

function labelText(view: Viewport, { lines, rank, middle }: Label): Markup[] {
  const { x, y } = view.toSpot(middle);
  return lines.map((line, at) => {
    const baseline = y + (at - (lines.length - 1) / 2 + 0.25) * LINE_HEIGHT;
    return markup`<text class="${at === 0 && rank}" x="${x.toFixed(1)}" y="${baseline.toFixed(1)}">${line}</text>`;
  });
}

function northAndScale({ width, height, scale }: Viewport): Markup {
  const bar = scaleBarOf(scale);
  return markup`<g transform="translate(${width - 18} 18)"><text>N</text>${path('needle', 'M0 4L6 24L0 19L-6 24Z')}</g>
<g transform="translate(12 ${height - 10})">${path('rule', `M0 -4V0H${bar.width.toFixed(1)}V-4`)}
<text x="${(bar.width / 2).toFixed(1)}" y="-5">${bar.text}</text></g>`;
}

function drawing(shapes: Shape[], captions: Caption[], view: Viewport): Markup {
  const scene = sceneOf(shapes, view);
  const labels = labelsOf(shapes, captions, scene, view, view.width).map((label) => labelText(view, label));
  return markup`<svg class="plan" viewBox="0 0 ${view.width} ${view.height}">
${path('grid', gridData(view))}
${scene.strokes.map(({ type, places }) => path(type, pathData(view, places, type === 'polygon')))}
<g class="halo">${labels}</g>
${scene.dots.map(({ type, at }) => dot(type, view.toSpot(at)))}
${labels}${northAndScale(view)}
</svg>`;
}

export function sketch(shapes: Shape[]): Markup {
  return markup`<figure>${drawing(shapes, [], fitViewport(verticesOf(shapes), SKETCH))}</figure>`;
}

function legend({ dossier, words: { t } }: Job): Content {
  const drawn = new Set(
    dossier.shapes.map((shape) => (shape.type === 'point' && shape.constructed ? 'constructed' : shape.type)),
  );
  return (Object.keys(KEYS) as (keyof typeof KEYS)[])
    .filter((type) => drawn.has(type))
    .map(
      (type) =>
        markup`<span><svg class="key" viewBox="0 0 24 12">${KEYS[type]}</svg>${t(`legend.${type}`)}</span>`,
    );
}

/** The whole site, at a round scale that a ruler can be laid on. */
export function sitePlan(job: Job): Markup {
  const { shapes, buildings } = job.dossier;
  const { t, bearings } = job.words;
  const vertices = verticesOf(shapes);
  const scale = drawingScale(UNITS_PER_PAPER_METRE / fitViewport(vertices, PLAN).scale);
  const view = viewportAt({ ...extentOf(vertices).centre, scale: UNITS_PER_PAPER_METRE / scale }, PLAN);
  const captions = buildingCaptions(
    shapes,
    buildings.map(({ building }) => building),
    (degrees) => bearings.bearing({ degrees, north: 'true' }),
  );
  return markup`<figure>${drawing(shapes, captions, view)}
<figcaption class="legend">${legend(job)}<span>${t('report.scale', { scale })}</span></figcaption></figure>`;
}
