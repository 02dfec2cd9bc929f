import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { locusOf } from '@/src/domain/classics/passages';
import { serveApi } from '@/test/support/api';
import { mandoku } from '@/test/support/testBooks';
import { contentsOf, findBook, listBooks, passagesOf } from '../books';
import { importBooksCommand } from './command';

const api = serveApi();

async function run(files, ...options) {
  const folder = await mkdtemp(path.join(tmpdir(), 'ziwu-books-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), content);
  }
  return importBooksCommand.run([folder, ...options], api.context);
}

async function imported(files, ...options) {
  const [outcome, id] = (await run(files, ...options)).split(/ +/);
  const passages = await passagesOf(api.pool, id, { first: 0, last: 9 });
  const contents = (await contentsOf(api.pool, id)).map(({ title }) => title);
  const lines = passages.map(({ kind, text }) => `${kind} ${text}`);
  return { ...(await findBook(api.pool, id)), outcome, passages, contents, lines };
}

const FIRST = '天尊地卑，乾坤定矣。卑高以陳，貴賤位矣。動靜有常，剛柔斷矣。方以類聚，物以群分，吉凶生矣。';
const SECOND = '是故剛柔相摩，八卦相盪。鼓之以雷霆，潤之以風雨，日月運行，一寒一暑，乾道成男，坤道成女。';

test('a Kanripo clone gives its text, commentary, inline notes, juan and leaves', async () => {
  const commentary = (FIRST + SECOND + FIRST).replace(/[，。]/g, '');
  const book = await imported({
    'clone/KR9z0001_014.txt':
      `${mandoku('易傳', '卷十五', [
        [2, '上篇'],
        [0, '天尊地卑乾坤定矣卑高以陳貴賤位矣'],
        [1, commentary],
      ])}` + `${'乾'.repeat(18)}(北方不/用壬子)¶\n(丁巳/日)坤&KR0809;¶\n`,
    'clone/Readme.org': '#+TITLE: 目次',
    'clone/imglist/KR9z0001_014.txt': 'scans',
    'clone/.git/notes.txt': 'none',
  });
  expect(book).toMatchObject({
    title: '易傳',
    edition: '文淵閣四庫全書本',
    licence: 'CC BY-SA 4.0',
    contents: ['卷十五', '上篇'],
  });
  expect(book.lines.slice(2)).toEqual([
    'heading 上篇',
    'text 天尊地卑乾坤定矣卑高以陳貴賤位矣',
    `commentary ${commentary}`,
    `text ${'乾'.repeat(18)}北方不用壬子丁巳日坤□`,
  ]);
  const [long, noted] = book.passages.slice(-2);
  expect(noted.glosses).toEqual([[18, 27]]);
  expect(locusOf(book.passages, { start: long.start, end: noted.start })).toEqual({
    juan: '卷十五',
    leaf: '1a–1b',
  });
});

test('Markdown gives its front matter, headings and quoted commentary, without the markup', async () => {
  const matter =
    '---\ntitle: "繫辭: 節本"\nauthor: 佚名\nlicense: CC0\ncategory: changes\nmembers-only: true\n---\n';
  const book = await imported({
    'a/text.md': `${matter}# 上\n\n## 一\n\n**天尊**[地卑](x)![圖](y)\n\n> 注文\n\n# 下\n\n- 八卦成列`,
  });
  expect(book).toMatchObject({
    title: '繫辭: 節本',
    author: '佚名',
    licence: 'CC0',
    category: 'changes',
    memberOnly: true,
    contents: ['上', '一', '下'],
  });
  expect(book.lines).toEqual([
    'heading 上',
    'heading 一',
    'text 天尊地卑',
    'commentary 注文',
    'heading 下',
    'text 八卦成列',
  ]);
});

describe.each(['txt', 'md'])('a .%s file reads the same', (extension) => {
  const clean = `繫辭\n${FIRST}\n${SECOND}\n`;
  const wrapped = (text, width) => text.replace(new RegExp(`(.{${width}})(?=.)`, 'g'), '$1\n');
  test.each([
    ['clean', clean],
    ['with a BOM and CRLF', `\ufeff${clean.replaceAll('\n', '\r\n')}`],
    ['with trailing spaces', clean.replaceAll('\n', ' \u00a0\n')],
    ['hard-wrapped', wrapped(clean, 20)],
    ['hard-wrapped with indents', wrapped(clean.replaceAll('\n', '\n　　'), 32)],
    ['hard-wrapped with blank lines', wrapped(clean.replaceAll('\n', '\n\n'), 15)],
    ['in a stated encoding', Buffer.from(`\ufeff${clean}`, 'utf16le'), '--encoding=utf-16le'],
  ])('%s', async (_name, content, ...options) => {
    const book = await imported({ [`a/book.${extension}`]: content }, ...options);
    expect([book.title, ...book.lines]).toEqual(['繫辭', 'heading 繫辭', `text ${FIRST}`, `text ${SECOND}`]);
  });
});

test('verse keeps its lines', async () => {
  const verse = ['天地定位山澤通，雷風相薄水火同。', '八卦相錯數往順，知來者逆在其中。'];
  expect((await imported({ 'verse/a.txt': verse.join('\n') })).lines).toEqual(
    verse.map((line) => `text ${line}`),
  );
});

test.each([
  ['GBK', Buffer.from([0xd2, 0xd7, 0xbe, 0xad]), /b\.txt is not UTF-8 text.*--encoding/],
  ['UTF-16 with no BOM', Buffer.from('一 one', 'utf16le'), /NUL bytes.*utf-16le/],
  ['empty', ' \n。\n', /holds no text/],
])('a file that is %s stops the whole import, and the message says why', async (_name, content, message) => {
  const before = await listBooks(api.pool);
  await expect(run({ 'good/a.txt': FIRST, 'wrong/b.txt': content })).rejects.toThrow(message);
  expect(await listBooks(api.pool)).toEqual(before);
});

test('wrong options are named', async () => {
  await expect(run({ 'a/a.txt': FIRST }, '--category', 'poems')).rejects.toThrow(/"landform"[^]*category/);
  await expect(run({ 'a/a.txt': FIRST, 'b/b.txt': SECOND }, '--title', '易')).rejects.toThrow('for one book');
});

test('importing again changes only what differs or is asked for', async () => {
  const files = { 'again/a.txt': FIRST };
  const first = await imported(files, '--title', '易', '--members-only');
  expect(await imported(files)).toEqual({ ...first, outcome: 'unchanged' });
  expect(await imported({ 'again/a.txt': SECOND })).toMatchObject({
    id: first.id,
    outcome: 'updated',
    title: '易',
    memberOnly: true,
    lines: [`text ${SECOND}`],
  });
  expect(await imported({ 'renamed/a.txt': FIRST }, '--id', first.id, '--no-members-only')).toEqual({
    ...first,
    outcome: 'updated',
    memberOnly: false,
  });
});

describe('a transcription that indents every paragraph alike', () => {
  const STANZA = '雲行雨施品物流萬國得咸寧';
  const REMARKS = ['此言天道運行而萬物各得其生之理', '舊說曰首出庶物則天下皆安'];
  async function kindsOf(paragraphs) {
    const text = `#+PROPERTY: ID KR9z0002\n${paragraphs.map((words) => `¶\n\u3000\u3000${words}¶\n`).join('')}`;
    return (await imported({ 'poem/KR9z0002_001.txt': text })).passages.map(({ kind }) => kind);
  }
  const nineTimes = (...items) => Array(9).fill(items).flat();

  test('has the prose between its stanzas as commentary', async () => {
    expect(await kindsOf(nineTimes(STANZA, ...REMARKS))).toEqual(
      nineTimes('text', 'commentary', 'commentary'),
    );
  });

  test.each([
    ['a poem with an afterword', [...nineTimes(STANZA), ...REMARKS]],
    ['prose that quotes a couplet', [STANZA, ...nineTimes(...REMARKS)]],
  ])('has no commentary if it is %s', async (_, paragraphs) => {
    expect(await kindsOf(paragraphs)).toEqual(paragraphs.map(() => 'text'));
  });
});

test('a starting book cannot be replaced, since the next start would undo it', async () => {
  const [{ id }] = await listBooks(api.pool);
  await expect(run({ 'mine.txt': FIRST }, '--id', id)).rejects.toThrow('without --id');
});
