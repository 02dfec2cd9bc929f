import fc from 'fast-check';
import { expect, test } from 'vitest';
import { correctionsFrom } from '@/dev/rtk/rtcmOutput';
import { SITE } from '@/dev/rtk/site';
import { bytesOf, cut } from '@/test/support/rtk';
import { CodedError } from '../errors';
import { createTableReader } from './sourceTable';
import { createStreamReader } from './stream';

const RTCM = correctionsFrom(SITE);
const CHUNKED = 'Transfer-Encoding: chunked\r\n\r\n';
const chunks = (size, extension = '') =>
  bytesOf(
    ...cut(RTCM, [size]).flatMap((chunk) => [`${chunk.length.toString(16)}${extension}\r\n`, chunk, '\r\n']),
  );
const readSizes = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1 });

/** The frames that the reply gave, or the code of the error that it ended in without any. */
function outcomeOf(reply, sizes) {
  const reader = createStreamReader();
  const frames = [];
  for (const bytes of cut(bytesOf(...reply), sizes)) {
    const reading = reader.read(bytes);
    if (reading instanceof CodedError) return reading.code;
    frames.push(...(reading ?? []));
  }
  return frames.length > 0 ? String(bytesOf(...frames)) : reader.end().code;
}

function expectHoweverCut(reply, outcome) {
  const property = fc.property(readSizes, (sizes) => void expect(outcomeOf(reply, sizes)).toBe(outcome));
  fc.assert(property, { seed: 7, numRuns: 25, examples: [[[1]], [[Infinity]]] });
}

test.each([
  ['ICY and data at once', ['ICY 200 OK\r\n', RTCM]],
  ['ICY and a blank line', ['ICY 200 OK\r\n\r\n', RTCM]],
  ['ICY and headers', ['ICY 200 OK\r\nServer: x\r\nDate: Mitteleuropäische Zeit\r\n\r\n', RTCM]],
  ['ICY, starting in mid-frame', ['ICY 200 OK\r\n', RTCM.slice(-90), RTCM]],
  ['bare line feeds', ['HTTP/1.0 200 OK\nContent-Type: gnss/data\n\n', RTCM]],
  ['HTTP', ['HTTP/1.1 200 OK\r\nContent-Type: gnss/data\r\n\r\n', RTCM]],
  ['ICY behind a proxy', ['HTTP/1.1 200 OK\r\nVia: proxy\r\n\r\nICY 200 OK\r\n', RTCM]],
])('%s is a stream', (_name, reply) => expectHoweverCut(reply, String(RTCM)));

test.each([
  ['HTTP', [`HTTP/1.1 200 OK\r\n${CHUNKED}`, chunks(100), '0\r\n\r\n']],
  [
    'lower case, with extensions',
    ['HTTP/1.1 200 OK\r\ntransfer-encoding:Chunked\r\n\r\n', chunks(43, ';a=b')],
  ],
  ['ICY', [`ICY 200 OK\r\n${CHUNKED}`, chunks(7)]],
])('chunk markers never reach the receiver: %s', (_name, reply) => expectHoweverCut(reply, String(RTCM)));

test.each([
  ['wrong_login', 'HTTP/1.0 401 Unauthorized\r\n'],
  ['wrong_login', 'HTTP/1.1 401 Unauthorized'],
  ['wrong_login', 'ERROR - Bad Password\r\n'],
  ['unknown_mountpoint', 'SOURCETABLE 200 OK\r\n\r\nSTR;SANDBOX;\r\nENDSOURCETABLE\r\n'],
  ['unknown_mountpoint', 'HTTP/1.1 200 OK\r\nContent-Type: gnss/sourcetable\r\n\r\n'],
  ['unknown_mountpoint', 'HTTP/1.1 200 OK\r\nContent-Type: text/plain\r\n\r\nSTR;A;\r\n'],
  ['unknown_mountpoint', 'HTTP/1.1 404 Not Found\r\n\r\n'],
  ['banned', 'HTTP/1.1 200 OK\r\nContent-Type: text/html\r\n\r\n<p>Your address is banned</p>'],
  ['banned', 'ICY 200 OK\r\nYou are in the sandbox\r\n'],
  ['caster_busy', 'HTTP/1.1 503 Service Unavailable\r\n\r\n'],
  ['caster_refused', 'HTTP/1.1 403 Forbidden\r\n\r\n'],
  ['caster_refused', 'SSH-2.0-OpenSSH\r\n'],
  ['caster_closed', ''],
  ['caster_closed', `HTTP/1.1 200 OK\r\n${CHUNKED}zz\r\n`],
])('a reply that is no stream never looks like one: %s for %j', (code, reply) =>
  expectHoweverCut([reply], `rtk.${code}`),
);

test.each([
  ['not_a_caster', '', 'x'],
  ['not_a_caster', 'HTTP/1.1 200 OK\r\n', 'Name: value\r\n'],
  ['caster_closed', `HTTP/1.1 200 OK\r\n${CHUNKED}`, '1'],
  ['not_rtcm', 'ICY 200 OK\r\n', '\x02\x00\x93'],
])('an endless reply ends in %s after %j', (code, start, filler) => {
  const reader = createStreamReader();
  const reads = cut(bytesOf(start, filler.repeat(20_000)).subarray(0, 20_000), [500]);
  expect(reads.map(reader.read).find((reading) => reading instanceof CodedError).code).toBe(`rtk.${code}`);
});

test.each([createStreamReader, createTableReader])(
  'fuzzed replies give content or a coded error: %o',
  (createReader) => {
    const token = fc.constantFrom(
      'ICY 200 OK',
      'HTTP/1.1 200 OK\r\n',
      CHUNKED,
      '\r\n',
      'ffffffff',
      '5',
      ';',
      'STR;',
      'ENDSOURCETABLE',
      RTCM,
    );
    fc.assert(
      fc.property(fc.array(fc.oneof(token, token, fc.uint8Array())), readSizes, (parts, sizes) => {
        const reader = createReader();
        for (const reading of [
          ...cut(bytesOf('HTTP/1.1 200 OK\r\n', ...parts), sizes).map(reader.read),
          reader.end(),
        ]) {
          expect(reading === null || reading instanceof CodedError || Array.isArray(reading)).toBe(true);
        }
      }),
      { seed: 8, numRuns: 300 },
    );
  },
);
