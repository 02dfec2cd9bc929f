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

/** Each key that has a text, with the values that the text fills in. A count may be left out or spelled. */
const outline = (texts) =>
  Object.fromEntries(
    flatten(texts)
      .filter(([, text]) => text.trim())
      .map(([key, text]) => [key, [...new Set(text.match(/{{(?!count)\w+}}/g))].sort()]),
  );

test.each([
  ['simplified', simplified],
  ['traditional', traditional],
])('%s Chinese has every English text, with the same values', (_name, texts) => {
  expect(outline(texts)).toEqual(outline(english));
});

test('every error code has a sentence', () => {
  const thrown = execFileSync('grep', ['-rhoE', "CodedError\\('\\w+\\.\\w+", 'app', 'src', 'server'], {
    encoding: 'utf8',
  }).match(/\w+\.\w+/g);
  const known = outline(english);
  expect(
    [...Object.keys(errorStatuses), ...thrown].filter((code) => !known[code.replace('.', '.errors.')]),
  ).toEqual([]);
});
