import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import vectors from '@/test/fixtures/divisions-120.json';
import { circularMean, formatDegrees, turnBetween, wrapDegrees } from './angles';
import { inNorth } from './bearing';
import { directionOf, divisionWordingOf, wordingOf } from './direction';
import { divisionsOf } from './divisions';
import { mountainAt, mountainNamed, mountains } from './mountains';

const CLASSES = { 旺: 'wangXiang', 相: 'wangXiang', 孤: 'guXu', 虛: 'guXu', 龜甲空亡: 'guiJia' };
const namesWhere = (holds) =>
  mountains
    .filter(holds)
    .map(({ name }) => name)
    .join('');

test('all 3,600 tenths of a degree agree with the formulas and the table of divisions', () => {
  for (let tenths = 0; tenths < 3600; tenths++) {
    const index = Math.floor(((tenths + 15) % 3600) / 30) + 1;
    const sector = Math.floor(((tenths + 75) % 3600) / 150);
    const offset = Math.abs(((tenths + 75) % 150) - 75);
    const cell = vectors.cases[index - 1];
    const { facing, sitting, sittingDeg, division, leaning, voidLine } = directionOf(tenths / 10);

    expect([facing.index, facing.name, sitting.index, sittingDeg]).toEqual([
      sector,
      cell.mountain,
      (sector + 12) % 24,
      ((tenths + 1800) % 3600) / 10,
    ]);
    expect([division.index, division.name, division.slot, division.sanHe, division.mountain.name]).toEqual([
      index,
      cell.name,
      cell.slot,
      CLASSES[cell.quality],
      cell.mountain,
    ]);
    expect([leaning?.grade, !!voidLine]).toEqual([
      offset > 45 ? 'strong' : offset > 15 ? 'slight' : undefined,
      offset >= 60,
    ]);
    if (leaning) expect([leaning.toward.name, leaning.offsetDeg]).toEqual([cell.toward, offset / 10]);
  }
});

test('an angle is rounded once, and every label follows the number on show', () => {
  expect(formatDegrees(359.96)).toBe('0.0°');
  expect(directionOf(359.96)).toMatchObject({ sittingDeg: 180, division: { index: 1 }, leaning: null });
  expect(directionOf(7.46).facing.name).toBe('癸');
  expect(directionOf(4.54).leaning.grade).toBe('slight');
  fc.assert(
    fc.property(fc.double({ min: -720, max: 720, noNaN: true }), (degrees) => {
      expect(directionOf(degrees)).toEqual(directionOf(parseFloat(formatDegrees(degrees))));
      expect(wrapDegrees(degrees)).toSatisfy(
        (wrapped) => wrapped >= 0 && wrapped < 360 && !Object.is(wrapped, -0),
      );
    }),
    { seed: 24 },
  );
});

test.each([
  [180, '子山午向', '坐戊子 向戊午'],
  [183, '子山午向 兼癸丁', '坐庚子 向庚午'],
  [177, '子山午向 兼壬丙', '坐丙子 向丙午'],
  [185.5, '子山午向 兼癸丁', '坐壬子 向壬午'],
  [12.6, '丁山癸向 兼午子', '坐丙午 向丙子'],
  [359, '午山子向', '坐戊午 向戊子'],
])('%d° is worded %s, %s', (degrees, wording, divisions) => {
  expect([wordingOf(directionOf(degrees)), divisionWordingOf(directionOf(degrees))]).toEqual([
    wording,
    divisions,
  ]);
});

test.each([
  [21.5, 'trigram', { kind: 'major', degrees: 22.5 }],
  [38, 'polarity', { kind: 'minor', degrees: 37.5 }],
  [7, 'same', { kind: 'minor', degrees: 7.5 }],
  [353, 'polarity', { kind: 'minor', degrees: 352.5 }],
])('%d° leans toward a boundary of %s', (degrees, boundary, voidLine) => {
  expect(directionOf(degrees)).toMatchObject({ leaning: { boundary }, voidLine });
});

describe('the mountains', () => {
  test('lie half a mountain apart on the three plates', () => {
    const onPlates = (degrees) =>
      ['earth', 'human', 'heaven'].map((plate) => mountainAt(degrees, plate).name).join('');
    expect([onPlates(5), onPlates(355)]).toEqual(['子癸子', '子子壬']);
  });

  test('have their trigrams, dragons and both polarities', () => {
    expect(namesWhere(({ trigram }) => trigram.name === '坎')).toBe('子癸壬');
    expect(namesWhere(({ dragon }) => dragon === 'heaven')).toBe('子艮卯巽午坤酉乾');
    expect(namesWhere(({ sanYuan }) => sanYuan === 'yang')).toBe('艮寅甲巽巳丙坤申庚乾亥壬');
    expect(namesWhere(({ sanHe }) => sanHe === 'yang')).toBe('子癸寅甲乙辰午坤申戌乾壬');
  });

  test('hold five divisions each, those of 子 running through north', () => {
    expect(divisionsOf(mountainNamed('子')).map(({ centreDeg }) => centreDeg)).toEqual([354, 357, 0, 3, 6]);
  });
});

test('true is magnetic plus declination, and no declination is never taken as 0', () => {
  const magnetic = { degrees: 3, north: 'magnetic', declinationDeg: -7 };
  expect(inNorth(magnetic, 'true', 5)).toEqual({ degrees: 356, north: 'true', declinationDeg: -7 });
  expect(inNorth(inNorth(magnetic, 'true'), 'magnetic')).toEqual(magnetic);
  expect(inNorth({ ...magnetic, declinationDeg: null }, 'true')).toBeNull();
  expect(inNorth({ ...magnetic, declinationDeg: null }, 'true', 5).degrees).toBe(8);
});

test('differences and means go the short way through north', () => {
  expect([turnBetween(359, 1), turnBetween(1, 359)]).toEqual([2, -2]);
  expect(circularMean([358, 1, 4])).toEqual({ degrees: expect.closeTo(1), spreadDeg: expect.closeTo(6) });
});
