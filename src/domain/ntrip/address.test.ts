import { expect, test } from 'vitest';
import { readAddress } from './address';

const host = 'caster.test';

test.each([
  [
    'ntrip://user:pass@caster.test:2101/MOUNT',
    { host, port: 2101, mountpoint: 'MOUNT', username: 'user', password: 'pass' },
  ],
  ['caster.test:2101', { host, port: 2101 }],
  [' caster.test\n', { host }],
  ['HTTP://caster.test/', { host }],
  ['１９２。０。２。７： ８００３', { host: '192.0.2.7', port: 8003 }],
  [
    'me@mail.test:p@ss:/100%@caster.test/a',
    { host, mountpoint: 'a', username: 'me@mail.test', password: 'p@ss:/100%' },
  ],
  ['ntrip://me:a%40b@caster.test', { host, username: 'me', password: 'a@b' }],
  ['https://caster.test', null],
  ['two words', null],
  ['', null],
])('reads %j', (typed, address) => {
  expect(readAddress(typed)).toStrictEqual(address);
});
