import type { Passage } from '@/src/contract/classics';
import type { Span } from './passages';

/**
 * The reader sets its own lines. React Native cannot say which character lies under a finger, but Chinese
 * type is square, so where every character stands is arithmetic, and the same on every platform.
 */
export interface TypeArea {
  width: number;
  /** On each side of that width. */
  margin: number;
  /** Of the main text, in px. */
  size: number;
  /** Line height over size. */
  leading: number;
}

/** One character, with its place in its line. */
export interface Cell extends Span {
  character: string;
  x: number;
  width: number;
  size: number;
  gloss: boolean;
}

const SCALES = { heading: 1.2, text: 1, commentary: 0.86, gloss: 0.74 };
const TRACKING = 1.03;
const COMMENTARY_INDENT = 14;

const HANGS = /[，。、；：？！]/;
const NEVER_FIRST = /[，。、；：？！」』》〉）】〕”’…,.;:?!)\]]/;
const NEVER_LAST = /[「『《〈（【〔“‘([]/;
const IN_WORD = /\w/;

/** Latin letters and digits are set at half the width, in a face whose characters are all equally wide. */
export const isNarrow = (character: string): boolean => character < '\u0300';

export const lineHeightOf = (kind: Passage['kind'], { size, leading }: TypeArea): number =>
  Math.round(size * SCALES[kind] * leading);

function mayBreakAfter({ character }: Cell, next: string): boolean {
  return (
    !NEVER_FIRST.test(next) && !NEVER_LAST.test(character) && !(IN_WORD.test(character) && IN_WORD.test(next))
  );
}

/** Gives a full line back its last characters until the break falls where one may. */
function broken(cells: Cell[], next: string): Cell[] {
  const last = cells.findLastIndex((cell, at) => mayBreakAfter(cell, cells[at + 1]?.character ?? next));
  return last < cells.length / 2 ? cells : cells.slice(0, last + 1);
}

/** The line of a passage that begins at `from`. */
export function lineFrom({ start, text, kind, glosses }: Passage, from: number, area: TypeArea): Cell[] {
  const indent = kind === 'commentary' ? COMMENTARY_INDENT : 0;
  const [measure, usual] = [area.width - indent, area.size * SCALES[kind]];
  // The characters are spread so that a whole number of them fills the line.
  const spread = measure / Math.max(1, Math.floor(measure / (usual * TRACKING))) / usual;

  const cells: Cell[] = [];
  let [x, offset] = [indent, from];
  for (const character of text.slice(from - start)) {
    const gloss = glosses.some(([opens, closes]) => offset >= start + opens && offset < start + closes);
    const size = gloss ? area.size * SCALES.gloss : usual;
    const width = size * spread * (isNarrow(character) ? 0.5 : 1);
    const edge = HANGS.test(character) ? x : x + width;
    if (edge > area.width + 0.5 && cells.length > 0) return broken(cells, character);
    cells.push({ character, start: offset, end: offset + character.length, x, width, size, gloss });
    x += width;
    offset += character.length;
  }
  return cells;
}
