import type { Chapter, Passage } from '@/src/contract/classics';
import { PASSAGE_LENGTH } from '@/src/domain/classics/limits';
import { NAME_LENGTH } from '@/src/domain/text/limits';
import { mainText, type Juan, type Run } from './manuscript';

export interface BookText {
  passages: Passage[];
  chapters: Chapter[];
  length: number;
}

type Piece = Pick<Passage, 'text' | 'glosses' | 'leaves'>;

/** How much of a long paragraph makes one passage: up to its last full stop, or else all that fits. */
function cutOf(text: string): number {
  if (text.length <= PASSAGE_LENGTH) return text.length;
  const fits = text.slice(0, PASSAGE_LENGTH).replace(/[\ud800-\udbff]$/, '');
  return /^.+[。！？][」』”’）]*/.exec(fits)?.[0].length ?? fits.length;
}

function append(piece: Piece, { text, gloss, leaf }: Run): void {
  const [from, to] = [piece.text.length, piece.text.length + text.length];
  const open = piece.glosses.at(-1);
  if (gloss && open?.[1] === from) open[1] = to;
  else if (gloss) piece.glosses.push([from, to]);
  if (leaf && leaf !== piece.leaves.at(-1)?.[1]) piece.leaves.push([from, leaf]);
  piece.text += text;
}

function* piecesOf(runs: Run[]): Generator<Piece> {
  let rest = runs.map(({ text }) => text).join('');
  let size = cutOf(rest);
  let piece: Piece = { text: '', glosses: [], leaves: [] };
  for (const run of runs) {
    for (let taken = 0; taken < run.text.length;) {
      const text = run.text.slice(taken, taken + size - piece.text.length);
      append(piece, { ...run, text });
      taken += text.length;
      if (piece.text.length < size) continue;
      yield piece;
      rest = rest.slice(size);
      size = cutOf(rest);
      piece = { text: '', glosses: [], leaves: [] };
    }
  }
}

const asName = (text: string): string => Array.from(text.replace(/\s+/g, ' ')).slice(0, NAME_LENGTH).join('');

/** Lays a book's paragraphs end to end as passages, and lists its contents. */
export function typeset(juans: Juan[]): BookText {
  const book: BookText = { passages: [], chapters: [], length: 0 };
  for (const { title, paragraphs } of juans.filter((each) => each.paragraphs.length > 0)) {
    const [juan, opening] = [asName(title), book.length];
    book.chapters.push({ title: juan, start: opening, isJuan: true });
    for (const { kind, runs } of paragraphs) {
      const heading = kind === 'heading' && asName(mainText({ runs }));
      if (heading && heading !== juan && !(book.length === opening && heading.includes(juan))) {
        book.chapters.push({ title: heading, start: book.length, isJuan: false });
      }
      for (const piece of piecesOf(runs)) {
        book.passages.push({ start: book.length, kind, juan, opensJuan: book.length === opening, ...piece });
        book.length += piece.text.length;
      }
    }
  }
  return book;
}
