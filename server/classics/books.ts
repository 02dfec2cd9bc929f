import type { BookEdit, Chapter, Passage, StaffBook } from '@/src/contract/classics';
import type { Page } from '@/src/contract/common';
import type { ListQuery } from '@/src/contract/staff';
import { fold } from '@/src/domain/classics/fold';
import { PART_LENGTH } from '@/src/domain/classics/limits';
import type { PartRange } from '@/src/domain/classics/passages';
import { pageOf } from '../database/lists';
import { queryAll, queryFirst, queryOne, type Db } from '../database/pool';

const COLUMNS = `id, title, category, author, edition, source, licence, member_only as "memberOnly", withdrawn,
  version, length`;

export function listBooks(db: Db): Promise<StaffBook[]> {
  return queryAll(db, `select ${COLUMNS} from books where not withdrawn order by serial`);
}

export function findBook(db: Db, id: string): Promise<StaffBook | undefined> {
  return queryFirst(db, `select ${COLUMNS} from books where id = $1`, [id]);
}

/** Words are folded, so that 葬书 finds 葬書. A library has few enough books to do that here. */
export async function pageOfBooks(db: Db, { search = '', cursor }: ListQuery): Promise<Page<StaffBook>> {
  const rows = await queryAll<StaffBook & { serial: number }>(
    db,
    `select serial, ${COLUMNS} from books where serial > $1 order by serial`,
    [cursor ?? 0],
  );
  const words = search.split(/\s+/).map(fold);
  const matches = rows.filter(({ title, author, source }) =>
    words.every((word) => fold(title + author + source).includes(word)),
  );
  return pageOf(matches, ({ serial }) => serial);
}

export function editBook(db: Db, id: string, edit: BookEdit): Promise<StaffBook> {
  const { title, category, author, edition, source, licence, memberOnly, withdrawn } = edit;
  return queryOne(
    db,
    `update books set (title, category, author, edition, source, licence, member_only, withdrawn)
       = ($2, $3, $4, $5, $6, $7, $8, $9)
     where id = $1 returning ${COLUMNS}`,
    [id, title, category, author, edition, source, licence, memberOnly, withdrawn],
  );
}

export async function contentsOf(db: Db, id: string): Promise<Chapter[]> {
  return (await queryOne<{ contents: Chapter[] }>(db, 'select contents from books where id = $1', [id]))
    .contents;
}

export async function passagesOf(db: Db, id: string, { first, last }: PartRange): Promise<Passage[]> {
  const rows = await queryAll<{ passage: Passage }>(
    db,
    'select passage from book_passages where book_id = $1 and start >= $2 and start < $3 order by start',
    [id, first * PART_LENGTH, (last + 1) * PART_LENGTH],
  );
  return rows.map(({ passage }) => passage);
}
