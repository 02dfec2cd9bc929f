import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import vectors from '@/test/fixtures/enu.json';
import { anAxis, aPoint, aRecord, ORIGIN, somePoints, SQUARE } from '@/test/support/survey';
import { originFor, positionOf, suspectReachOf } from './origin';
import { resultsOf, settleRecord } from './results';
import { toMu } from './units';

const parse = (text) => text.split(' ').map((corner) => corner.split(',').map(Number));
const measure = (type, text) => resultsOf(aRecord({ type, points: somePoints(parse(text)) }), ORIGIN);

describe('area', () => {
  test.each(vectors.cases)(
    'of $site agrees with GeographicLib',
    ({ origin: [lat, lon, h], points, areaM2 }) => {
      const corners = points.map(({ llh }) => aPoint([0, 0], { lat: llh[0], lon: llh[1], h: llh[2] }));
      const results = resultsOf(aRecord({ points: corners }), { lat, lon, h });
      expect(Math.abs(results.areaM2 - areaM2)).toBeLessThan(0.0001 * results.lengthM);
    },
  );

  test('needs three corners, and an area record', () => {
    expect(measure('area', '0,0 10,0').areaM2).toBeNull();
    expect(measure('line', '0,0 10,0 10,10')).toMatchObject({ areaM2: null, lengthM: expect.closeTo(20) });
    expect(measure('area', '0,0 4,0 4,3')).toMatchObject({
      areaM2: expect.closeTo(6),
      lengthM: expect.closeTo(12),
    });
  });

  test.each([
    ['a bow tie', '0,0 10,0 0,10 10,10'],
    ['a figure of eight through one of its corners', '0,0 5,5 10,10 10,0 0,10'],
    ['a star', '0,10 6,-8 -10,3 10,3 -6,-8'],
  ])('is withheld for %s', (_name, corners) => {
    expect(measure('area', corners)).toMatchObject({ areaM2: null, selfCrossing: true });
  });

  test.each([
    ['an L shape', '0,0 10,0 10,5 5,5 5,10 0,10', 75],
    ['several points along each wall', '0,0 3,0 6,0 10,0 10,4 10,7 10,10 0,10', 100],
    ['a loop closed on its first peg', '0,0 10,0 10,10 0,10 0.008,-0.006', 100],
    ['a corner captured twice', '0,0 10.006,0 10,-0.006 10,10 0,10', 100],
  ])('is given for %s', (_name, corners, areaM2) => {
    expect(measure('area', corners).areaM2).toBeCloseTo(areaM2, 1);
  });

  test('is the same from any starting corner and in either direction', () => {
    const radii = fc.array(fc.integer({ min: 5, max: 200 }), { minLength: 3, maxLength: 30 });
    fc.assert(
      fc.property(radii, fc.nat(29), (lengths, start) => {
        const turn = (2 * Math.PI) / lengths.length;
        const points = somePoints(lengths.map((r, at) => [r * Math.cos(at * turn), r * Math.sin(at * turn)]));
        const triangles = lengths.reduce(
          (sum, r, at) => sum + (r * lengths.at(at - 1) * Math.sin(turn)) / 2,
          0,
        );
        const reordered = [...points.slice(start), ...points.slice(0, start)].reverse();
        expect(aRecord({ points }).areaM2).toBeCloseTo(triangles, 3);
        expect(aRecord({ points: reordered }).areaM2).toBeCloseTo(triangles, 3);
      }),
      { seed: 2 },
    );
  });

  test('is 15 mu to the hectare', () => expect(toMu(10_000)).toBe(15));
});

describe('heights', () => {
  test('a record stores the height difference and slope of its first two points', () => {
    expect(aRecord({ type: 'line', points: somePoints(parse('0,0,0 10,0,1 20,0,-3')) })).toMatchObject({
      heightDiffM: expect.closeTo(1, 4),
      slopeDeg: expect.closeTo(5.7106, 3),
    });
  });

  test('each segment has its figures, and the range spans all points', () => {
    const { segments, heightRange } = measure('line', '0,0,0 10,0,1 10,-4,-3');
    expect(segments[1]).toMatchObject({
      horizontalM: expect.closeTo(4),
      slopeDeg: expect.closeTo(-45),
      azimuthDeg: expect.closeTo(180),
    });
    expect(heightRange).toEqual({ uM: expect.closeTo(4), ellipsoidalM: null });
  });

  test('slope is undefined under 0.01 m', () => {
    expect(measure('line', '0,0,0 0.009,0,1').segments[0].slopeDeg).toBeNull();
    expect(measure('line', '0,0,0 0.011,0,0.011').segments[0].slopeDeg).toBeCloseTo(45);
  });

  test('the ellipsoidal difference is added once curvature passes 1 cm', () => {
    expect(measure('line', '0,0 350,0').segments[0].rise.ellipsoidalM).toBeNull();
    expect(measure('line', '0,0 1000,0').segments[0].rise).toEqual({
      uM: expect.closeTo(0, 4),
      ellipsoidalM: expect.closeTo(0.0783, 3),
    });
  });
});

describe('the origin', () => {
  const first = aPoint([5, 5], { capturedAt: '2026-03-01T01:00:00.000Z' });

  test('is the first point captured, wherever it stands in the list, until the project has one', () => {
    const record = aRecord({ points: [...somePoints(SQUARE), first] });
    expect(originFor(record, null)).toEqual(positionOf(first));
    expect(originFor(record, ORIGIN)).toBe(ORIGIN);
    expect(originFor({ ...record, points: [] }, null)).toBeNull();
  });

  test('settled elsewhere by sync changes E/N/U and the figures, but no position or stake offset', () => {
    const record = aRecord({
      type: 'stakeout',
      axis: anAxis(90),
      points: somePoints(parse('0,0.1 100,-0.2')),
    });
    const elsewhere = positionOf(aPoint([1000, 0]));
    const settled = settleRecord(record, elsewhere);

    expect(settled.axis.origin.e).toBeCloseTo(-1000);
    expect(settled.heightDiffM - record.heightDiffM).toBeCloseTo(0.016, 3);
    expect(settled.points.map(positionOf)).toEqual(record.points.map(positionOf));
    expect(settled.points[1].stake).toEqual({
      alongM: expect.closeTo(100, 4),
      rightM: expect.closeTo(0.2, 4),
    });
    expect(settleRecord(settled, elsewhere)).toEqual(settled);
  });

  test('is in doubt beyond 10 km, even on the far side of the Earth', () => {
    const reachOf = (point) => suspectReachOf(aRecord({ points: [first, point] }), ORIGIN);
    expect(reachOf(aPoint([9990, 0]))).toBeNull();
    expect(reachOf(aPoint([10_020, 0]))).toBeCloseTo(10_020, -1);
    expect(reachOf(aPoint([0, 0], { lat: -ORIGIN.lat, lon: ORIGIN.lon - 180 }))).toBeGreaterThan(19e6);
  });
});
