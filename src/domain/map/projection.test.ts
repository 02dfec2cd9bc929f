import { expect, test } from 'vitest';
import { aPoint, ORIGIN } from '@/test/support/survey';
import { surfaceDistance } from '../geodesy/lines';
import { PLANE_ORIGIN, planarDistance } from '../geodesy/plane';
import { isInMainland } from './mainland';
import { placeFinder, projectionFor } from './projection';

const BEIJING = { lat: 39.915, lon: 116.404, h: 40 };
const TAIPEI = { lat: 25.033, lon: 121.565, h: 30 };
const shiftM = (origin, datum) => surfaceDistance(origin, projectionFor(origin, datum).toDrawn(PLANE_ORIGIN));

test('only a layer that needs it is shifted', () => {
  expect(projectionFor(BEIJING, 'gcj02').toDrawn(PLANE_ORIGIN)).toEqual({
    lat: expect.closeTo(39.916404, 6),
    lon: expect.closeTo(116.4102445, 6),
  });
  expect(shiftM(BEIJING, 'wgs84')).toBeLessThan(0.001);
  expect(shiftM(BEIJING, 'mainland')).toBeGreaterThan(500);
  expect(shiftM(TAIPEI, 'mainland')).toBeLessThan(0.001);
});

test('a pin dropped on a shifted layer is stored unshifted', () => {
  const peg = aPoint([3000, -4000, -2]);
  const layer = projectionFor(ORIGIN, 'gcj02');
  const tapped = layer.toPlanar(layer.toDrawn(peg));
  expect(planarDistance(tapped, peg)).toBeLessThan(0.15);
  expect(surfaceDistance(placeFinder(ORIGIN)(tapped), peg)).toBeLessThan(0.15);
});

test.each(
  Object.entries({
    Yongding: [24.66, 116.97],
    Xiamen: [24.48, 118.09],
    Shenzhen: [22.54, 114.06],
    Zhuhai: [22.27, 113.57],
    Shanghai: [31.23, 121.47],
    Weihai: [37.51, 122.12],
    Sanya: [18.25, 109.51],
    Harbin: [45.8, 126.53],
    Lhasa: [29.65, 91.14],
    Kashgar: [39.47, 75.99],
    Jinghong: [22.01, 100.8],
    Hengqin: [22.12, 113.54],
    Ruili: [24.01, 97.85],
    Dongxing: [21.55, 107.97],
    "Ji'an": [41.13, 126.19],
    Heihe: [50.24, 127.49],
  }),
)("a phone's street map is shifted in %s", (_name, [lat, lon]) => {
  expect(isInMainland({ lat, lon })).toBe(true);
});

test.each(
  Object.entries({
    'Hong Kong': [22.32, 114.17],
    'Sheung Shui': [22.5, 114.13],
    Macau: [22.2, 113.545],
    Kinmen: [24.43, 118.32],
    Matsu: [26.16, 119.95],
    Tainan: [22.99, 120.21],
    Muse: [23.98, 97.91],
    'Lao Cai': [22.48, 103.98],
    'Mong Cai': [21.52, 107.97],
    Sinuiju: [40.09, 124.41],
    Blagoveshchensk: [50.28, 127.53],
    Hanoi: [21.03, 105.85],
    Seoul: [37.57, 126.98],
    Singapore: [1.35, 103.82],
    Kathmandu: [27.72, 85.32],
    Ulaanbaatar: [47.92, 106.92],
  }),
)("a phone's street map is not shifted in %s", (_name, [lat, lon]) => {
  expect(isInMainland({ lat, lon })).toBe(false);
});
