import type { BookHits, Passage, SearchRequest } from '@/src/contract/classics';
import { foldQuery } from '@/src/domain/classics/fold';
import { PASSAGE_LENGTH } from '@/src/domain/classics/limits';
import { CONTEXT, hitsOf, occurrences } from '@/src/domain/classics/search';
import { queryAll, type Db } from '../database/pool';

interface MatchRow {
  bookId: string;
  passageStart: number;
  reach: number;
  folded: string;
  /** Hits that start in this passage, in the passages before it, and in the whole book. */
  here: number;
  earlier: number;
  count: number;
  around: Passage[];
}

/** The pattern takes one character for each hit, so what its removal shortens a text by is the count. */
const hitsIn = (column: string): string =>
  `length(${column}) - length(regexp_replace(${column}, $3, '', 'g'))`;

const MATCHES = `
  with matched as materialized (
    select book_id, start, ${hitsIn('folded')} - (${hitsIn('overlap')}) as here
    from book_passages where book_id = any($1) and strpos(folded, $2) > 0
  ), counted as (
    select *, sum(here) over (partition by book_id order by start) - here as earlier,
      sum(here) over (partition by book_id) as count
    from matched where here > 0
  )
  select book_id as "bookId", start as "passageStart", reach, folded, here, earlier, count,
    (select json_agg(near.passage order by near.start) from book_passages near
     where near.book_id = own.book_id and near.start between own.start - ${PASSAGE_LENGTH + CONTEXT.before}
       and own.reach + ${PASSAGE_LENGTH + CONTEXT.after}) as around
  from counted join book_passages own using (book_id, start)
  where earlier + here > $4 and earlier < $5
  order by book_id, start`;

/** Counts the hits in each book, and returns the asked stretch of them. */
export async function findHits(
  db: Db,
  bookIds: string[],
  { phrase, skip, take }: SearchRequest,
): Promise<BookHits[]> {
  const needle = foldQuery(phrase);
  if (needle === '') return [];
  // A fold holds no punctuation, so nothing in it means anything to a pattern.
  const [head, ...rest] = needle;
  const pattern = rest.length > 0 ? `${head}(?=${rest.join('')})` : head;

  const books = new Map<string, BookHits>();
  for (const row of await queryAll<MatchRow>(db, MATCHES, [bookIds, needle, pattern, skip, skip + take])) {
    const { bookId, count, earlier, here } = row;
    const positions = occurrences(row.folded, needle).slice(
      Math.max(0, skip - earlier),
      Math.min(here, skip + take - earlier),
    );
    const book = books.get(bookId) ?? { bookId, count, hits: [] };
    book.hits.push(...hitsOf({ ...row, positions }, needle, row.around));
    books.set(bookId, book);
  }
  return [...books.values()];
}
