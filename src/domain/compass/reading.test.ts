import { describe, expect, test } from 'vitest';
import { inNorth } from '../bearings/bearing';
import { retyped, withDeclination, withStance } from './corrections';
import { supersedes } from './places';
import { facingFrom, typedObservation } from './reading';
import { calibrationOf, isDisturbed, measureField } from './trust';

const magnetic = (degrees, declinationDeg = -7) => ({ degrees, north: 'magnetic', declinationDeg });
const sensed = {
  facing: facingFrom(magnetic(100), 'true', 'lookingOut'),
  source: 'dial',
  spreadDeg: 0.4,
  warnings: ['calibration'],
};

test('a reading keeps both bearings, and its leaning flag is set only beyond 4.5°', () => {
  expect(facingFrom(magnetic(100), 'true', 'lookingAt')).toEqual({
    degrees: 273,
    north: 'true',
    declinationDeg: -7,
    stance: 'lookingAt',
    headingDeg: 93,
    trueDeg: 273,
    magneticDeg: 280,
    mountain: '酉',
    division120: 92,
    leaning: false,
  });
  expect(facingFrom(magnetic(4.6, null), 'true', 'lookingOut')).toMatchObject({
    north: 'magnetic',
    trueDeg: null,
    leaning: true,
  });
});

describe('a correction', () => {
  test('of the declination keeps what was measured', () => {
    expect(withDeclination(sensed, 7).facing).toMatchObject({
      north: 'true',
      degrees: 107,
      magneticDeg: 100,
    });
    const typed = typedObservation(sensed.facing, '2027-01-01T00:00:00.000Z');
    expect(withDeclination(typed, 7).facing).toMatchObject({ north: 'true', degrees: 93, magneticDeg: 86 });
  });

  test('of the direction keeps the declination of the day that it was read', () => {
    expect(retyped(sensed, magnetic(50, 3)).facing).toMatchObject({ declinationDeg: -7, trueDeg: 43 });
  });

  test('of the stance keeps the heading', () => {
    expect(withStance(sensed, 'lookingAt').facing).toMatchObject({ headingDeg: 93, degrees: 273 });
  });

  test('of the direction makes the reading a typed one, unless only its north changed', () => {
    expect(retyped(sensed, magnetic(50))).toMatchObject({ source: 'typed', spreadDeg: null, warnings: [] });
    expect(retyped(sensed, inNorth(sensed.facing, 'magnetic'))).toMatchObject({
      source: 'dial',
      spreadDeg: 0.4,
    });
  });
});

test('calibration is poor beyond 15°, or below the best level', () => {
  const reports = [{ degrees: 15 }, { degrees: 16 }, { degrees: -1 }, { level: 3 }, { level: 2 }, null];
  expect(reports.map(calibrationOf)).toEqual(['good', 'poor', 'poor', 'good', 'poor', 'unknown']);
});

test('a field is disturbed when its strength or dip is far from the model’s', () => {
  const measured = measureField([{ down: { x: 0, y: 0, z: -9.8 }, field: { x: 0, y: 30, z: -40 } }]);
  expect(measured).toEqual({ strengthUt: 50, dipDeg: expect.closeTo(53.13) });
  const models = [
    { strengthUt: 48, dipDeg: 50 },
    { strengthUt: 40, dipDeg: 53 },
    { strengthUt: 50, dipDeg: 40 },
    null,
  ];
  expect(models.map((model) => isDisturbed(measured, model))).toEqual([false, true, true, false]);
  expect(isDisturbed({ strengthUt: 90, dipDeg: 53 }, null)).toBe(true);
});

test('a found place replaces the known one after a move, but not the user’s choice of the same day', () => {
  const known = { lat: 26, lon: 119, source: 'phone', chosen: false, at: '2027-01-07T12:00' };
  const far = { ...known, lat: 27 };
  const chosen = { ...known, source: 'typed', chosen: true };
  expect([supersedes({ ...known, lat: 26.001 }, known), supersedes(far, known)]).toEqual([false, true]);
  expect([supersedes(far, chosen), supersedes({ ...far, at: '2027-01-08T12:00' }, chosen)]).toEqual([
    false,
    true,
  ]);
});
