import { expect, test } from 'vitest';
import { SITE } from '@/dev/rtk/site';
import { bytesOf, cut } from '@/test/support/rtk';
import { createTableReader, nearestFirst } from './sourceTable';

const stream = (name, format, lat, lon) =>
  `STR;${name};Köln;${format};;2;GPS;;CHN;${lat};${lon};1;0;;none;B;N;;\r\n`;
const LINES = [
  'CAS;caster.test;2101;;;0;CHN;0;0\r\n',
  stream('NOWHERE', 'RTCM 3.2', 0, 0),
  stream('FAR', 'RTCM3', 39.9, 116.4),
  stream('OLD', 'RTCM 2.3', 24.66, 116.97),
  stream('NEAR', 'RTCMv3.3', '24,70', '117,00'),
  'STR;BARE;\r\n',
].join('');

function read(reply, size = 1) {
  const reader = createTableReader();
  return cut(bytesOf(reply), [size]).map(reader.read).find(Boolean) ?? reader.end();
}

test('ranks usable streams first, nearest first, with unknown places after them', () => {
  const ranked = nearestFirst(read(`SOURCETABLE 200 OK\r\n\r\n${LINES}ENDSOURCETABLE\r\n`), SITE);
  expect(ranked.map(({ name }) => name)).toEqual(['NEAR', 'FAR', 'NOWHERE', 'BARE', 'OLD']);
  expect(ranked[0]).toMatchObject({
    description: 'Köln',
    needsGga: true,
    distanceM: expect.closeTo(5013, -2),
  });
  expect(ranked.at(-1).usable).toBe(false);
});

test('a table that breaks off gives its whole lines', () => {
  expect(read(`HTTP/1.1 200 OK\r\n\r\n${LINES}STR;HAL`, 64)).toHaveLength(5);
});

test('a refusal, a web page and an endless table are errors', () => {
  expect(read('HTTP/1.1 401 Unauthorized\r\n').code).toBe('rtk.wrong_login');
  expect(read('HTTP/1.1 200 OK\r\n\r\n<html></html>').code).toBe('rtk.not_a_caster');
  expect(read(`SOURCETABLE 200 OK\r\n\r\n${LINES.repeat(30_000)}`, 65_536).code).toBe('rtk.not_a_caster');
});
