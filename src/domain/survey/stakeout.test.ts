import { describe, expect, test } from 'vitest';
import { anAxis, aPoint } from '@/test/support/survey';
import { guide, movesFor, RING_COUNT } from './guidance';
import { pointFromOtherSource } from './sources';
import { axisThrough } from './stakeout';

const southward = { ...anAxis(180), kind: 'axis' };

/** The guidance at each step of a walk, given as metres west of the axis. */
function walk(steps, trust = 'fixed') {
  let last = null;
  return steps.map((west) => (last = guide(southward, 0.02, aPoint([-west, -8.42]), trust, last)));
}

test('a magnetic direction becomes a true azimuth by its own declination, else by the local one', () => {
  const magnetic = { degrees: 3, north: 'magnetic', declinationDeg: null };
  expect(axisThrough(aPoint([0, 0]), magnetic, -4.6)).toMatchObject({
    azimuthDeg: expect.closeTo(358.4),
    facing: { degrees: 3, north: 'magnetic', declinationDeg: -4.6 },
  });
  expect(axisThrough(aPoint([0, 0]), { ...magnetic, declinationDeg: -1 }, -4.6).azimuthDeg).toBe(2);
  expect(axisThrough(aPoint([0, 0]), magnetic, null)).toBeNull();
});

describe('guidance', () => {
  test('west of a southward axis is right of it, and the move is to the left', () => {
    const [{ offsets, miss, ringM }] = walk([0.124]);
    expect(offsets).toEqual({ alongM: expect.closeTo(8.42, 4), rightM: expect.closeTo(0.124, 4) });
    expect(movesFor('axis', miss).across).toEqual({ way: 'left', distanceM: expect.closeTo(0.124, 4) });
    expect(ringM).toBe(0.1);
  });

  test('a point with no axis is reached by the four directions', () => {
    const { miss } = guide({ ...anAxis(0), kind: 'point' }, 0.02, aPoint([3, -4]), 'fixed', null);
    expect(movesFor('point', miss)).toEqual({
      across: { way: 'west', distanceM: expect.closeTo(3) },
      along: { way: 'north', distanceM: expect.closeTo(4) },
    });
  });

  test('the view zooms in on the way, keeps the pole in sight, and does not jump with noise', () => {
    const approach = Array.from({ length: 60 }, (_, step) => 5000 * 0.8 ** step);
    const rings = walk(approach).map(({ ringM }) => ringM);
    expect(rings).toEqual(rings.toSorted((a, b) => b - a));
    expect(rings.every((ringM, step) => approach[step] <= RING_COUNT * ringM)).toBe(true);
    expect(rings.at(-1)).toBe(0.02);
    expect(new Set(walk([0.115, 0.105, 0.115, 0.1]).map(({ ringM }) => ringM)).size).toBe(1);
  });

  test('noise at the edge of the tolerance is one arrival', () => {
    const steps = walk([0.025, 0.019, 0.022, 0.018, 0.04]);
    expect(steps.map(({ onTarget }) => onTarget)).toEqual([false, true, false, true, false]);
    expect(steps.map(({ arrived }) => arrived)).toEqual([false, true, true, true, false]);
  });

  test.each(['float', 'stale'])('a %s position is never on target', (trust) => {
    expect(walk([0], trust)).toMatchObject([{ onTarget: false, arrived: false }]);
  });
});

describe('a changed correction source', () => {
  const source = { host: 'caster.example', port: 8003, mountpoint: 'RTCM32', frame: 'CGCS2000' };
  const points = [aPoint([0, 0], { corrections: source })];

  test.each([{ frame: 'WGS84' }, { port: 8002 }, { mountpoint: 'rtcm32' }, { host: 'other.example' }])(
    'is noticed for %j',
    (change) => {
      expect(pointFromOtherSource(points, { ...source, ...change })).toBe(points[0]);
    },
  );

  test('is noticed when the receiver takes over with a link of its own', () => {
    expect(pointFromOtherSource(points, null)).toBe(points[0]);
    expect(pointFromOtherSource([aPoint([0, 0])], null)).toBeUndefined();
  });

  test('is not another spelling of the same one', () => {
    expect(
      pointFromOtherSource(points, { ...source, host: 'Caster.Example', frame: 'cgcs ２０００' }),
    ).toBeUndefined();
  });
});
