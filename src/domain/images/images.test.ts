import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { makePicture } from '@/test/support/images';
import { formatOf } from './formats';
import { capped, fitted } from './sizes';
import { heldInFrame, MAX_SCALE, swipeMeaning, WHOLE, zoomedAbout } from './zoom';

const side = fc.integer({ min: 1, max: 20_000 });
const size = fc.record({ width: side, height: side });
const offset = fc.record({ x: fc.integer({ min: -900, max: 900 }), y: fc.integer({ min: -900, max: 900 }) });
const seeded = { seed: 5 };

describe('sizes', () => {
  test('a large photo shrinks, a small one stays, and a sliver keeps a pixel', () => {
    expect(capped({ width: 3024, height: 4032 }, 2560)).toEqual({ width: 1920, height: 2560 });
    expect(capped({ width: 800, height: 600 }, 2560)).toEqual({ width: 800, height: 600 });
    expect(capped({ width: 20_000, height: 1 }, 2560)).toEqual({ width: 2560, height: 1 });
  });

  test('capping keeps the shape to within a pixel', () => {
    const keepsShape = fc.property(size, side, (original, limit) => {
      const { width, height } = capped(original, limit);
      const longest = Math.max(original.width, original.height);
      const scale = Math.min(1, limit / longest);
      expect(Math.max(width, height)).toBe(Math.min(limit, longest));
      expect(Math.abs(width - original.width * scale)).toBeLessThan(1);
      expect(Math.abs(height - original.height * scale)).toBeLessThan(1);
    });
    fc.assert(keepsShape, seeded);
  });
});

test.each([
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
  ['gif', undefined],
  ['tiff', undefined],
])('the first bytes of a %s file say %s', async (format, mimeType) => {
  expect(formatOf(await makePicture({ format }))?.mimeType).toBe(mimeType);
});

describe('zoom', () => {
  test('what lies under the fingers stays under them', () => {
    const factor = fc.double({ min: 0.01, max: 50, noNaN: true });
    const staysPut = fc.property(offset, offset, factor, (centre, point, by) => {
      const before = { ...centre, scale: 2 };
      const after = zoomedAbout(before, point, by);
      expect(after.scale).toBeGreaterThanOrEqual(1);
      expect(after.scale).toBeLessThanOrEqual(MAX_SCALE);
      expect((point.x - after.x) / after.scale).toBeCloseTo((point.x - before.x) / 2);
      expect((point.y - after.y) / after.scale).toBeCloseTo((point.y - before.y) / 2);
    });
    fc.assert(staysPut, seeded);
  });

  test('a picture moves only as far as it overflows its frame', () => {
    const frame = { width: 400, height: 800 };
    const picture = fitted({ width: 2000, height: 1000 }, frame);
    expect(heldInFrame({ scale: 3, x: 900, y: 900 }, picture, frame)).toEqual({ scale: 3, x: 400, y: 0 });
    expect(heldInFrame({ scale: 1, x: 50, y: 50 }, picture, frame)).toEqual(WHOLE);
  });

  test.each([
    ['a long drag left', [-150, 10], [0, 0], 'next'],
    ['a flick right', [30, 0], [900, 0], 'previous'],
    ['a nudge', [-30, 0], [0, 0], null],
    ['a drag that is flung back', [-100, 0], [2000, 0], null],
    ['a pull down', [10, 200], [0, 0], 'close'],
    ['a push up', [10, -300], [0, 0], null],
  ])('%s', (_, [x, y], [speedX, speedY], meaning) => {
    expect(swipeMeaning({ x, y }, { x: speedX, y: speedY })).toBe(meaning);
  });
});
