import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sizeText } from './bytes';
import { phoneText } from './phones';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999 * 1024, '999 KB'],
  [1000 * 1024, '1.0 MB'],
  [12.34 * 1024 ** 2, '12.3 MB'],
  [5 * 1024 ** 3, '5.0 GB'],
])('%d bytes are %s', (bytes, text) => expect(sizeText(bytes)).toBe(text));

test.each([
  ['+8613800138000', '+86 138 0013 8000'],
  ['+886912345678', '+886 912 345 678'],
  ['+85251234567', '+852 5123 4567'],
  ['+447400123456', '+447400123456'],
])('%s reads %s', (phone, text) => expect(phoneText(phone)).toBe(text));

test('grouping a number keeps its digits', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\+(86|852|886|1)\d{8,11}$/),
      (phone) => phoneText(phone).replace(/\s/g, '') === phone,
    ),
    { seed: 1 },
  );
});
