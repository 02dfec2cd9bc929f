import { expect, test } from 'vitest';
import { openingParts } from '@/src/domain/classics/passages';
import { excerptOf } from '@/src/domain/classics/selection';
import { deviceLibrary, serveBook } from '@/test/support/library';
import { aBook, oneJuan } from '@/test/support/testBooks';
import { downloadsSlot } from './slots';

const FILLER = '山水'.repeat(20_000);
const book = aBook('葬書', oneJuan(FILLER, '𦵏者乗生炁也'));
const revised = aBook('葬書', oneJuan('提要', FILLER, '葬者，乘生氣也。'));
const request = { phrase: '乘生气', skip: 0, take: 5 };
const offline = () => Promise.reject(new Error('offline'));

async function downloaded() {
  const server = serveBook(book);
  const library = deviceLibrary(server);
  const progress = [];
  await library.download(server.listed, (fraction) => progress.push(fraction));
  server.call = offline;
  return { library, server, progress, copy: server.listed, files: library.account.files.items };
}

test('a download reports its progress, and then needs no server', async () => {
  const { library, copy, progress } = await downloaded();
  expect(progress).toEqual([0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1]);
  expect((await library.passages(copy, openingParts(40_000))).at(-1).text).toBe('𦵏者乗生炁也');
  expect(await library.contents(copy)).toEqual(book.chapters);
  expect(await library.searchDevice([copy], request)).toMatchObject([
    { count: 1, hits: [{ match: '乗生炁' }] },
  ]);
});

test('a download from before the fold changed is folded again, offline', async () => {
  const { library, copy, files } = await downloaded();
  files.delete([...files.keys()].find((name) => name.includes('folded')));
  expect(await library.searchDevice([copy], request)).toMatchObject([{ count: 1 }]);
});

test('an update that breaks off leaves the earlier download, and one that ends replaces it', async () => {
  const { library, server, copy, files } = await downloaded();
  const { listed, call } = serveBook(revised);
  const before = [...files.keys()];
  server.call = (key, sent) => (sent.query.first > 0 ? offline() : call(key, sent));
  await expect(library.download(listed, () => undefined)).rejects.toThrow('offline');
  expect([...files.keys()]).toEqual(before);
  expect(library.account.saved.get(downloadsSlot)).toMatchObject([{ version: copy.version }]);

  server.call = call;
  await library.download(listed, () => undefined);
  expect([...files.keys()]).toEqual(before.map((name) => name.replace(copy.version, listed.version)));
});

test('a withdrawn book leaves the device', async () => {
  const { library, server, files } = await downloaded();
  server.call = async () => ({ books: [] });
  await library.refreshCatalogue();
  expect([files.size, library.account.saved.get(downloadsSlot)]).toEqual([0, []]);
});

test('a note is placed in a new version once, and the place is remembered', async () => {
  const server = serveBook(revised);
  const library = deviceLibrary(server);
  const note = { id: 'a', ...excerptOf(book.passages, { start: 40_000, end: 40_006 }) };
  const places = { a: { start: 40_002, end: 40_008 } };
  expect(await library.placeNotes(server.listed, [note])).toEqual(places);
  server.call = offline;
  expect(await library.placeNotes(server.listed, [note])).toEqual(places);
});
