import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ntripFormSchema } from '@/src/contract/rtk';
import { bytesOf, epochsIn, outputAt } from '@/test/support/rtk';
import { casterRequest, ggaForCaster } from './request';

const login = { host: 'caster.test', port: 8003, username: 'ziwu', password: '子午:1', version: 1 };
const linesOf = (request) =>
  Buffer.from(request)
    .toString()
    .split(/\r\n|\r|\n/);
const [epoch] = epochsIn(bytesOf(outputAt(0)));

test('a version 1 request', () => {
  expect(linesOf(casterRequest(login, 'Rtcm32'))).toEqual([
    'GET /Rtcm32 HTTP/1.0',
    'Host: caster.test:8003',
    'User-Agent: NTRIP Ziwu/1.0',
    `Authorization: Basic ${Buffer.from('ziwu:子午:1').toString('base64')}`,
    '',
    '',
  ]);
});

test('a version 2 request carries the first position', () => {
  expect(linesOf(casterRequest({ ...login, version: 2 }, 'AUTO', epoch))).toEqual(
    expect.arrayContaining([
      'GET /AUTO HTTP/1.1',
      'Ntrip-Version: Ntrip/2.0',
      expect.stringMatching(/^Ntrip-GGA: \$GPGGA,.*\*\w\w$/),
    ]),
  );
});

test('the GGA for a caster keeps the receiver’s own digits, so no locale can put a comma in a number', () => {
  const [sent] = epochsIn(bytesOf(ggaForCaster(epoch)));
  expect(sent.gga).toBe(epoch.gga.replace('GN', 'GP'));
});

test('no field can add a header line', () => {
  const text = fc.string({
    unit: fc.constantFrom('\r', '\n', ' ', ':', 'X', '\0', '\u2028', '\u010a'),
    minLength: 1,
  });
  fc.assert(
    fc.property(text, text, text, text, (host, username, password, mountpoint) => {
      const request = casterRequest({ host, port: 1, username, password, version: 2 }, mountpoint, {
        gga: `GNGGA${host}`,
      });
      expect(linesOf(request)).toHaveLength(9);
    }),
    { seed: 9 },
  );
});

test('the form tidies what was typed, and names what it cannot take', () => {
  const form = { ...login, host: ' Ｃaster。test ', mountpoint: '/Rtcm32 ', frame: '' };
  const problemWith = (changes) => ntripFormSchema.safeParse({ ...form, ...changes }).error.issues[0].message;
  expect(ntripFormSchema.parse(form)).toMatchObject({ host: 'caster.test', mountpoint: 'Rtcm32' });
  expect(problemWith({ mountpoint: 'A\r\nX: y' })).toBe('rtk.bad_mountpoint');
  expect(problemWith({ host: 'two words' })).toBe('rtk.bad_host');
  expect(problemWith({ host: 'https://caster.test' })).toBe('rtk.no_tls');
  expect(problemWith({ username: 'a:b' })).toBe('rtk.bad_username');
});
