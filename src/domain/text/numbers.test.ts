import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatNumber, readNumber } from './numbers';

const wide = { min: -1e9, max: 1e9 };

test.each([
  ['1,8', 1.8],
  ['１．８', 1.8],
  ['１，８', 1.8],
  ['1。8', 1.8],
  ['−7', -7],
  ['－ 7', -7],
  [' +.5 ', 0.5],
  ['-0', 0],
  ['0,125', 0.125],
  ['1 200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1,200,000', 1_200_000],
])('%s reads as %d', (typed, value) => {
  expect(readNumber(typed, wide)).toEqual({ ok: true, value });
});

test.each([
  ['  ', 'empty'],
  ['1 8', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['0x10', 'not_a_number'],
  ['1..8', 'not_a_number'],
  ['1,800', 'ambiguous'],
  ['2000000000', 'out_of_range'],
])('%j is refused as %s', (typed, problem) => {
  expect(readNumber(typed, wide)).toEqual({ ok: false, problem });
});

test('the rule settles what a comma before three digits means', () => {
  expect(readNumber('1,800', { min: 0, max: 10 })).toEqual({ ok: true, value: 1.8 });
  expect(readNumber('1,800', { ...wide, whole: true })).toEqual({ ok: true, value: 1800 });
  expect(readNumber('1,8', { ...wide, whole: true })).toEqual({ ok: false, problem: 'not_whole' });
});

test('what is shown can be typed back', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), (millimetres) => {
      const value = millimetres / 1000;
      expect(readNumber(formatNumber(value, 3), wide)).toEqual({ ok: true, value });
    }),
    { seed: 1 },
  );
});

test('a value that rounds to zero has no sign', () => {
  expect(formatNumber(-0.0004, 3)).toBe('0.000');
});
