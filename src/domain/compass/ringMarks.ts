import { around } from '../bearings/angles';
import { trigrams } from '../bearings/trigrams';
import { dialColours } from './dialColours';
import {
  boxPath,
  filled,
  group,
  sectorPath,
  spokePath,
  stroked,
  type Band,
  type Mark,
  type TextMark,
} from './drawing';
import { rings, type Cell, type RingId } from './rings';

/** How far below a glyph's middle its baseline lies, as a share of the type size. */
const BASELINE_DROP = 0.38;

function lettering(text: string, turnDeg: number, radius: number, size: number, fill: string): TextMark {
  return { kind: 'text', text, turnDeg, y: size * BASELINE_DROP - radius, size, fill, font: 'serif' };
}

/** Where a cell begins. Half a cell on is its centre. */
function edgeOf(id: RingId, index: number): number {
  return rings[id].startDeg + (index * 360) / rings[id].cells.length;
}

/** A name reads from the rim inward, as large as its cell allows. */
function nameMarks(id: RingId, index: number, { inner, outer }: Band, fill: string): Mark[] {
  const { cells } = rings[id];
  const characters = Array.from(around<Cell>(cells, index).name);
  const middle = (inner + outer) / 2;
  const cellWidth = (2 * Math.PI * middle) / cells.length;
  const size =
    characters.length === 1
      ? Math.min(cellWidth * 0.8, (outer - inner) * 0.64)
      : Math.min(cellWidth * 0.98, (outer - inner) * 0.45);
  return characters.map((character, at) => {
    const radius = middle + ((characters.length - 1) / 2 - at) * size * 1.02;
    return lettering(character, edgeOf(id, index + 0.5), radius, size, fill);
  });
}

/** Each trigram's name over its three lines, the bottom line nearest the centre. */
function trigramMarks({ inner, outer }: Band): Mark[] {
  const depth = outer - inner;
  const [width, height] = [depth * 0.5, depth * 0.07];
  const line = (solid: number, at: number): string => {
    const y = -inner - depth * (0.2 + at * 0.125);
    if (solid) return boxPath(-width / 2, y, width, height);
    return boxPath(-width / 2, y, width * 0.42, height) + boxPath(width * 0.08, y, width * 0.42, height);
  };
  return trigrams.flatMap(({ name, lines }, at) => [
    group([filled(lines.map(line).join(''), dialColours.gold)], { turnDeg: at * 45 }),
    lettering(name, at * 45, inner + depth * 0.73, depth * 0.38, dialColours.gold),
  ]);
}

function cellPath(id: RingId, index: number, band: Band): string {
  return sectorPath(band, edgeOf(id, index), edgeOf(id, index + 1));
}

export function ringMarks(id: RingId, band: Band): Mark[] {
  const cells: readonly Cell[] = rings[id].cells;
  const grounds = (['cinnabar', 'raised'] as const).map((look) =>
    filled(
      cells.map((cell, at) => (cell.look === look ? cellPath(id, at, band) : '')).join(''),
      dialColours[look],
    ),
  );
  const spokes = cells.map((_, at) => spokePath(band, edgeOf(id, at))).join('');
  const names = (cell: Cell, at: number): Mark[] => {
    const ink = id === 'earth' || cell.look === 'raised' ? dialColours.ivory : dialColours.gold;
    return cell.look === 'unlettered' ? [] : nameMarks(id, at, band, ink);
  };
  return [
    ...grounds.filter(({ d }) => d),
    stroked(spokes, dialColours.rule, cells.length > 24 ? 1 : 1.8),
    ...(id === 'trigrams' ? trigramMarks(band) : cells.flatMap(names)),
  ];
}

export function litCellMarks(id: RingId, index: number, band: Band): Mark[] {
  return [
    filled(cellPath(id, index, band), dialColours.gold),
    ...nameMarks(id, index, band, dialColours.lacquer),
  ];
}

/** A tick at every degree, and a number at every mountain's centre. */
export function scaleMarks({ inner, outer }: Band): Mark[] {
  const depth = outer - inner;
  const every = (stepDeg: number): number[] => Array.from({ length: 360 / stepDeg }, (_, at) => at * stepDeg);
  const ticks = (stepDeg: number, length: number): string =>
    every(stepDeg)
      .map((degrees) => spokePath({ inner: outer - depth * length, outer }, degrees))
      .join('');
  const size = Math.min(28, depth * 0.56);
  return [
    stroked(ticks(1, 0.19), dialColours.gold, 1.1),
    stroked(ticks(5, 0.32), dialColours.gold, 2),
    ...every(15).map((degrees) =>
      lettering(
        String(degrees),
        degrees,
        inner + depth * 0.36,
        size,
        degrees ? dialColours.ivory : dialColours.north,
      ),
    ),
  ];
}
