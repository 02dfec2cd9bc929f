import { randomUUID } from 'node:crypto';
import { createStore } from 'jotai/vanilla';
import { partOf } from '@/src/domain/classics/passages';
import { openLibrary } from '@/src/services/classics/library';
import { createSavedValues } from '@/src/services/storage/savedValues';
import { memoryFiles, memoryStorage } from './memoryStorage';

/** The phone's library, over storage in memory. */
export function deviceLibrary(api, files = memoryFiles()) {
  const account = {
    api,
    files,
    prefix: 'user/1/',
    saved: createSavedValues(memoryStorage(), 'saved/', createStore()),
  };
  return { account, ...openLibrary(account) };
}

/** Answers the library's calls for one book with no server. `listed` is the book as the catalogue has it. */
export function serveBook({ id, details, passages, chapters, length }) {
  const listed = { ...details, id, length, version: randomUUID().replaceAll('-', '').slice(0, 16) };
  const call = async (_key, { query: { first, last } = {} }) => ({
    books: [listed],
    chapters,
    passages: passages.filter(({ start }) => partOf(start) >= first && partOf(start) <= last),
  });
  return { listed, call };
}

/** Every hit in one book, gathered page by page. */
export async function allHits(search, take = 30) {
  const hits = [];
  for (
    let page = await search({ skip: 0, take });
    page[0];
    page = await search({ skip: hits.length, take })
  ) {
    hits.push(...page[0].hits);
  }
  return hits;
}
