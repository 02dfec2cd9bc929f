import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planOverlaySchema } from '@/src/contract/floorplan';
import { anOverlay } from '@/test/support/floorplan';
import { turnBetween } from '../bearings/angles';
import { fitted } from '../images/sizes';
import { centreOf, facingOn, withNorth } from './alignment';
import { edgeToward, stepFrom } from './guides';
import { adjusted, dragged, gripAt, knobOf, pixelAt, projectionOf } from './handling';
import { MOST_CORNERS } from './limits';
import { outcomeOf, startMarking, tapped } from './marking';
import { overlayMarks } from './marks';
import { AS_IT_IS, projected } from './placement';

const overlay = anOverlay({ buildingId: '7d1b3c52-0c0e-4b56-8a43-0f5c3f1d2e77' });
const { image } = overlay;
const between = (min, max) => fc.double({ min, max, noNaN: true });
const degrees = between(0, 359.99);
const norths = fc.constantFrom('true', 'magnetic');
const pixels = fc.record({ x: between(0, image.width), y: between(0, image.height) });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 24 });
const spots = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const marked = (tool, places, more = {}) => ({ ...startMarking(tool, overlay), spots: places, ...more });

describe('north', () => {
  test('after a wall is marked, the facing points straight out of it, from either north and either end', () => {
    holds(
      degrees,
      degrees,
      between(-30, 30),
      norths,
      norths,
      fc.constantFrom(90, -90),
      (out, facingDeg, declinationDeg, north, dialNorth, side) => {
        const middle = stepFrom({ x: 800, y: 600 }, out, 300);
        const wall = marked('wall', [stepFrom(middle, out + side, 200), stepFrom(middle, out - side, 200)]);
        const facing = { degrees: facingDeg, north, declinationDeg };
        const dial = outcomeOf(wall, { ...overlay, north: dialNorth }, { facing, declinationDeg });
        expect(dial.north).toBe(dialNorth);
        expect(turnBetween(out, dial.rotationDeg + facingOn(dial, facing).degrees)).toBeCloseTo(0, 6);
      },
    );
  });

  test('with a declination of 7° west, magnetic north lies 7° left of a true north arrow', () => {
    const arrow = marked('arrow', spots([50, 90], [50, 10]));
    expect(outcomeOf(arrow, overlay, { declinationDeg: -7 })).toEqual({
      rotationDeg: 353,
      north: 'magnetic',
      declinationDeg: -7,
    });
    expect(outcomeOf({ ...arrow, arrowNorth: 'magnetic' }, overlay, { declinationDeg: -7 }).rotationDeg).toBe(
      0,
    );
  });

  test('an unknown declination is never taken as 0', () => {
    const arrow = marked('arrow', spots([10, 50], [90, 50]));
    expect(outcomeOf(arrow, overlay, { declinationDeg: null })).toEqual({
      rotationDeg: 90,
      north: 'true',
      declinationDeg: null,
    });
    expect(withNorth(overlay, 'true', null)).toBeNull();
    const facing = { degrees: 10, north: 'true', declinationDeg: null };
    expect(overlayMarks(overlay, facing)).toEqual(overlayMarks(overlay, null));
  });
});

describe('outlines', () => {
  const ell = spots([0, 0], [600, 0], [600, 300], [300, 300], [300, 600], [0, 600]);

  test('the centre is that of the area, whichever way it is traced and however many corners lie on a side', () => {
    for (const outline of [ell, [...ell].reverse(), [...ell, ...spots([0, 500], [0, 400])]]) {
      expect(centreOf(outline)).toEqual({ x: 250, y: 250 });
    }
  });

  test('a line or a crossed outline has none', () => {
    expect(centreOf(spots([0, 0], [50, 50], [90, 90]))).toBeNull();
    expect(centreOf(spots([0, 0], [90, 70], [90, 0], [0, 30]))).toBeNull();
  });

  test('a tap that closes an outline, or comes after its last allowed corner, adds nothing', () => {
    expect(tapped(marked('outline', ell), { x: 5, y: 5, reach: 20 }).spots).toEqual(ell);
    const full = Array.from({ length: MOST_CORNERS }, (_, x) => ({ x, y: 0 }));
    expect(tapped(marked('outline', full), { x: 5, y: 500, reach: 20 }).spots).toEqual(full);
  });

  test('clearing an outline leaves the dial where it is', () => {
    expect(outcomeOf(marked('outline', []), { ...overlay, outline: ell }, {})).toEqual({ outline: [] });
  });

  test('a third tap on a wall moves its nearer end', () => {
    const wall = marked('wall', spots([0, 0], [100, 0]));
    expect(tapped(wall, { x: 98, y: 3, reach: 20 }).spots).toEqual(spots([0, 0], [98, 3]));
  });
});

describe('handling', () => {
  test('no gesture makes an overlay that cannot be saved', () => {
    const move = between(-1e4, 1e4);
    holds(fc.array(fc.record({ x: move, y: move, turnDeg: move, factor: between(0, 50) })), (changes) => {
      const placement = changes.reduce((from, by) => adjusted(from, by, image), overlay);
      expect(planOverlaySchema.safeParse({ ...overlay, ...placement }).error).toBeUndefined();
    });
  });

  test('a place on any screen at any zoom leads back to its pixel', () => {
    const side = fc.integer({ min: 100, max: 3000 });
    const zooms = fc.record({ scale: between(1, 8), x: between(-500, 500), y: between(-500, 500) });
    holds(pixels, fc.record({ width: side, height: side }), zooms, (pixel, frame, zoom) => {
      const view = projectionOf(zoom, image, fitted(image, frame), frame);
      expect(pixelAt(projected(pixel, view), view, image)).toEqual({
        x: expect.closeTo(pixel.x, 6),
        y: expect.closeTo(pixel.y, 6),
      });
    });
  });

  test('the ring follows a finger across north', () => {
    const drag = { grip: 'ring', from: { x: 900, y: 500 }, to: { x: 700, y: 500 } };
    expect(dragged(overlay, drag, AS_IT_IS, image).rotationDeg).toBeCloseTo(270);
  });

  test('the knob of a dial that is larger than the frame can still be reached', () => {
    const [disc, frame] = [
      { x: 150, y: 150, radius: 900 },
      { width: 300, height: 300 },
    ];
    expect(knobOf(disc, frame)).toEqual({ x: 278, y: 22 });
    expect(gripAt({ x: 280, y: 20 }, disc, frame)).toBe('knob');
  });
});

describe('sector lines', () => {
  test('each ends on the edge of the image', () => {
    holds(pixels, degrees, (from, turnDeg) => {
      const { x, y } = edgeToward(from, turnDeg, image);
      expect(Math.min(x, y, image.width - x, image.height - y)).toBeCloseTo(0, 4);
    });
  });

  test.each([
    [8, '1048.5'],
    [24, '879.0'],
  ])('%i of them run between the sectors, the first half a sector from north', (sectors, x) => {
    const [{ d }] = overlayMarks({ ...overlay, sectors }, null);
    const rays = d.split('M').slice(1);
    expect([rays.length, rays[0]]).toEqual([sectors, `800.0 600.0L${x} 0.0`]);
  });
});
