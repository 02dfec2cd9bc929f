import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { fold } from '@/src/domain/classics/fold';
import { serveApi } from '@/test/support/api';
import { allHits, deviceLibrary, serveBook } from '@/test/support/library';
import { aBook, oneJuan } from '@/test/support/testBooks';
import { classics } from '.';
import { storeEntitlements } from '../membership/entitlements';
import { findHits } from './hits';
import { shelveBooks } from './shelving';

const api = serveApi();
let reader;
beforeAll(async () => void (reader = await api.signIn()));

const shelve = async (...book) => (await shelveBooks(api.pool, [aBook(...book)]))[0].book;
const catalogue = async () => (await reader.call('GET /books')).body.books;
const search = (who, phrase, more = {}) =>
  who.call('GET /books/hits', { query: { phrase, skip: 0, take: 3, ...more } });

/** The statuses of the three ways into a book. */
async function waysInto(who, { id, version }) {
  const sent = { params: { id }, query: { version, first: 0, last: 0 } };
  const replies = [
    who.call('GET /books/:id/passages', sent),
    who.call('GET /books/:id/contents', sent),
    search(who, '之', { bookId: id }),
  ];
  return (await Promise.all(replies)).map(({ status }) => status);
}

test('a new server has 周易 and the Wings, with their source and licence', async () => {
  const books = await catalogue();
  expect(books.map(({ title }) => title)).toEqual(['周易', '文言', '系辞', '说卦', '序卦', '杂卦']);
  expect(books[0]).toMatchObject({
    source: expect.stringContaining('freizl'),
    licence: expect.stringContaining('MIT'),
  });
  expect((await search(reader, '厚德載物')).body.books).toMatchObject([
    { bookId: books[0].id, count: 1, hits: [{ match: '厚德载物', juan: '上经' }] },
  ]);
});

describe('search', () => {
  test.each(['%', '_', `'";--`, '\0', '，。', '', '.*', '(?=', '\\'])(
    '%j finds nothing and spoils nothing',
    async (phrase) => {
      expect(await search(reader, phrase)).toMatchObject({ status: 200, body: { books: [] } });
      expect((await search(reader, `厚德${phrase}载物`)).body.books).toMatchObject([{ count: 1 }]);
    },
  );

  test('a long phrase and a huge page are refused', async () => {
    expect((await search(reader, '之'.repeat(33))).body).toEqual({
      code: 'classics.long_query',
      values: { limit: 32 },
    });
    expect((await search(reader, '之', { skip: 1e12 })).status).toBe(400);
  });

  test('the longest phrase is found when only its first character lies in a passage', async () => {
    const { id } = await shelve('跨段', oneJuan('甲乙', ...'𠀀'.repeat(30), '丙丁'));
    const { body } = await search(reader, `乙${'𠀀'.repeat(30)}丙`, { bookId: id });
    expect(body.books).toMatchObject([
      { count: 1, hits: [{ start: 1, end: 63, before: '甲', after: '丁' }] },
    ]);
  });

  test('server and phone find every occurrence, and each hit covers exactly the matched text', async () => {
    const of = (units, maxLength) => fc.string({ unit: fc.constantFrom(...units), minLength: 1, maxLength });
    const texts = fc.array(of([...'𦵏葬巘𪩘𠀀，。 ', '山'.repeat(799)], 12), { minLength: 1, maxLength: 10 });

    const property = fc.asyncProperty(texts, of([...'塟巘𪩘𠀀'], 3), async (texts, phrase) => {
      const kept = [...texts.join('').matchAll(/[^，。 ]/gu)];
      const { length } = [...phrase];
      const expected = kept.flatMap((first, at) => {
        const run = kept.slice(at, at + length);
        return fold(run.join('')) === fold(phrase)
          ? [{ start: first.index, end: run.at(-1).index + run.at(-1)[0].length }]
          : [];
      });

      const book = aBook('偶然', oneJuan(...texts));
      await shelveBooks(api.pool, [book]);
      const onServer = await allHits((page) => findHits(api.pool, [book.id], { phrase, ...page }), 7);
      expect(onServer.map(({ start, end }) => ({ start, end }))).toEqual(expected);
      expect(
        onServer.every((hit) => fold(hit.match) === fold(phrase) && (hit.before + hit.after).isWellFormed()),
      ).toBe(true);

      const source = serveBook(book);
      const phone = deviceLibrary(source);
      await phone.download(source.listed, () => undefined);
      expect(await allHits((page) => phone.searchDevice([source.listed], { phrase, ...page }), 5)).toEqual(
        onServer,
      );
    });
    await fc.assert(property, { seed: 4, numRuns: 50 });
  });
});

test("a members' book is listed for all, and read or searched by members only", async () => {
  const book = await shelve('秘本', oneJuan('山環水抱之地'), { memberOnly: true });
  const [member, lapsed] = [await api.signIn(), await api.signIn()];
  await storeEntitlements(api.pool, member.user.id, [{ tier: 'vip', expiresAt: '2999-01-01' }]);
  await storeEntitlements(api.pool, lapsed.user.id, [{ tier: 'vip', expiresAt: '2001-01-01' }]);

  expect(await catalogue()).toContainEqual(expect.objectContaining({ title: '秘本', memberOnly: true }));
  for (const other of [reader, lapsed]) {
    expect(await waysInto(other, book)).toEqual([403, 403, 403]);
    expect((await search(other, '山环水抱')).body.books).toEqual([]);
  }
  expect(await waysInto(member, book)).toEqual([200, 200, 200]);
  expect((await search(member, '山环水抱')).body.books).toHaveLength(1);
});

test('passages of one version are never mixed with those of the next', async () => {
  const earlier = await shelve('再版', oneJuan('初刻'));
  await shelve('再版', oneJuan('重刻'));
  expect(await waysInto(reader, earlier)).toEqual([409, 409, 200]);
});

test('only staff withdraw a book, it is logged, and a restart does not bring it back', async () => {
  const staff = await api.signIn({ staff: true });
  const book = (await catalogue()).find(({ title }) => title === '杂卦');
  const edit = { params: { id: book.id }, body: { ...book, title: '雜卦傳', withdrawn: true } };
  expect((await reader.call('PUT /staff/books/:id', edit)).status).toBe(403);
  expect((await staff.call('PUT /staff/books/:id', edit)).status).toBe(200);
  await classics.prepare(api.context);

  expect((await catalogue()).map(({ id }) => id)).not.toContain(book.id);
  expect(await waysInto(reader, book)).toEqual([404, 404, 404]);
  expect((await search(reader, '乾刚坤柔')).body.books).toEqual([]);
  for (const words of ['雜卦', '杂卦']) {
    expect((await staff.call('GET /staff/books', { query: { search: words } })).body.items).toEqual([
      edit.body,
    ]);
  }
  expect((await staff.call('GET /staff/actions')).body.items).toMatchObject([
    { action: 'classics.withdrawn' },
  ]);
});

test('a start folds again what an earlier fold stored', async () => {
  await api.pool.query(`update books set fold_version = 0; update book_passages set folded = ''`);
  await classics.prepare(api.context);
  expect((await search(reader, '厚德载物')).body.books).toHaveLength(1);
});
