import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeMessages, splitIntoMessages, unbrokenUpTo } from './transcript';

const numbered = (numbers) => numbers.map((number) => ({ number }));

test('batches merge into one ordered list, however they overlap', () => {
  const batches = fc.array(fc.array(fc.integer({ min: 1, max: 30 })));
  const merges = fc.property(batches, (numbers) => {
    const expected = [...new Set(numbers.flat())].sort((a, b) => a - b);
    expect(numbers.map(numbered).reduce(mergeMessages, [])).toEqual(numbered(expected));
  });
  fc.assert(merges, { seed: 24 });
});

test.each([
  [[], undefined],
  [[4, 5, 6], 6],
  [[4, 5, 7, 9], 5],
])('%j is unbroken up to %s', (numbers, last) => {
  expect(unbrokenUpTo(numbered(numbers))).toBe(last);
});

test('each picture is a message, and the text goes with the last', () => {
  expect(splitIntoMessages('Hello', [])).toEqual([{ text: 'Hello', image: null }]);
  expect(splitIntoMessages('Hello', ['a', 'b'])).toEqual([
    { text: '', image: 'a' },
    { text: 'Hello', image: 'b' },
  ]);
});
