import { expect, test, vi } from 'vitest';
import { readNumber } from '../text/numbers';
import { doubtAbout, modelFieldAt } from './declination';
import { plainDegrees, plainEastPositive, plainNorthPositive } from './typedAngles';

const BEIJING = { lat: 39.9, lon: 116.4 };
const read = (plain) => {
  const { value, problem } = readNumber(plain, { min: -180, max: 180 });
  return value ?? problem;
};

test('the model gives Beijing its westerly declination, and knows when it is out of date', () => {
  vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  expect(modelFieldAt(BEIJING, new Date('2027-01-01'))).toEqual({
    declinationDeg: expect.closeTo(-7.6, 0),
    dipDeg: expect.closeTo(59.6, 0),
    strengthUt: expect.closeTo(55, 0),
    outdated: false,
  });
  expect(modelFieldAt(BEIJING, new Date('2030-01-02')).outdated).toBe(true);
});

test('a typed declination is questioned when it is far from the model’s', () => {
  expect([-7, 7, 30].map((typed) => doubtAbout(typed, -7.6))).toEqual([null, 'sign', 'far']);
});

test.each(['-7', '−7', '7°W', '7 w', 'W7', '7° West', '７．０ｗ', '西偏7度', '7度偏西', '-7,0°', ' -7º '])(
  '%s is seven degrees west',
  (typed) => {
    expect(read(plainEastPositive(typed))).toBe(-7);
  },
);

test.each([
  ['7E', 7],
  ['東偏 2.5', 2.5],
  ['7°30′W', -7.5],
  ["-0°30'", -0.5],
  ['116° 23′ 24″ E', 116.39],
  ['-7W', 'not_a_number'],
  ['1e2', 'not_a_number'],
  ['7°75′', 'not_a_number'],
  ['181', 'out_of_range'],
])('%s reads as %s', (typed, expected) => {
  expect(read(plainEastPositive(typed))).toBe(expected);
});

test('latitudes and plain bearings take the same notations', () => {
  expect(['33.9 S', '北纬26°', '33.9 South'].map((typed) => read(plainNorthPositive(typed)))).toEqual([
    -33.9, 26, -33.9,
  ]);
  expect(read(plainDegrees('12度36分'))).toBe(12.6);
});
