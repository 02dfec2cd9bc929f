import fc from 'fast-check';
import { expect, test } from 'vitest';
import { yuanSchema } from '@/src/contract/shop';
import { readNumber } from '../text/numbers';
import { HIGHEST_PRICE_CENTS } from './limits';
import { formatMoney, plainYuan } from './money';

const centsOf = (typed) =>
  yuanSchema.safeParse(readNumber(plainYuan(typed), { min: 0.01, max: 1e6 }).value).data;

test.each([
  [5, '¥0.05'],
  [3990, '¥39.90'],
  [128_000, '¥1,280'],
  [123_456_789, '¥1,234,567.89'],
])('%i cents read %s', (cents, text) => expect(formatMoney(cents)).toBe(text));

test.each([
  ['19.99', 1999],
  ['19,9', 1990],
  ['￥１，２８０', 128_000],
  ['88.5 元', 8850],
  ['1.005', undefined],
  ['0,500', 50],
])('the typed price %s is %s cents', (typed, cents) => expect(centsOf(typed)).toBe(cents));

test('every price can be typed as it is shown', () => {
  const prices = fc.integer({ min: 1, max: HIGHEST_PRICE_CENTS });
  fc.assert(
    fc.property(prices, (cents) => centsOf(formatMoney(cents)) === cents),
    { seed: 6, numRuns: 1000 },
  );
});
