import type { Book, BookHits, Chapter, Passage, SearchRequest } from '@/src/contract/classics';
import type { Row } from '@/src/contract/rows';
import { anchorFinder } from '@/src/domain/classics/anchors';
import { fold } from '@/src/domain/classics/fold';
import { PART_LENGTH } from '@/src/domain/classics/limits';
import { partsFor, type PartRange, type Span } from '@/src/domain/classics/passages';
import { sentencesOf, type Sentence } from '@/src/domain/classics/sentences';
import type { Slot } from '../storage/savedValues';
import type { LibraryAccount } from './bookFiles';
import { createDeviceSearch, type DeviceSearch } from './deviceSearch';
import { download, refreshCatalogue, removeDownload, type OnProgress } from './downloads';
import type { Edition } from './slots';
import { allPartsOf, readContents, readPassages } from './texts';

/** Where each note lies, by its id. Null for one whose words are no longer in the book. */
export type Places = Record<string, Span | null>;

export interface Library {
  refreshCatalogue(): Promise<void>;
  contents(book: Edition): Promise<Chapter[]>;
  passages(book: Edition, range: PartRange): Promise<Passage[]>;
  /** The next stretch to read aloud. It is empty only at the end of the book. */
  sentencesFrom(book: Edition, offset: number): Promise<Sentence[]>;
  download(book: Edition, onProgress: OnProgress): Promise<void>;
  removeDownload(id: string): Promise<void>;
  searchDevice: DeviceSearch;
  searchServer(request: SearchRequest & { bookId?: string }): Promise<BookHits[]>;
  /** The ids of the books whose title or author holds the phrase. */
  searchTitles(books: Book[], phrase: string): string[];
  /** Finds notes that were made in another version of the book. */
  placeNotes(book: Edition, notes: Row<'annotation'>[]): Promise<Places>;
}

async function sentencesFrom(account: LibraryAccount, book: Edition, offset: number): Promise<Sentence[]> {
  if (offset >= book.length) return [];
  const passages = await readPassages(account, book, partsFor({ start: offset, end: offset + PART_LENGTH }));
  const sentences = passages.flatMap(sentencesOf).filter(({ end }) => end > offset);
  return sentences.length > 0 ? sentences : sentencesFrom(account, book, offset + PART_LENGTH);
}

/** What is found stays on this device. The note itself is left alone, since another may hold another version. */
async function placeNotes(
  account: LibraryAccount,
  book: Edition,
  notes: Row<'annotation'>[],
): Promise<Places> {
  const slot: Slot<Record<string, Places>> = { key: `classics.places.${book.id}`, initial: {} };
  const known = account.saved.get(slot)[book.version] ?? {};
  const unplaced = notes.filter(({ id }) => known[id] === undefined);
  if (unplaced.length === 0) return known;
  const passages = await readPassages(account, book, allPartsOf(book));
  const find = anchorFinder(passages.map(({ text }) => text).join(''));
  const places = { ...known, ...Object.fromEntries(unplaced.map((note) => [note.id, find(note)])) };
  await account.saved.set(slot, { [book.version]: places });
  return places;
}

export function openLibrary(account: LibraryAccount): Library {
  return {
    refreshCatalogue: () => refreshCatalogue(account),
    contents: (book) => readContents(account, book),
    passages: (book, range) => readPassages(account, book, range),
    sentencesFrom: (book, offset) => sentencesFrom(account, book, offset),
    download: (book, onProgress) => download(account, book, onProgress),
    removeDownload: (id) => removeDownload(account, id),
    searchDevice: createDeviceSearch(account),
    searchServer: async (query) => (await account.api.call('GET /books/hits', { query })).books,
    searchTitles(books, phrase) {
      const needle = fold(phrase);
      return books
        .filter(({ title, author }) => needle && fold(title + author).includes(needle))
        .map(({ id }) => id);
    },
    placeNotes: (book, notes) => placeNotes(account, book, notes),
  };
}
