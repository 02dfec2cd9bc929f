import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nmeaOf } from '@/dev/rtk/nmeaOutput';
import { bytesOf, epochsIn, outputAt } from '@/test/support/rtk';
import { toSentence } from './sentences';

const GGA = 'GNGGA,081530.25,2439.70200000,N,11658.41600000,E,4,28,0.55,395.750,M,4.250,M,1.2,0007';
const read = (...bodies) => epochsIn(bytesOf(...bodies.map(toSentence)));
const withField = (at, text) => GGA.split(',').with(at, text).join();
const readSizes = fc.array(fc.integer({ min: 1, max: 300 }), { minLength: 1 });

test('reads a GGA', () => {
  expect(read(GGA)).toMatchObject([
    {
      timeMs: 29_730_250,
      quality: 4,
      place: { lat: expect.closeTo(24.6617, 10), lon: expect.closeTo(116.9736, 10) },
      minuteDecimals: 8,
      satellites: 28,
      hdop: 0.55,
      correctionAgeS: 1.2,
    },
  ]);
});

test('the height is ellipsoidal: altitude plus geoid separation', () => {
  expect(read(withField(11, '-47.750'))).toMatchObject([{ h: 348, geoidSeparationM: -47.75 }]);
});

test.each(['', ' ', 'x', 'Infinity'])('a separation of "%s" is unknown, not zero', (field) => {
  expect(read(withField(11, field))).toMatchObject([{ h: null, geoidSeparationM: null }]);
});

test.each([
  ['quality 0', withField(6, '0')],
  ['no time', withField(1, '')],
  ['a time of 75 minutes', withField(1, '087530.25')],
  ['a blank latitude', withField(2, ' ')],
  ['no hemisphere', withField(3, '')],
  ['75 minutes', withField(2, '2475.0')],
  ['a latitude past the pole', withField(2, '9100.0')],
])('a GGA with %s has no position', (_name, body) => {
  expect(read(body)).toMatchObject([{ place: null, h: null }]);
});

test('a sentence longer than the standard allows, as at high altitude, is read', () => {
  const body = withField(9, '5364.123456');
  expect(body.length).toBeGreaterThan(82);
  expect(read(body)[0].h).toBeCloseTo(5368.373456, 6);
});

test('takes any talker, either case of checksum and any line end, and needs the checksum', () => {
  const sentence = toSentence(`BD${withField(7, '20').slice(2)}`).trimEnd();
  expect(epochsIn(bytesOf(sentence.replace(/\*../, (sum) => sum.toLowerCase())))).toHaveLength(1);
  expect(epochsIn(bytesOf(sentence.replace('2439', '2438'), '\n', sentence.slice(0, -3), '\n'))).toEqual([]);
});

test('a GGA may leave out its correction age and base', () => {
  expect(read(GGA.replace(',1.2,0007', ''))).toMatchObject([{ h: 400, correctionAgeS: null }]);
});

test('an altitude in feet is not taken for metres', () => {
  expect(read(withField(10, 'F'))).toMatchObject([{ h: null }]);
});

test('a sentence that lost fields is dropped even if its checksum fits', () => {
  expect(read(GGA.replace('41600000,E,4,28,0.', ''))).toEqual([]);
});

test('one time under two talkers is one epoch', () => {
  expect(read(GGA, `GP${GGA.slice(2)}`)).toHaveLength(1);
});

test('accuracy comes from a recent GST, and is otherwise unknown', () => {
  const gst = (utc) => `GNGST,${utc},1.24,,,,0.003,0.004,0.04`;
  expect(read(gst('081530.00'), GGA)[0].accuracy).toMatchObject({ horizontalM: 0.005, verticalM: 0.04 });
  expect(read(gst('081500.00'), GGA)[0].accuracy).toBeNull();
  expect(read('GNGST,081530.00,,,,,0.0,0.0,0.0', GGA)[0].accuracy).toBeNull();
  expect(read(GGA)[0].accuracy).toBeNull();
});

test('any place on Earth is read back', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      const [{ place }] = epochsIn(bytesOf(nmeaOf({ timeMs: 0, fix: 'fixed', antenna: { lat, lon, h: 0 } })));
      expect(place).toEqual({ lat: expect.closeTo(lat, 9), lon: expect.closeTo(lon, 9) });
    }),
    { seed: 1 },
  );
});

test('noise, binary frames and broken sentences lose no epoch, however the bytes are cut', () => {
  const broken = fc.nat(GGA.length).map((length) => `$${GGA.slice(0, length)}`);
  const noises = fc.array(fc.oneof(fc.uint8Array({ maxLength: 600, size: 'max' }), broken), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(noises, readSizes, (between, sizes) => {
      const stream = bytesOf(...between.flatMap((noise, second) => [noise, outputAt(second)]));
      expect(epochsIn(stream, sizes).map(({ timeMs }) => timeMs / 1000)).toEqual([...between.keys()]);
    }),
    { seed: 2 },
  );
});

test('fuzzed fields under a right checksum give finite numbers or null', () => {
  const field = fc.oneof(
    fc.string({ unit: fc.constantFrom(...'0123456789.-+eNSEWx \0') }),
    fc.constantFrom(...GGA.split(',')),
  );
  fc.assert(
    fc.property(fc.array(field, { minLength: 14, maxLength: 16 }), (fields) => {
      JSON.stringify(read(`GNGST,${fields}`, `GNGGA,${fields}`), (_key, value) => {
        if (typeof value === 'number') expect(Number.isFinite(value)).toBe(true);
        return value;
      });
    }),
    { seed: 3, numRuns: 500 },
  );
});

test.each(['$', '$GNGGA,', '$GNGGA*', '7'])('a megabyte of "%s" does not stop the reader', (pattern) => {
  const flood = '$GNGGA,' + pattern.repeat(1e6 / pattern.length);
  expect(epochsIn(bytesOf(flood, outputAt(1)), [20_000])).toHaveLength(1);
});
