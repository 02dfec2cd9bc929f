import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { turnBetween } from '@/src/domain/bearings/angles';
import { attitudeAt, headingOf } from '@/src/domain/compass/heading';
import { median } from '@/test/bench/support/measure';
import { createTrack } from './track';

const RATE_HZ = 30;

/** The readings of a flat phone in a 30 µT level field, one for each true heading. */
function readings(headings, seed, noiseUt = 1) {
  const draws = fc.sample(fc.noBias(fc.integer({ min: 1, max: 2 ** 30 })), {
    seed,
    numRuns: headings.length * 6,
  });
  const uniform = () => draws.pop() / 2 ** 30;
  const noise = () => noiseUt * Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  const track = createTrack('edge');
  return headings.map((heading, at) => {
    const { down, field: north } = attitudeAt(-heading, 0, 0);
    const field = { x: 30 * north.x + noise(), y: 30 * north.y + noise(), z: -40 + noise() };
    return track.add({ down, field }, (at * 1000) / RATE_HZ).degrees;
  });
}

const still = (degrees, seconds) => Array(Math.round(seconds * RATE_HZ)).fill(degrees);
const overSeeds = (measure) => median(Array.from({ length: 21 }, (_, seed) => measure(seed + 1)));
const lastError = (headings, seed, noiseUt) =>
  Math.abs(turnBetween(headings.at(-1), readings(headings, seed, noiseUt).at(-1)));

describe('with 1 µT of noise', () => {
  test('a still phone reads with a deviation under 0.3°, also at north', () => {
    const deviation = overSeeds((seed) => {
      const errors = readings(still(0, 15), seed)
        .slice(3 * RATE_HZ)
        .map((reading) => turnBetween(0, reading));
      return Math.hypot(...errors) / Math.sqrt(errors.length);
    });
    expect(deviation).toBeLessThan(0.3);
  });

  test('the reading is within 2° of a 90° turn after 0.3 s', () => {
    expect(overSeeds((seed) => lastError([...still(315, 3), ...still(45, 0.3)], seed))).toBeLessThan(2);
  });

  test('the reading is within 0.5° of a 1° turn after 3 s', () => {
    expect(overSeeds((seed) => lastError([...still(10, 3), ...still(11, 3)], seed))).toBeLessThan(0.5);
  });

  test('the reading keeps up with a steady turn of 30° a second', () => {
    const turning = Array.from({ length: 60 }, (_, at) => at);
    expect(overSeeds((seed) => lastError([...still(0, 3), ...turning], seed))).toBeLessThan(5);
  });
});

test('a quiet sensor shows a turn of half a degree at once', () => {
  expect(lastError([...still(10, 3), ...still(10.5, 0.2)], 1, 0)).toBeLessThan(0.05);
});

test('the mean is of the last second, without the turn that led there', () => {
  const track = createTrack('edge');
  [...still(1, 2), ...still(200, 0.6), ...still(359, 0.5)].forEach((heading, at) =>
    track.add(attitudeAt(-heading, 0, 0), (at * 1000) / RATE_HZ),
  );
  expect(track.mean()).toEqual({ degrees: expect.closeTo(359), spreadDeg: expect.closeTo(0) });
});

test.each(['edge', 'lens'])(
  'the heading along the %s has no jump as a rolled phone is raised past upright',
  (sight) => {
    const headings = Array.from({ length: 140 }, (_, pitch) => headingOf(attitudeAt(-40, pitch, 10), sight));
    expect(
      Math.max(...headings.slice(1).map((heading, at) => Math.abs(turnBetween(headings[at], heading)))),
    ).toBeLessThan(3);
  },
);

test('there is no heading without a level field, or with the lens to the sky', () => {
  const down = { x: 0, y: 0, z: -1 };
  expect(headingOf({ down, field: { x: 0, y: 0, z: 0 } }, 'edge')).toBeNull();
  expect(headingOf({ down, field: { x: 0, y: 0.5, z: -60 } }, 'edge')).toBeNull();
  expect(headingOf(attitudeAt(0, 170, 0), 'lens')).toBeNull();
});
