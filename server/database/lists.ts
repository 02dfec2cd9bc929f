import type { Page } from '@/src/contract/common';

export const PAGE_SIZE = 30;

/** The row past the page's end only tells that there is more. */
export const PAGE_LIMIT = `limit ${PAGE_SIZE + 1}`;

/** Makes a page of rows that were selected with `PAGE_LIMIT`. */
export function pageOf<Row>(rows: Row[], cursorOf: (row: Row) => string | number): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, next: last && rows.length > PAGE_SIZE ? String(cursorOf(last)) : null };
}

/** For `… ilike all($1)`: every typed word must occur. With no words, every row passes. */
export function wordPatterns(search = ''): string[] {
  const words = search.normalize('NFKC').split(/\s+/).filter(Boolean);
  return words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
