import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import type { BookDetails, Passage, StaffBook } from '@/src/contract/classics';
import { FOLD_VERSION } from '@/src/domain/classics/fold';
import { uuidFrom } from '@/src/domain/ids';
import { QUERY_LENGTH } from '@/src/domain/classics/limits';
import { partsFor } from '@/src/domain/classics/passages';
import { foldOnto, nothingFolded, placeOf } from '@/src/domain/classics/search';
import { lockName, queryAll, transaction, type Transaction } from '../database/pool';
import { editBook, findBook, passagesOf } from './books';
import type { BookText } from './import/typeset';

export interface NewBook extends BookText {
  id: string;
  /** What a book starts with. A book that is already there keeps its own, which staff may have edited. */
  details: BookDetails;
  /** What was asked for by name, and so also changes a book that is already there. */
  stated: Partial<BookDetails>;
}

export interface Shelved {
  book: StaffBook;
  outcome: 'added' | 'updated' | 'unchanged';
}

const digest = (text: string): string => createHash('sha256').update(text).digest('hex');

/** The same source gets the same id on every server and at every import. */
export const bookIdFor = (key: string): string => uuidFrom(digest(key));

async function storePassages(tx: Transaction, bookId: string, passages: Passage[]): Promise<void> {
  const book = foldOnto(nothingFolded(), passages);
  const rows = passages.map((passage, at) => {
    const end = book.foldedStarts[at + 1] ?? book.folded.length;
    const overlap = Array.from(book.folded.slice(end, end + 2 * QUERY_LENGTH))
      .slice(0, QUERY_LENGTH - 1)
      .join('');
    const folded = book.folded.slice(book.foldedStarts[at], end) + overlap;
    const reach = placeOf(book, end + overlap.length - 1).passageStart;
    return { start: passage.start, folded, overlap, reach, passage };
  });
  await tx.query('delete from book_passages where book_id = $1', [bookId]);
  await tx.query(
    `insert into book_passages (book_id, start, folded, overlap, reach, passage)
     select $1, * from json_to_recordset($2) as r(start int, folded text, overlap text, reach int, passage json)`,
    [bookId, JSON.stringify(rows)],
  );
  await tx.query('update books set fold_version = $2 where id = $1', [bookId, FOLD_VERSION]);
}

async function storeText(tx: Transaction, book: StaffBook, { passages, chapters }: BookText): Promise<void> {
  const { id, title, category, author, edition, source, licence, memberOnly, version, length } = book;
  await tx.query(
    `insert into books (id, title, category, author, edition, source, licence, member_only, version, length,
       contents, fold_version)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, 0)
     on conflict (id) do update set version = $9, length = $10, contents = $11`,
    [
      id,
      title,
      category,
      author,
      edition,
      source,
      licence,
      memberOnly,
      version,
      length,
      JSON.stringify(chapters),
    ],
  );
  await storePassages(tx, id, passages);
}

async function shelve(tx: Transaction, { id, details, stated, ...text }: NewBook): Promise<Shelved> {
  const earlier = await findBook(tx, id);
  const version = digest(JSON.stringify(text.passages)).slice(0, 16);
  const book = { id, withdrawn: false, ...details, ...earlier, ...stated, version, length: text.length };
  if (isDeepStrictEqual(book, earlier)) return { book, outcome: 'unchanged' };
  if (version !== earlier?.version) await storeText(tx, book, text);
  return earlier ? { book: await editBook(tx, id, book), outcome: 'updated' } : { book, outcome: 'added' };
}

/** Several processes may start at once, so those that write books take turns. */
function inTurn<Result>(pool: Pool, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  return transaction(pool, async (tx) => {
    await lockName(tx, 'classics/shelving');
    return work(tx);
  });
}

/** Stores all of the books or none. */
export function shelveBooks(pool: Pool, books: NewBook[]): Promise<Shelved[]> {
  return inTurn(pool, async (tx) => {
    const shelved: Shelved[] = [];
    for (const book of books) shelved.push(await shelve(tx, book));
    return shelved;
  });
}

export function refoldBooks(pool: Pool): Promise<void> {
  return inTurn(pool, async (tx) => {
    const stale = await queryAll<{ id: string; length: number }>(
      tx,
      'select id, length from books where fold_version <> $1',
      [FOLD_VERSION],
    );
    for (const { id, length } of stale) {
      await storePassages(tx, id, await passagesOf(tx, id, partsFor({ start: 0, end: length })));
    }
  });
}
