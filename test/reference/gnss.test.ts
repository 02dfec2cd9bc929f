import { expect, test } from 'vitest';
import { createReplay } from '@/dev/rtk/replayLines';
import { surfaceDistance } from '@/src/domain/geodesy/lines';
import { cut, epochsIn } from '@/test/support/rtk';
import { gnssFiles, READ_SIZES, rtcmCensus, tally } from './support/gnssFiles';

const logs = gnssFiles(({ ggaValid }) => ggaValid !== undefined);

const lineFor = ({ utc, quality, lat, lon, ellipsoidalHeightM: h }) => ({
  type: 'epoch',
  utc,
  quality,
  lat: expect.closeTo(lat, 9),
  lon: expect.closeTo(lon, 9),
  h: h === null ? null : expect.closeTo(h, 4),
});

test.each(logs)('%s gives the expected epochs, however it is cut', (_name, bytes, expected) => {
  const epochs = epochsIn(bytes);
  const positioned = epochs.filter(({ place }) => place);
  expect(epochs).toHaveLength(expected.ggaValid);
  expect(tally(epochs.map(({ quality }) => quality))).toEqual(expected.byQuality);
  expect(new Set(positioned.map(({ minuteDecimals }) => minuteDecimals))).toEqual(
    new Set(expected.minuteDecimals),
  );
  expect(positioned[0].geoidSeparationM).toBe(expected.first.geoidSeparationM);

  const lines = createReplay()(bytes).filter(({ type, lat }) => type === 'epoch' && lat !== null);
  expect([lines[0], lines.at(-1)]).toEqual([lineFor(expected.first), lineFor(expected.last)]);
  for (const sizes of READ_SIZES) expect(epochsIn(bytes, sizes)).toEqual(epochs);
});

test.each(logs)('%s gives points only where it is fixed', (_name, bytes, { byQuality }) => {
  const lines = createReplay()(bytes);
  const passes = [...lines.keys()].filter((at) => lines[at].ok);
  expect(passes.length > 0).toBe(4 in byQuality);
  for (const at of passes) {
    expect(lines[at - 1].quality).toBe(4);
    expect(surfaceDistance(lines[at], lines[at - 1])).toBeLessThan(0.02);
  }
});

test.each(gnssFiles(({ rtcm3, chunks }) => rtcm3 && !chunks))(
  '%s gives the expected RTCM frames, however it is cut',
  (_name, bytes, { rtcm3 }) => {
    for (const sizes of READ_SIZES) expect(rtcmCensus(cut(bytes, sizes))).toEqual(rtcm3);
  },
);
