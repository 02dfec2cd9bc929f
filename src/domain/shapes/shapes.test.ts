import { describe, expect, test } from 'vitest';
import { aBuilding, aProject } from '@/test/support/rows';
import { anAxis, aPoint, aRecord, enuOf, ORIGIN, somePoints, SQUARE } from '@/test/support/survey';
import { edgeLabels } from './drawing';
import { recordShapes } from './recordShapes';
import { verticesOf } from './shape';
import { siteShapes } from './siteShapes';
import { fitViewport, roundStep } from './viewport';

const record = (fields) => aRecord({ id: 'record', buildingId: 'hall', ...fields });
const typesOf = (shapes) => shapes.map(({ type }) => type).join(' ');
const site = ({ origin = ORIGIN, building = {}, records = [], readings = [] }) => ({
  project: aProject({ origin }),
  buildings: [{ building: aBuilding({ id: 'hall', ...building }), records, readings }],
});
const south = { degrees: 185, north: 'magnetic', declinationDeg: -5 };

describe('a record', () => {
  test.each([
    ['point', 'point point point point'],
    ['line', 'line point point point point'],
    ['area', 'polygon point point point point'],
  ])('of type %s is drawn as %s', (type, expected) => {
    expect(typesOf(recordShapes(record({ type }), ORIGIN))).toBe(expected);
  });

  test('whose outline crosses itself is a closed line and not a polygon', () => {
    const [a, b, c, d] = somePoints(SQUARE);
    const [outline] = recordShapes(record({ points: [a, b, d, c] }), ORIGIN);
    expect([outline.type, ...outline.vertices.map(({ name }) => name)]).toEqual([
      'line',
      'P1',
      'P2',
      'P4',
      'P3',
      'P1',
    ]);
  });

  test('of stakes has an axis that reaches all of them', () => {
    const points = [aPoint([-3, 0.1]), aPoint([20, 0])];
    const [axis] = recordShapes(record({ type: 'stakeout', axis: anAxis(90), points }), ORIGIN);
    expect(axis.vertices.map((vertex) => enuOf(vertex).join())).toEqual(['-3,0,0', '24,0,0']);
  });
});

describe('a site', () => {
  test('has each facing drawn from the middle of its building, in true north', () => {
    const shapes = siteShapes(site({ building: { facing: south }, records: [record()] }));
    const facing = shapes.at(-1);
    expect(facing).toMatchObject({ type: 'facing', azimuthDeg: 180, row: { kind: 'building', id: 'hall' } });
    expect(facing.vertices.map((vertex) => enuOf(vertex).join())).toEqual(['5,5,0', '5,-3.485,0']);
    expect(new Set(shapes.map(({ key }) => key)).size).toBe(shapes.length);
  });

  test('has E/N from its present origin, not from the one that its records were saved with', () => {
    const origin = aPoint([300, -200]);
    for (const vertex of verticesOf(
      siteShapes(site({ origin, building: { facing: south }, records: [record()] })),
    )) {
      const [e, n] = enuOf(vertex, origin);
      expect(vertex).toMatchObject({ e: expect.closeTo(e), n: expect.closeTo(n) });
    }
  });

  test('with no origin is drawn at a pin, or where a reading was taken', () => {
    const place = { lat: 25, lon: 118 };
    const read = siteShapes(site({ origin: null, readings: [{ id: 'reading', facing: south, place }] }));
    expect(read).toMatchObject([
      { type: 'place', vertices: [{ ...place, e: expect.closeTo(0), n: expect.closeTo(0) }] },
      { type: 'facing', row: { kind: 'reading', id: 'reading' } },
    ]);
    expect(typesOf(siteShapes(site({ origin: null, building: { pin: place } })))).toBe('place');
    expect(siteShapes(site({ origin: null, building: { facing: south } }))).toEqual([]);
  });
});

test('lengths are written outside the outline, whichever way it runs', () => {
  const corners = SQUARE.map(([e, n]) => ({ e, n }));
  const view = fitViewport(corners, { width: 300, height: 200, margin: 20 });
  expect(view.toSpot({ e: 0, n: 10 })).toEqual({ x: 70, y: 20 });
  for (const vertices of [corners, corners.toReversed()]) {
    const outside = edgeLabels(view, { type: 'polygon', vertices }).filter(
      ({ x, y }) => x < 70 || x > 230 || y < 20 || y > 180,
    );
    expect(outside.map(({ lengthM }) => lengthM)).toEqual([10, 10, 10, 10]);
  }
});

test('steps are 1, 2 or 5 times a power of ten', () => {
  expect([0.011, 0.5, 1, 2.1, 70].map(roundStep)).toEqual([0.02, 0.5, 1, 5, 100]);
});

test('a length that would leave the view is written inside the outline', () => {
  const vertices = SQUARE.map(([e, n]) => ({ e: 2 * e, n }));
  const labels = edgeLabels(fitViewport(vertices, { width: 300, height: 200, margin: 20 }), {
    type: 'polygon',
    vertices,
  });
  expect(labels[1]).toMatchObject({ anchor: 'end', x: 271 });
});
