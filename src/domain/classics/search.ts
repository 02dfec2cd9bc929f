import type { Hit, Passage } from '@/src/contract/classics';
import { fold, traceFold } from './fold';
import { locusAt, textIn } from './passages';

/** How much of the text a hit shows on each side. */
export const CONTEXT = { before: 10, after: 22 };

/** A book's folded text, with where each passage starts in it and in the text that is shown. */
export interface FoldedBook {
  folded: string;
  foldedStarts: number[];
  starts: number[];
}

/** Folds further passages onto the end of a book. */
export function foldOnto(book: FoldedBook, passages: Passage[]): FoldedBook {
  for (const { start, text } of passages) {
    book.starts.push(start);
    book.foldedStarts.push(book.folded.length);
    book.folded += fold(text);
  }
  return book;
}

export const nothingFolded = (): FoldedBook => ({ folded: '', foldedStarts: [], starts: [] });

/** Every place where `needle` starts, overlapping ones included. */
export function occurrences(text: string, needle: string): number[] {
  const found: number[] = [];
  if (needle === '') return found;
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) found.push(at);
  return found;
}

/** A place in the folded text: the passage that it lies in, and how far into that passage's fold. */
export interface FoldedPlace {
  passageStart: number;
  at: number;
}

export function placeOf({ foldedStarts, starts }: FoldedBook, position: number): FoldedPlace {
  let [low, high] = [0, starts.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((foldedStarts[middle] ?? 0) <= position) low = middle;
    else high = middle - 1;
  }
  return { passageStart: starts[low] ?? 0, at: position - (foldedStarts[low] ?? 0) };
}

/** Hits that start in one passage. They end in it, or no later than the passage that starts at `reach`. */
export interface Match {
  passageStart: number;
  reach: number;
  /** Offsets into the passage's fold. */
  positions: number[];
}

/** Traces a match back to the text that is shown. `around` holds its passages and their neighbours. */
export function hitsOf({ passageStart, reach, positions }: Match, needle: string, around: Passage[]): Hit[] {
  const crossed = around.filter(({ start }) => start >= passageStart && start <= reach);
  const { spanOf } = traceFold(crossed.map(({ text }) => text).join(''));
  const words = (start: number, end: number): string => textIn(around, { start, end }, ' ');
  const gapAt = (offset: number): string => (around.some(({ start }) => start === offset) ? ' ' : '');

  return positions.map((position) => {
    const span = spanOf(position, needle.length);
    const [start, end] = [passageStart + span.start, passageStart + span.end];
    return {
      start,
      end,
      before: (words(start - CONTEXT.before, start) + gapAt(start)).trimStart(),
      match: words(start, end),
      after: gapAt(end) + words(end, end + CONTEXT.after),
      ...locusAt(crossed, start),
    };
  });
}
