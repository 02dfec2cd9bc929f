import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SITE } from '@/dev/rtk/site';
import { bytesOf, epochsIn, outputAt } from '@/test/support/rtk';
import { tangentPlaneAt } from '../geodesy/enu';
import { mean, startCaptureCheck } from './captureCheck';
import { toSolution } from './solution';

const sample = (second, output = {}, changes = {}) =>
  toSolution({ ...epochsIn(bytesOf(outputAt(second, output)))[0], ...changes }, null);

/** The result, which the last sample and no earlier one must bring. */
function judge(samples) {
  const results = samples.map(startCaptureCheck().add);
  expect(results.findIndex(Boolean)).toBe(samples.length - 1);
  return results.at(-1);
}

const withThird = (output, changes) => judge([sample(0), sample(1), sample(2, output, changes), sample(3)]);

test.each([1, 5, 20])('at %i Hz the check lasts three seconds of the receiver’s time', (rate) => {
  const samples = Array.from({ length: 3 * rate + 1 }, (_, at) => sample(100 + at / rate));
  expect(judge(samples)).toMatchObject({ ok: true, samples });
});

test('a check runs across midnight UTC', () => {
  expect(judge([86_398, 86_399, 0, 1].map((second) => sample(second))).ok).toBe(true);
});

test.each(['none', 'single', 'dgps', 'float', 'estimated', 'manual', 'simulated'])(
  'one epoch of type %s is a float solution',
  (fix) => {
    expect(withThird({ fix }).reason).toBe('float solution');
  },
);

test('a fix on corrections over 30 s old is a float solution', () => {
  expect(withThird({ correctionAgeS: 30 }).ok).toBe(true);
  expect(withThird({ correctionAgeS: 30.1 })).toMatchObject({ reason: 'float solution', cause: 'stale' });
});

test('a gap over 1.5 s, a clock that goes back or a missing height is no data', () => {
  expect(judge([sample(0), sample(1.5), sample(3)]).ok).toBe(true);
  expect(judge([sample(0), sample(1.6), sample(3)]).reason).toBe('no data');
  expect(judge([sample(9), sample(8)]).reason).toBe('no data');
  expect(withThird({}, { h: null })).toMatchObject({ reason: 'no data', cause: 'no_height' });
});

test('four decimals of minutes are coarse output, though they show no spread', () => {
  expect(judge([0, 1, 2, 3].map((second) => sample(second, { minuteDecimals: 4 }))).reason).toBe(
    'coarse output',
  );
});

test('the spread is horizontal, and may be 2 cm', () => {
  expect(withThird({ e: 0.0199, u: 0.05 }).ok).toBe(true);
  expect(withThird({ e: 0.0201 })).toMatchObject({
    reason: 'unstable',
    cause: 'moved',
    spreadM: expect.closeTo(0.0201, 4),
  });
  expect(withThird({ e: 0.04, minuteDecimals: 5 })).toMatchObject({ reason: 'unstable', cause: 'marginal' });
});

test('of several failures, the order is float, no data, coarse, unstable', () => {
  const coarseAndMoved = { e: 1, minuteDecimals: 4 };
  expect(withThird({ ...coarseAndMoved, fix: 'float' }, { h: null }).reason).toBe('float solution');
  expect(withThird(coarseAndMoved, { h: null }).reason).toBe('no data');
  expect(withThird(coarseAndMoved).reason).toBe('coarse output');
});

test('the mean holds on the 180th meridian', () => {
  const either = (second) =>
    sample(second, { antenna: { lat: -16.8, lon: (-1) ** second * 179.99999997, h: 5 } });
  expect(Math.abs(judge([0, 1, 2, 3].map(either)).antenna.lon)).toBeCloseTo(180, 7);
});

test('the point is the mean of the samples, and the spread their largest distance', () => {
  const metres = fc.integer({ min: -70, max: 70 }).map((tenths) => tenths / 10_000);
  fc.assert(
    fc.property(
      fc.array(fc.record({ e: metres, n: metres, u: metres }), { minLength: 4, maxLength: 4 }),
      (offsets) => {
        const { antenna, spreadM } = judge(offsets.map((offset, second) => sample(second, offset)));
        const found = tangentPlaneAt(SITE).toEnu(antenna);
        for (const axis of 'enu')
          expect(found[axis]).toBeCloseTo(mean(offsets.map((offset) => offset[axis])), 4);
        const distances = offsets.flatMap((a) => offsets.map((b) => Math.hypot(a.e - b.e, a.n - b.n)));
        expect(spreadM).toBeCloseTo(Math.max(...distances), 4);
      },
    ),
    { seed: 4 },
  );
});
