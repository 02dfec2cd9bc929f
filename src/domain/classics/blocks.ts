import type { Passage } from '@/src/contract/classics';
import { isNarrow, lineFrom, lineHeightOf, type Cell, type TypeArea } from './lines';
import { endOf, overlaps, type Span } from './passages';

/** A few lines of one passage: a row of the reader's list, so that no row is costly to draw. */
export interface Block extends Span {
  passage: Passage;
  area: TypeArea;
  lineStarts: number[];
  lineHeight: number;
  /** The space above its first line. */
  top: number;
  height: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const LINES_PER_BLOCK = 3;
/** In sizes of its characters. */
const BOX_HEIGHT = 1.4;
/** In sizes of the main text. */
const SPACE_ABOVE = { heading: 1.3, text: 0.7, commentary: 0.25, juan: 2.6 };

function blocksOf(passage: Passage, area: TypeArea): Block[] {
  const blocks: Block[] = [];
  const lineHeight = lineHeightOf(passage.kind, area);
  const space = SPACE_ABOVE[passage.opensJuan && passage.start > 0 ? 'juan' : passage.kind];
  for (let end = passage.start; end < endOf(passage);) {
    const start = end;
    const lineStarts: number[] = [];
    while (end < endOf(passage) && lineStarts.length < LINES_PER_BLOCK) {
      lineStarts.push(end);
      end = lineFrom(passage, end, area).at(-1)?.end ?? endOf(passage);
    }
    const top = start === passage.start ? Math.round(space * area.size) : 0;
    blocks.push({
      passage,
      area,
      start,
      end,
      lineStarts,
      lineHeight,
      top,
      height: top + lineStarts.length * lineHeight,
    });
  }
  return blocks;
}

/** Sets passages in one area. Each is set once, so loading more of a book costs only what is new. */
export function blockSetter(area: TypeArea): (passages: Passage[]) => Block[] {
  const done = new WeakMap<Passage, Block[]>();
  return (passages) =>
    passages.flatMap((passage) => {
      const blocks = done.get(passage) ?? blocksOf(passage, area);
      done.set(passage, blocks);
      return blocks;
    });
}

/** The block that holds an offset, or the last one if the offset lies beyond them all. */
export function indexAt(blocks: Block[], offset: number): number {
  const index = blocks.findIndex(({ end }) => end > offset);
  return index < 0 ? blocks.length - 1 : index;
}

/** The character nearest to a point that is measured from the corner of one block, and may lie outside it. */
export function cellAt(blocks: Block[], index: number, x: number, y: number): Cell | undefined {
  const [above, block, below] = [blocks[index - 1], blocks[index], blocks[index + 1]];
  if (!block) return undefined;
  if (y < 0 && above) return cellAt(blocks, index - 1, x, y + above.height);
  if (y >= block.height && below) return cellAt(blocks, index + 1, x, y - block.height);
  const line = Math.min(block.lineStarts.length - 1, Math.floor((y - block.top) / block.lineHeight));
  const cells = lineFrom(block.passage, block.lineStarts[line] ?? block.start, block.area);
  return cells.find((cell) => x < cell.x + cell.width) ?? cells.at(-1);
}

/** Where a span lies in a block: a box for each line that it touches. */
export function boxesOf(block: Block, span: Span): Box[] {
  if (!overlaps(block, span)) return [];
  return block.lineStarts.flatMap((from, line) => {
    const cells = lineFrom(block.passage, from, block.area).filter((cell) => overlaps(cell, span));
    const [first, last] = [cells[0], cells.at(-1)];
    if (!first || !last) return [];
    const height = Math.round((block.lineHeight / block.area.leading) * BOX_HEIGHT);
    const y = block.top + line * block.lineHeight + (block.lineHeight - height) / 2;
    return [{ x: first.x, y, width: last.x + last.width - first.x, height }];
  });
}

export const boxAt = (block: Block, offset: number): Box | undefined =>
  boxesOf(block, { start: offset, end: offset + 1 })[0];

/** Characters that are drawn as one piece of text, each `first.width` after the one before. */
export interface Strip {
  first: Cell;
  y: number;
  width: number;
  text: string;
}

const IDEOGRAPH = /[\u3400-\u4dbf\u4e00-\u9fff]/;
const SQUARE_STOP = /[，。、；：？！]/;

/** Whether every font puts `next` one cell on. Fonts squeeze marks that meet, and rarer signs vary in width. */
function keepsStep({ character, size }: Cell, next: Cell): boolean {
  if (size !== next.size || /\s/.test(character + next.character)) return false;
  if (isNarrow(character)) return isNarrow(next.character);
  if (IDEOGRAPH.test(character)) return IDEOGRAPH.test(next.character) || SQUARE_STOP.test(next.character);
  return SQUARE_STOP.test(character) && IDEOGRAPH.test(next.character);
}

export function stripsOf({ passage, area, lineStarts, lineHeight, top }: Block): Strip[] {
  const strips: Strip[] = [];
  lineStarts.forEach((from, line) => {
    lineFrom(passage, from, area).forEach((cell, at, cells) => {
      const [before, open] = [cells[at - 1], strips.at(-1)];
      if (before && open && keepsStep(before, cell)) {
        open.text += cell.character;
        open.width += cell.width;
      } else {
        strips.push({ first: cell, y: top + line * lineHeight, width: cell.width, text: cell.character });
      }
    });
  });
  return strips;
}
