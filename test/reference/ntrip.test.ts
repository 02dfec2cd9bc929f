import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { createBodyReader } from '@/src/domain/ntrip/reply';
import { createTableReader } from '@/src/domain/ntrip/sourceTable';
import { bytesOf, cut } from '@/test/support/rtk';
import { gnssFiles, READ_SIZES, rtcmCensus } from './support/gnssFiles';

test.each(gnssFiles(({ chunks }) => chunks))(
  'the chunked body %s gives its payload, however it is cut',
  (_name, body, expected) => {
    const reply = bytesOf('HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n', body);
    for (const sizes of READ_SIZES) {
      const payload = Buffer.concat(cut(reply, sizes).map(createBodyReader().read).filter(Boolean));
      expect(createHash('sha256').update(payload).digest('hex')).toBe(expected.payloadSha256);
      expect(rtcmCensus([payload])).toEqual(expected.rtcm3);
    }
  },
);

test.each(gnssFiles(({ records }) => records))(
  'the source table %s gives its streams, however it is cut',
  (_name, reply, expected) => {
    const described = ({ name, format, place, needsGga }) => ({
      mountpoint: name,
      format,
      ...place,
      needsGga,
    });
    for (const sizes of READ_SIZES) {
      const streams = cut(reply, sizes).map(createTableReader().read).find(Boolean);
      expect(streams).toHaveLength(expected.records.STR);
      expect(streams.filter(({ needsGga }) => needsGga)).toHaveLength(expected.needsGga);
      expect([streams[0], streams.at(-1)].map(described)).toEqual([
        expected.firstStream,
        expected.lastStream,
      ]);
    }
  },
);

describe('with RTKLIB’s str2str as caster and as receiver', () => {
  let seen;

  // str2str listens on every interface whatever it is told, so it gets a network that has only loopback.
  beforeAll(async () => {
    const namespace = process.getuid() === 0 ? ['--net'] : ['--net', '--map-root-user'];
    const script = 'ip link set lo up && exec "$0" --import tsx test/reference/support/str2strTrial.ts';
    const { stdout } = await promisify(execFile)('unshare', [
      ...namespace,
      'sh',
      '-c',
      script,
      process.execPath,
    ]);
    seen = JSON.parse(stdout);
  });

  test.each([1, 2])('NTRIP %i brings the receiver every frame unchanged, and a fix', (version) => {
    const { sent, received, status } = seen.streams[version];
    expect(sent.bytes).toBeGreaterThan(10_000);
    expect({ received, status }).toEqual({ received: sent, status: 'fixed' });
  });

  test('the source table lists the mountpoint', () => {
    expect(seen.table).toMatchObject([
      { name: 'BASE', format: 'RTCM 3.2', place: { lat: 13.73, lon: 100.64 } },
    ]);
  });

  test('a wrong password, a wrong mountpoint and a closed port are told apart', () => {
    expect(seen.refusals).toEqual(['rtk.wrong_login', 'rtk.unknown_mountpoint', 'rtk.caster_unreachable']);
  });
});
