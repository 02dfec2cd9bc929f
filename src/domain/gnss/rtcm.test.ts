import fc from 'fast-check';
import { expect, test } from 'vitest';
import { correctionsFrom, rtcmFrame } from '@/dev/rtk/rtcmOutput';
import { bytesOf, cut } from '@/test/support/rtk';
import { basePositionIn, crc24, createRtcmReader, messageTypeOf } from './rtcm';

test('the CRC gives the catalogued check value of its polynomial', () => {
  expect(crc24(bytesOf('123456789'))).toBe(0xcde703);
});

test('reads the base’s position, and only from its own message', () => {
  const [station, observations] = createRtcmReader()(correctionsFrom({ lat: -33.9, lon: -120.5, h: 80 }));
  expect([station, observations].map(messageTypeOf)).toEqual([1005, 1074]);
  expect(basePositionIn(station)).toEqual({
    lat: expect.closeTo(-33.9, 8),
    lon: expect.closeTo(-120.5, 8),
    h: expect.closeTo(80, 3),
  });
  expect(basePositionIn(observations)).toBeNull();
  expect(basePositionIn(rtcmFrame(19, [1005, 12]))).toBeNull();
});

test('finds every whole frame among noise and broken frames, however the bytes are cut', () => {
  const frame = fc
    .tuple(fc.integer({ min: 4, max: 1023 }), fc.nat())
    .map(([size, mark]) => rtcmFrame(size, [mark, 32]));
  const noise = fc.oneof(
    fc.uint8Array({ maxLength: 200, size: 'max' }),
    frame.map((whole) => whole.slice(0, -3)),
  );
  const sizes = fc.array(fc.integer({ min: 1, max: 2000 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(fc.tuple(noise, frame)), sizes, (parts, readSizes) => {
      // A false start holds back at most one frame's length.
      const found = cut(bytesOf(...parts.flat(), new Uint8Array(1029)), readSizes).flatMap(
        createRtcmReader(),
      );
      expect(found.map(String)).toEqual(parts.map(([, whole]) => String(whole)));
    }),
    { seed: 6 },
  );
});
