import { readKanripo } from '@/server/classics/import/kanripo';
import { paragraph } from '@/server/classics/import/manuscript';
import { typeset } from '@/server/classics/import/typeset';
import { bookIdFor, shelveBooks } from '@/server/classics/shelving';
import { startingBooks } from '@/server/classics/startingBooks';

/** A book ready to shelve. */
export const aBook = (title, juans, details = {}) => ({
  ...typeset(juans),
  id: bookIdFor(title),
  stated: {},
  details: {
    title,
    category: 'other',
    author: '',
    edition: '',
    source: '',
    licence: '',
    memberOnly: false,
    ...details,
  },
});

export const oneJuan = (...texts) => [
  { title: '卷一', paragraphs: texts.map((text) => paragraph('text', text)) },
];

/** One juan in the mandoku format: columns of 21 characters, eight to a page. Commentary is set one lower. */
export function mandoku(title, juan, paragraphs) {
  const columns = paragraphs.flatMap(([indent, text]) =>
    text.match(new RegExp(`.{1,${21 - indent}}`, 'gu')).map((column) => '\u3000'.repeat(indent) + column),
  );
  const pageMark = (page) => `<pb:KR9z0001_WYG_001-${Math.floor(page / 2) + 1}${'ab'[page % 2]}>¶\n`;
  const body = ['欽定四庫全書', `\u3000${title}${juan}`, ...columns].map(
    (column, at) => `${at % 8 === 0 ? pageMark(at / 8) : ''}${column}¶\n`,
  );
  const header = [
    '# -*- mode: mandoku-view; -*-',
    `#+TITLE: ${title}`,
    '#+PROPERTY: ID KR9z0001',
    '#+PROPERTY: BASEEDITION WYG',
    '#+PROPERTY: JUAN 0',
  ];
  return `${header.join('\n')}\n${body.join('')}`;
}

const DIGITS = ['', ...'一二三四五六七八九'];
const numeral = (number) =>
  (number < 10 ? '' : `${number < 20 ? '' : DIGITS[Math.floor(number / 10)]}十`) + DIGITS[number % 10];

/** Some 230,000 characters of the starting books' words, unpunctuated. One phrase occurs only in juan 20 and 22. */
function longBook() {
  const words = startingBooks()
    .flatMap(({ passages }) => passages.map(({ text }) => text.replace(/\P{Script=Han}/gu, '')))
    .join('');
  const files = Array.from({ length: 23 }, (_, at) => {
    const paragraphs = Array.from({ length: 100 }, (_, number) => {
      const from = (at * 997 + number * 101) % (words.length - 200);
      return number % 2 === 0 ? [0, words.slice(from, from + 30)] : [1, words.slice(from, from + 170)];
    });
    if (at === 19 || at === 21)
      paragraphs[51][1] = `${words.slice(0, 135)}𦵏者乗生炁也${words.slice(500, 530)}`;
    return { name: `KR9z0001_${at}.txt`, text: mandoku('長編', `卷${numeral(at + 1)}`, paragraphs) };
  });
  const { juans, details } = readKanripo('KR9z0001', files);
  return aBook('長編', juans, { ...details, category: 'landform' });
}

/** The books that the browser flows read, beside the starting ones. */
export function addTestBooks(pool) {
  return shelveBooks(pool, [
    longBook(),
    aBook('秘本', oneJuan('山環水抱必有氣。'), { category: 'compass', memberOnly: true }),
    aBook('稿本', oneJuan('此卷尚待校訂。')),
  ]);
}
