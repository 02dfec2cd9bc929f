import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import vectors from '@/test/fixtures/enu.json';
import { tangentPlaneAt } from './enu';
import { horizontalDistance, surfaceDistance, trueAzimuth } from './lines';
import { fromOffsets, toOffsets } from './plane';

const positionOf = ([lat, lon, h]) => ({ lat, lon, h });
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe.each(vectors.cases)('$site', ({ origin, points, trueAzimuthDeg3to4 }) => {
  test('E, N and U are within 0.2 mm of GeographicLib', () => {
    const plane = tangentPlaneAt(positionOf(origin));
    for (const { llh, enu } of points) {
      const { e, n, u } = plane.toEnu(positionOf(llh));
      expect(Math.hypot(e - enu[0], n - enu[1], u - enu[2])).toBeLessThan(0.0002);
    }
  });

  test('the true azimuth is within 0.002° of the geodesic', () => {
    const azimuth = trueAzimuth(positionOf(points[3].llh), positionOf(points[4].llh));
    expect(Math.abs(azimuth - trueAzimuthDeg3to4)).toBeLessThan(0.002);
  });
});

test('a position made from E, N and U gives them back, anywhere on Earth', () => {
  const origins = fc.record({ lat: between(-90, 90), lon: between(-180, 180), h: between(-400, 8000) });
  const enus = fc.record({ e: between(-2e4, 2e4), n: between(-2e4, 2e4), u: between(-500, 500) });
  fc.assert(
    fc.property(origins, enus, (origin, enu) => {
      const plane = tangentPlaneAt(origin);
      const { e, n, u } = plane.toEnu(plane.toPosition(enu));
      expect(Math.hypot(e - enu.e, n - enu.n, u - enu.u)).toBeLessThan(1e-5);
    }),
    { seed: 1 },
  );
});

test('south is to the right of someone who looks east', () => {
  expect(toOffsets({ e: 5, n: -2 }, 90)).toEqual({ alongM: expect.closeTo(5), rightM: expect.closeTo(2) });
  expect(fromOffsets({ alongM: 5, rightM: 2 }, 90)).toEqual({ e: expect.closeTo(5), n: expect.closeTo(-2) });
});

test('a horizontal distance leaves out the climb', () => {
  const foot = { lat: 24.66, lon: 117, h: 612 };
  expect(horizontalDistance(foot, tangentPlaneAt(foot).toPosition({ e: 3, n: 4, u: 9 }))).toBeCloseTo(5, 6);
});

test('a surface distance keeps growing to the far side of the Earth', () => {
  const along = (lon) => surfaceDistance({ lat: 0, lon: 0 }, { lat: 0, lon });
  expect(along(1)).toBeCloseTo(111_319.49, 1);
  expect(along(180)).toBeGreaterThan(20_000_000);
});
