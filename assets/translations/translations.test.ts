import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { errorStatuses } from '@/src/contract/api';
import english from './en';
import simplified from './zh-Hans';
import traditional from './zh-Hant';

const flatten = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[path + key, text]] : flatten(text, `${path}${key}.`),
  );

/** A count may be spelled out, English gives a name in pinyin, and Chinese has its own words for lunar dates. */
function valuesIn(key, text) {
  if (key.startsWith('study.lunar.')) return [];
  return [...new Set(text.replaceAll('{{pinyin}}', '{{name}}').match(/{{(?!count)\w+}}/g))].sort();
}

/** Each key that has a text, with the values that the text fills in. */
const outline = (texts) =>
  Object.fromEntries(
    flatten(texts)
      .filter(([, text]) => text.trim())
      .map(([key, text]) => [key, valuesIn(key, text)]),
  );

test.each([
  ['simplified', simplified],
  ['traditional', traditional],
])('%s Chinese has every English text, with the same values', (_name, texts) => {
  expect(outline(texts)).toEqual(outline(english));
});

test.each([
  ['English', english, /'/],
  ['simplified Chinese', simplified, /您|接收器/],
  ['traditional Chinese', traditional, /您|坐標|接收[機器]/],
])('%s keeps to one apostrophe, form of address and term', (_name, texts, stray) => {
  expect(flatten(texts).filter(([, text]) => stray.test(text))).toEqual([]);
});

test('every error code has a sentence', () => {
  const thrown = execFileSync('grep', ['-rhoE', "CodedError\\('\\w+\\.\\w+", 'app', 'src', 'server'], {
    encoding: 'utf8',
  }).match(/\w+\.\w+/g);
  const known = new Set(Object.keys(outline(english)).map((key) => key.replace(/_other$/, '')));
  expect(
    [...Object.keys(errorStatuses), ...thrown].filter((code) => !known.has(code.replace('.', '.errors.'))),
  ).toEqual([]);
});
