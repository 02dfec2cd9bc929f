import { fromOffsets, type Planar } from '../geodesy/plane';
import { shortened } from '../projects/names';
import { edgeLabels } from '../shapes/drawing';
import { verticesOf, type Shape } from '../shapes/shape';
import { extentOf, type Viewport } from '../shapes/viewport';
import { formatMetres } from '../survey/units';
import { isWithin } from './clip';
import { boundsOf, type Scene } from './scene';

export const LINE_HEIGHT = 16;
const GAP = 7;
const LONGEST_LINE = 24;
const MOST_LABELS = 60;
/** With more than this in view, point names and lengths wait for a closer look. */
const MOST_DETAILED = 120;
const SIDES = { start: 1, middle: 0, end: -1 };
/** Leaves room underneath for a dot, or the length of an edge. */
const WELL_ABOVE: Planar = { e: 0, n: 2.2 };
const AROUND: Planar[] = [
  { e: -1, n: 0 },
  { e: 0, n: -1 },
  { e: 1, n: 0 },
];
const OTHER_SIDES = { building: [...AROUND, WELL_ABOVE], point: AROUND, length: [] };

/** Words that belong to a place. */
export interface Caption {
  lines: string[];
  rank: 'building' | 'point' | 'length';
  at: Planar;
  /** The side of the place that they stand on, each way from −1 to 1. */
  side: Planar;
}

/** Its size is in pixels. */
interface Box {
  middle: Planar;
  width: number;
  height: number;
}

export type Label = Box & Pick<Caption, 'lines' | 'rank'>;

/** Each building's name: with its facing at the tip of its arrow, or else above all that it has. */
export function buildingCaptions(
  shapes: readonly Shape[],
  buildings: readonly { id: string; name: string }[],
  wordAzimuth: (degrees: number) => string,
): Caption[] {
  const drawn = new Map(buildings.map(({ id }): [string, Shape[]] => [id, []]));
  for (const shape of shapes) drawn.get(shape.row.buildingId)?.push(shape);

  return buildings.flatMap(({ id, name }): Caption[] => {
    const own = drawn.get(id) ?? [];
    const facing = own.find((shape) => shape.type === 'facing');
    if (facing?.type === 'facing') {
      const { azimuthDeg, vertices } = facing;
      const side = fromOffsets({ alongM: 1, rightM: 0 }, azimuthDeg);
      return [{ lines: [name, wordAzimuth(azimuthDeg)], rank: 'building', at: vertices[1], side }];
    }
    const { centre, heightM } = extentOf(verticesOf(own));
    const at = { e: centre.e, n: centre.n + heightM / 2 };
    return own.length > 0 ? [{ lines: [name], rank: 'building', at, side: WELL_ABOVE }] : [];
  });
}

function detailCaptions(shapes: readonly Shape[], { dots, strokes }: Scene, view: Viewport): Caption[] {
  const inView = new Set(strokes.map(({ key }) => key));
  const lengths = shapes.flatMap((shape) =>
    (shape.type === 'line' || shape.type === 'polygon') && inView.has(shape.key)
      ? edgeLabels(view, shape)
      : [],
  );
  return [
    ...dots.flatMap(({ name, at }): Caption[] =>
      name === null ? [] : [{ lines: [name], rank: 'point', at, side: { e: 0.8, n: 0.8 } }],
    ),
    ...lengths.map((edge): Caption => ({
      lines: [formatMetres(edge.lengthM)],
      rank: 'length',
      at: view.toPlanar(edge),
      side: { e: 0.8 * SIDES[edge.anchor], n: 0 },
    })),
  ];
}

/** An estimate at 12 px, since a drawing cannot measure its text. Chinese characters are square. */
const widthOf = (line: string): number =>
  Array.from(line).reduce((sum, character) => sum + (character > '\u2e7f' ? 12 : 7), 6);

/** Where a caption may stand, the best place first. A length has only the one, beside its edge. */
function optionsFor({ rank, at, side, ...caption }: Caption, scale: number): Label[] {
  const lines = caption.lines.map((line) => shortened(line, LONGEST_LINE));
  const [width, height] = [Math.max(...lines.map(widthOf)), lines.length * LINE_HEIGHT];
  return [side, ...OTHER_SIDES[rank]].map(({ e, n }) => {
    const middle = { e: at.e + (e * (GAP + width / 2)) / scale, n: at.n + (n * (GAP + height / 2)) / scale };
    return { lines, rank, middle, width, height };
  });
}

/** The labels that cover no dot and no other label: buildings first, then point names, then lengths. */
export function labelsOf(
  shapes: readonly Shape[],
  names: readonly Caption[],
  scene: Scene,
  view: Viewport,
  screenWidth: number,
): Label[] {
  const bounds = boundsOf(view);
  const detailed = scene.dots.length <= MOST_DETAILED && scene.strokes.length <= MOST_DETAILED;
  const dots = detailed ? scene.dots.map(({ at }) => ({ middle: at, width: GAP, height: GAP })) : [];
  const clearOf =
    (boxes: Box[]) =>
    (a: Box): boolean =>
      boxes.every(
        (b) =>
          2 * Math.abs(a.middle.e - b.middle.e) * view.scale >= a.width + b.width ||
          2 * Math.abs(a.middle.n - b.middle.n) * view.scale >= a.height + b.height,
      );

  const isCut = ({ middle, width }: Box): boolean =>
    2 * Math.abs(view.toSpot(middle).x - view.width / 2) + width > screenWidth;

  const placed: Label[] = [];
  for (const caption of detailed ? [...names, ...detailCaptions(shapes, scene, view)] : names) {
    if (placed.length === MOST_LABELS) break;
    if (!isWithin(bounds, caption.at)) continue;
    const options = optionsFor(caption, view.scale)
      .filter(clearOf(placed))
      .sort((a, b) => Number(isCut(a)) - Number(isCut(b)));
    const label = options.find(clearOf(dots)) ?? (caption.rank === 'building' && options[0]);
    if (label) placed.push(label);
  }
  return placed;
}
