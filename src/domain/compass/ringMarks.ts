import { around } from '../bearings/angles';
import { trigrams } from '../bearings/trigrams';
import { toRadians } from '../geodesy/angles';
import { dialColours } from './dialColours';
import {
  boxPath,
  filled,
  group,
  sectorPath,
  spokePath,
  stroked,
  type Band,
  type GlyphsMark,
  type Mark,
} from './drawing';
import { rings, type Cell, type RingId } from './rings';

/** How far below a glyph's middle its baseline lies, as a share of the type size. */
const BASELINE_DROP = 0.38;

/** A Chinese character, which is as wide as its size, with its middle on a radius and its top to the rim. */
interface Letter {
  character: string;
  turnDeg: number;
  radius: number;
  size: number;
}

function lettering(letters: Letter[], fill: string): GlyphsMark[] {
  const glyphOf = ({ character, turnDeg, radius, size }: Letter): GlyphsMark['glyphs'][number] => {
    const [left, baseline] = [-size / 2, size * BASELINE_DROP - radius];
    const [sin, cos] = [Math.sin(toRadians(turnDeg)), Math.cos(toRadians(turnDeg))];
    return { character, turnDeg, x: left * cos - baseline * sin, y: left * sin + baseline * cos };
  };
  return Array.from(new Set(letters.map(({ size }) => size)), (size) => ({
    kind: 'glyphs',
    glyphs: letters.filter((letter) => letter.size === size).map(glyphOf),
    size,
    fill,
  }));
}

export interface CellPlace {
  id: RingId;
  index: number;
  band: Band;
}

/** The direction that is a share of the way across a cell. */
function across({ id, index }: CellPlace, share: number): number {
  return rings[id].startDeg + ((index + share) * 360) / rings[id].cells.length;
}

const cellPath = (place: CellPlace): string => sectorPath(place.band, across(place, 0), across(place, 1));

/** A name reads from the rim inward, as large as its cell allows. */
function lettersOf(place: CellPlace): Letter[] {
  const { inner, outer } = place.band;
  const { cells } = rings[place.id];
  const characters = Array.from(around<Cell>(cells, place.index).name);
  const middle = (inner + outer) / 2;
  const cellWidth = (2 * Math.PI * middle) / cells.length;
  const size =
    characters.length === 1
      ? Math.min(cellWidth * 0.76, (outer - inner) * 0.7)
      : Math.min(cellWidth * 0.98, (outer - inner) * 0.45);
  return characters.map((character, at) => ({
    character,
    size,
    turnDeg: across(place, 0.5),
    radius: middle + ((characters.length - 1) / 2 - at) * size * 1.02,
  }));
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
  const names = trigrams.map(({ name }, at) => ({
    character: name,
    turnDeg: at * 45,
    radius: inner + depth * 0.73,
    size: depth * 0.38,
  }));
  return [
    ...trigrams.map(({ lines }, at) =>
      group([filled(lines.map(line).join(''), dialColours.gold)], { turnDeg: at * 45 }),
    ),
    ...lettering(names, dialColours.gold),
  ];
}

export function ringMarks(id: RingId, band: Band): Mark[] {
  const places = rings[id].cells.map(({ look }: Cell, index) => ({ id, index, band, look }));
  const grounds = (['cinnabar', 'raised'] as const)
    .map((look) =>
      filled(
        places
          .filter((place) => place.look === look)
          .map(cellPath)
          .join(''),
        dialColours[look],
      ),
    )
    .filter(({ d }) => d);
  const spokes = places.map((place) => spokePath(band, across(place, 0))).join('');
  const letters = places.filter(({ look }) => look !== 'unlettered').flatMap(lettersOf);
  const ink = id === 'earth' || places.some(({ look }) => look === 'raised') ? 'ivory' : 'gold';
  return [
    ...grounds,
    stroked(spokes, dialColours.rule, places.length > 24 ? 1 : 1.8),
    ...(id === 'trigrams' ? trigramMarks(band) : lettering(letters, dialColours[ink])),
  ];
}

export function litCellMarks(places: CellPlace[]): Mark[] {
  return [
    filled(places.map(cellPath).join(''), dialColours.gold),
    ...lettering(places.flatMap(lettersOf), dialColours.lacquer),
  ];
}

/** A tick at every degree, and a number at every mountain's centre. */
export function scaleMarks({ inner, outer }: Band): Mark[] {
  const depth = outer - inner;
  const size = Math.min(28, depth * 0.56);
  const every = (stepDeg: number): number[] => Array.from({ length: 360 / stepDeg }, (_, at) => at * stepDeg);
  const ticks = (stepDeg: number, length: number): string =>
    every(stepDeg)
      .map((degrees) => spokePath({ inner: outer - depth * length, outer }, degrees))
      .join('');
  const numeral = (degrees: number): Mark => ({
    kind: 'text',
    text: String(degrees),
    y: size * BASELINE_DROP - inner - depth * 0.36,
    turnDeg: degrees,
    size,
    fill: degrees === 0 ? dialColours.north : dialColours.ivory,
    font: 'serif',
  });
  return [
    stroked(ticks(1, 0.19), dialColours.gold, 1.1),
    stroked(ticks(5, 0.32), dialColours.gold, 2),
    ...every(15).map(numeral),
  ];
}
