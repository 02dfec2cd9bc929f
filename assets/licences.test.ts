import { expect, test } from 'vitest';
import { dependencies } from '@/package.json';
import { collectLicences } from '@/scripts/licences/collect';
import licences from './licences.json';

const textOf = (wanted) =>
  licences.works
    .find(({ name }) => name === wanted)
    .text.map((at) => licences.paragraphs[at])
    .join('\n');

test('the licences are those of the installed packages (run `npm run licences` if not)', () => {
  expect(licences).toEqual(collectLicences());
});

test('every library, the font and the starting books have their own notice', () => {
  expect(licences.works.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  expect(licences.works.filter(({ licence }) => !licence)).toEqual([]);
  expect(textOf('Noto Serif CJK')).toContain('SIL OPEN FONT LICENSE');
  expect(textOf('@freizl/yijing')).toContain('Haisheng');
});
