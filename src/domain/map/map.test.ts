import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aBuilding, aProject } from '@/test/support/rows';
import { aRecord, ORIGIN, somePoints, SQUARE } from '@/test/support/survey';
import { planarDistance } from '../geodesy/plane';
import { verticesOf } from '../shapes/shape';
import { siteShapes } from '../shapes/siteShapes';
import { viewportAt } from '../shapes/viewport';
import { fittedCamera, scaleBarOf, zoomed } from './camera';
import { clipped, isWithin } from './clip';
import { buildingCaptions, labelsOf } from './labels';
import { sceneOf } from './scene';
import { encloses, rowsAt } from './tapping';

const SIZE = { width: 360, height: 600 };
const between = (min, max) => fc.integer({ min: min * 997, max: max * 997 }).map((whole) => whole / 997);
const places = (reach) => fc.record({ e: between(-reach, reach), n: between(-reach, reach) });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 300 });

const record = (id, type, offsets) => aRecord({ id, buildingId: 'hall', type, points: somePoints(offsets) });
const hall = aBuilding({ id: 'hall', facing: { degrees: 180, north: 'true', declinationDeg: null } });
const shapesOf = (records, building = hall, declinationDeg = null) =>
  siteShapes(
    { project: aProject({ origin: ORIGIN }), buildings: [{ building, records, readings: [] }] },
    declinationDeg,
  );

describe('the camera', () => {
  test('zooming keeps the place under the fingers', () => {
    holds(
      places(1000),
      between(1, 900),
      between(1, 9),
      places(150),
      (centre, scale, factor, { e: x, n: y }) => {
        const under = (camera) => viewportAt(camera, SIZE).toPlanar({ x: 180 + x, y: 300 + y });
        const camera = { ...centre, scale };
        expect(planarDistance(under(camera), under(zoomed(camera, factor, { x, y })))).toBeLessThan(1e-9);
      },
    );
  });

  test('a fitted view shows every place', () => {
    holds(fc.array(places(5000), { minLength: 1 }), (list) => {
      for (const { x, y } of list.map(viewportAt(fittedCamera(list, SIZE), SIZE).toSpot)) {
        expect(x > 0 && x < SIZE.width && y > 0 && y < SIZE.height).toBe(true);
      }
    });
  });

  test.each([
    [5000, '1 cm', 50],
    [300, '20 cm', 60],
    [10, '5 m', 50],
    [0.03, '2 km', 60],
  ])('at %d pixels a metre the scale bar is %s', (scale, text, width) => {
    expect(scaleBarOf(scale)).toEqual({ text, width: expect.closeTo(width) });
  });
});

describe('the scene', () => {
  test('clipping changes nothing inside the bounds', () => {
    const bounds = { least: { e: -11, n: -11 }, most: { e: 11, n: 11 } };
    holds(fc.array(places(60), { minLength: 3 }), places(10), (corners, { e, n }) => {
      const spot = { e: e + Math.PI / 1e4, n: n + Math.E / 1e4 };
      expect(encloses(clipped(corners, true, bounds), spot)).toBe(encloses(corners, spot));
    });
  });

  test('at centimetre zoom, a field of a kilometre is cut to the view and two close points stay apart', () => {
    const field = record(
      'field',
      'area',
      SQUARE.map(([e, n]) => [e * 100, n * 100]),
    );
    const shapes = shapesOf([field, record('peg', 'point', [[0.01, 0]])]);
    const { strokes, dots } = sceneOf(shapes, viewportAt({ e: 0, n: 0, scale: 5000 }, SIZE));
    const near = { least: { e: -0.1, n: -0.1 }, most: { e: 0.1, n: 0.1 } };
    expect(strokes.map(({ type, places }) => [type, places.every((place) => isWithin(near, place))])).toEqual(
      [['polygon', true]],
    );
    expect(dots).toHaveLength(2);
  });

  test('from afar, an outline is only a dot, and a facing still shows', () => {
    const { strokes, dots } = sceneOf(
      shapesOf([record('yard', 'area', SQUARE)]),
      viewportAt({ e: 0, n: 0, scale: 0.3 }, SIZE),
    );
    expect(strokes.map(({ type }) => type)).toEqual(['facing', 'facing']);
    expect(dots).toMatchObject([{ name: null }]);
  });

  test('labels give the facing, and point names and lengths once there is room', () => {
    const shapes = shapesOf([record('yard', 'area', SQUARE)]);
    const names = buildingCaptions(shapes, [hall], (degrees) => `${degrees}°`);
    const wordsAt = (scale) => {
      const view = viewportAt({ ...fittedCamera(verticesOf(shapes), SIZE), scale }, SIZE);
      return labelsOf(shapes, names, sceneOf(shapes, view), view, SIZE.width).flatMap(({ lines }) => lines);
    };
    expect(wordsAt(20)).toEqual(['Main hall', '180°', 'P1', 'P2', 'P3', 'P4', ...Array(4).fill('10.00 m')]);
    expect(wordsAt(0.1)).toEqual(['Main hall', '180°']);
  });

  test("a pinned building's magnetic facing is drawn with the site's declination, and never with none", () => {
    const shrine = {
      ...hall,
      pin: ORIGIN,
      facing: { degrees: 100, north: 'magnetic', declinationDeg: null },
    };
    expect(shapesOf([], shrine, -7)).toMatchObject([{ type: 'place' }, { type: 'facing', azimuthDeg: 93 }]);
    expect(shapesOf([], shrine)).toMatchObject([{ type: 'place' }]);
  });
});

describe('a tap', () => {
  const shapes = shapesOf([
    record('yard', 'area', SQUARE),
    record(
      'bed',
      'area',
      SQUARE.map(([e, n]) => [1 + e / 4, 6 + n / 4]),
    ),
    record('well', 'point', [[8, 8]]),
    record('drain', 'line', [
      [10, 0],
      [7, 3],
    ]),
  ]);

  test.each([
    ['in the middle of an area, where its facing starts', 5, 5, ['yard']],
    ['in an area within another', 2.2, 7.2, ['bed']],
    ['beside a point in an area', 8.5, 8, ['well']],
    ['on a line in an area', 8.5, 1.6, ['drain']],
    ['on a corner that two records share', 10, 0, ['drain', 'yard']],
    ['just outside an outline', -0.3, 3, ['yard']],
    ['on the facing arrow', 5, -2, ['hall']],
    ['on nothing', 14, 14, []],
  ])('%s', (_where, e, n, meant) => {
    expect(
      rowsAt(shapes, { e, n }, 30)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(meant);
  });
});
