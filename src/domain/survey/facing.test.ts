import { expect, test } from 'vitest';
import { aPoint } from '@/test/support/survey';
import { deviationOf, divisionsInDoubt, surveyedFacing } from './facing';

const [west, east] = [aPoint([0, 0]), aPoint([8, 6])];

test.each([
  ['ahead', 53.13],
  ['right', 143.13],
  ['behind', 233.13],
  ['left', 323.13],
])('the facing %s of two points is %f° true', (side, degrees) => {
  expect(surveyedFacing(west, east, side, -4.6)).toMatchObject({
    degrees: expect.closeTo(degrees),
    north: 'true',
    declinationDeg: -4.6,
    source: 'rtk',
  });
});

test('1 cm over 10 m is uncertain by about 0.08°', () => {
  expect(surveyedFacing(west, east, 'left', null).uncertaintyDeg).toBeCloseTo(0.081, 3);
});

test('a division is in doubt only when the uncertainty crosses its edge', () => {
  const indexes = (degrees, uncertaintyDeg) =>
    divisionsInDoubt(degrees, uncertaintyDeg)?.map(({ index }) => index);
  expect(indexes(181.4, 0.08)).toBeUndefined();
  expect(indexes(0.01, 0.08)).toBeUndefined();
  expect(indexes(181.49, 0.02)).toEqual([61, 62]);
  expect(indexes(358.52, 0.08)).toEqual([120, 1]);
});

test('a reading is compared in the same north, the short way round', () => {
  const facing = { degrees: 359, north: 'true', declinationDeg: -5 };
  expect(deviationOf({ degrees: 6, north: 'magnetic', declinationDeg: null }, facing)).toBe(2);
  expect(deviationOf({ degrees: 357.5, north: 'true', declinationDeg: -5 }, facing)).toBe(-1.5);
});
