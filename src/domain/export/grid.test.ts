import fc from 'fast-check';
import { expect, test } from 'vitest';
import { turnBetween } from '../bearings/angles';
import { toRadians } from '../geodesy/angles';
import { gridAt } from './grid';
import { gridSystems, meridiansAround, nearestMeridian, zoneOf } from './zones';

const ownZone = (system, place) => zoneOf({ system, meridianDeg: nearestMeridian(system, place) }, place);

test.each([
  ['gaussKruger', 39.9, 116.39, { meridianDeg: 117, number: 39, epsg: 4548 }],
  ['gaussKruger', 51.5, -0.1, { meridianDeg: 0, number: 120, epsg: null }],
  ['utm', 13.73, 100.64, { meridianDeg: 99, number: 47, epsg: 32647 }],
  ['utm', -33.9, 151.2, { meridianDeg: 153, number: 56, epsg: 32756 }],
  ['utm', -16.8, 180, { meridianDeg: -177, number: 1, epsg: 32701 }],
])('%s at %d, %d', (system, lat, lon, zone) => {
  expect(ownZone(system, { lat, lon })).toMatchObject(zone);
});

test('neighbouring zones run on across 180°', () => {
  expect(meridiansAround('utm', { lat: 0, lon: 178 })).toEqual([171, 177, -177]);
});

test('on the central meridian the easting is 500 km, and the scale allows for height', () => {
  const origin = { lat: 30, lon: 117, h: 635.1 };
  const grid = gridAt(ownZone('utm', origin), origin);
  expect(grid.project(origin).e).toBeCloseTo(500_000, 4);
  expect(grid.scaleFactor).toBeCloseTo(0.9996 * 0.9999, 6);
});

test('anywhere, the convergence is near the longitude from the meridian times the sine of the latitude', () => {
  const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(fc.constantFrom(...gridSystems), within(80), within(180), (system, lat, lon) => {
      const grid = gridAt(ownZone(system, { lat, lon }), { lat, lon, h: 0 });
      expect(grid.convergenceDeg).toBeCloseTo(
        turnBetween(grid.meridianDeg, lon) * Math.sin(toRadians(lat)),
        2,
      );
    }),
    { seed: 7, numRuns: 200 },
  );
});
