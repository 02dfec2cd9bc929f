import type { BookHits, Hit, Passage, SearchRequest } from '@/src/contract/classics';
import { foldQuery } from '@/src/domain/classics/fold';
import { PASSAGE_LENGTH } from '@/src/domain/classics/limits';
import { partsFor } from '@/src/domain/classics/passages';
import {
  CONTEXT,
  foldOnto,
  hitsOf,
  nothingFolded,
  occurrences,
  placeOf,
  type FoldedBook,
  type Match,
} from '@/src/domain/classics/search';
import { filesOf, type LibraryAccount } from './bookFiles';
import type { Edition } from './slots';
import { allPartsOf, numbersIn, readPassages } from './texts';

export type DeviceSearch = (books: Edition[], request: SearchRequest) => Promise<BookHits[]>;

function matchesOf(book: FoldedBook, needle: string, positions: number[]): Match[] {
  const matches = new Map<number, Match>();
  for (const position of positions) {
    const { passageStart, at } = placeOf(book, position);
    const reach = placeOf(book, position + needle.length - 1).passageStart;
    const earlier = matches.get(passageStart)?.positions ?? [];
    matches.set(passageStart, { passageStart, reach, positions: [...earlier, at] });
  }
  return [...matches.values()];
}

/** Searches downloaded books by scanning their folded text, which then stays in memory. */
export function createDeviceSearch(account: LibraryAccount): DeviceSearch {
  const inMemory = new Map<string, FoldedBook>();

  /** Folds the book again if it was stored by a version of the app that folded differently. */
  async function readFolded(book: Edition): Promise<FoldedBook> {
    const file = filesOf(account, book).folded;
    const stored = await file.read();
    if (stored) return stored;
    const fresh = foldOnto(nothingFolded(), await readPassages(account, book, allPartsOf(book)));
    await file.write(fresh);
    return fresh;
  }

  async function traceAll(book: Edition, needle: string, matches: Match[]): Promise<Hit[]> {
    const parts = new Map<number, Passage[]>();
    const hits: Hit[] = [];
    for (const match of matches) {
      const span = {
        start: match.passageStart - CONTEXT.before,
        end: match.reach + PASSAGE_LENGTH + CONTEXT.after,
      };
      const numbers = numbersIn(partsFor(span));
      for (const number of numbers.filter((each) => !parts.has(each))) {
        parts.set(number, await readPassages(account, book, { first: number, last: number }));
      }
      const around = numbers.flatMap((number) => parts.get(number) ?? []);
      hits.push(...hitsOf(match, needle, around));
    }
    return hits;
  }

  return async (books, { phrase, skip, take }) => {
    const needle = foldQuery(phrase);
    const results: BookHits[] = [];
    for (const book of books) {
      const folded = inMemory.get(book.version) ?? (await readFolded(book));
      inMemory.set(book.version, folded);
      const positions = occurrences(folded.folded, needle);
      const hits = await traceAll(
        book,
        needle,
        matchesOf(folded, needle, positions.slice(skip, skip + take)),
      );
      if (hits.length > 0) results.push({ bookId: book.id, count: positions.length, hits });
    }
    return results;
  };
}
