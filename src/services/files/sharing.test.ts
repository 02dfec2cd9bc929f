import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileNameOf } from './sharing';

test('a file name keeps its Chinese and loses its brackets', () => {
  expect(fileNameOf({ title: '北院 [A^2]', extension: 'kml' })).toBe('北院 A 2.kml');
});

test('any title gives a path that java.net.URI accepts', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (title) => {
      const { pathname } = new URL(`file:///${fileNameOf({ title, extension: 'pdf' })}`);
      expect(pathname).toMatch(/^\/([\w\-.!~*'(),;$&+=@]|%[0-9A-F]{2})+\.pdf$/);
    }),
    { seed: 24, numRuns: 500 },
  );
});
