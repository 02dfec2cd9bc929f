import { expect, test } from 'vitest';
import { ageOf } from './age';

test.each([
  ['2026-03-10T12:05:00Z', { unit: 'now' }],
  ['2026-03-10T11:59:01Z', { unit: 'now' }],
  ['2026-03-10T11:00:01Z', { unit: 'minutes', count: 59 }],
  ['2026-03-10T11:00:00Z', { unit: 'hours', count: 1 }],
  ['2026-03-03T12:00:01Z', { unit: 'days', count: 6 }],
  ['2026-03-03T12:00:00Z', { unit: 'old' }],
])('at noon on 10 March, %s is %j', (instant, age) => {
  expect(ageOf(instant, Date.parse('2026-03-10T12:00:00Z'))).toEqual(age);
});
