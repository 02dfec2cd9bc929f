import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { importBooks } from '@/server/classics/import/command';
import { findSources } from '@/server/classics/import/sources';
import { partsFor, textIn } from '@/src/domain/classics/passages';
import { createApiClient } from '@/src/services/api/apiClient';
import { serveApi } from '@/test/support/api';
import { allHits, deviceLibrary } from '@/test/support/library';
import { referencePath } from './support/referenceData';

const root = referencePath('classics');
const { searches } = JSON.parse(readFileSync(path.join(root, 'searches.json'), 'utf8'));
const api = serveApi();
const books = new Map();
let sources;
let phone;

beforeAll(async () => {
  ({ sources } = await findSources(root));
  const shelved = await importBooks(api.pool, sources);
  phone = deviceLibrary(createApiClient(api.url, await api.signIn()));
  for (const [at, { book }] of shelved.entries()) {
    books.set(path.relative(root, sources[at].path).split(path.sep)[0], book);
    await phone.download(book, () => undefined);
  }
});

test('every folder is a book, and importing them again changes nothing', async () => {
  const folders = readdirSync(root, { withFileTypes: true }).filter((entry) => entry.isDirectory());
  expect([...books.keys()].sort()).toEqual(folders.map(({ name }) => name).sort());
  expect((await importBooks(api.pool, sources)).map(({ outcome }) => outcome)).toEqual(
    folders.map(() => 'unchanged'),
  );
});

const hanOf = (text) => text.replace(/\P{Script=Han}/gu, '');

test.each(searches)('$query: $tests', async ({ query: phrase, books: counts, at }) => {
  const request = { phrase, skip: 0, take: 1 };
  for (const found of [
    await phone.searchServer(request),
    await phone.searchDevice([...books.values()], request),
  ]) {
    const counted = [...books].flatMap(([folder, { id }]) =>
      found.filter(({ bookId }) => bookId === id).map(({ count }) => [folder, count]),
    );
    expect(Object.fromEntries(counted)).toEqual(counts);
  }

  for (const folder of Object.keys(counts)) {
    const book = books.get(folder);
    const hits = await allHits((page) => phone.searchServer({ phrase, bookId: book.id, ...page }));
    expect(await allHits((page) => phone.searchDevice([book], { phrase, ...page }))).toEqual(hits);
    const covered = await Promise.all(
      hits.map(async (hit) => textIn(await phone.passages(book, partsFor(hit)), hit, '')),
    );
    const listed = at.filter(({ file }) => file.startsWith(`${folder}/`));
    expect(covered.map(hanOf)).toEqual(listed.map(({ source }) => hanOf(source)));
  }
});
