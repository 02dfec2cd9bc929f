import type { Chapter, Passage } from '@/src/contract/classics';
import { PARTS_PER_CALL } from '@/src/domain/classics/limits';
import { partOf, type PartRange } from '@/src/domain/classics/passages';
import { filesOf, type LibraryAccount } from './bookFiles';
import type { Edition } from './slots';

export const allPartsOf = ({ length }: Edition): PartRange => ({ first: 0, last: partOf(length - 1) });

export const numbersIn = ({ first, last }: PartRange): number[] =>
  Array.from({ length: last - first + 1 }, (_, at) => first + at);

/** Cuts a range into the pieces that one call each can fetch. */
export function batchesOf(range: PartRange): PartRange[] {
  return numbersIn(range)
    .filter((_, at) => at % PARTS_PER_CALL === 0)
    .map((first) => ({ first, last: Math.min(range.last, first + PARTS_PER_CALL - 1) }));
}

/** From this device if they are on it, and otherwise from the server. */
export async function readPassages(
  account: LibraryAccount,
  book: Edition,
  range: PartRange,
): Promise<Passage[]> {
  const { id, version } = book;
  const batches: Passage[][] = [];
  for (const batch of batchesOf({ ...range, last: Math.min(range.last, allPartsOf(book).last) })) {
    const stored = await Promise.all(
      numbersIn(batch).map((number) => filesOf(account, book).part(number).read()),
    );
    if (stored.every((part) => part !== null)) {
      batches.push(...stored);
    } else {
      const reply = await account.api.call('GET /books/:id/passages', {
        params: { id },
        query: { version, ...batch },
      });
      batches.push(reply.passages);
    }
  }
  return batches.flat();
}

export async function readContents(account: LibraryAccount, book: Edition): Promise<Chapter[]> {
  const sent = { params: { id: book.id }, query: { version: book.version } };
  const stored = await filesOf(account, book).contents.read();
  return stored ?? (await account.api.call('GET /books/:id/contents', sent)).chapters;
}
