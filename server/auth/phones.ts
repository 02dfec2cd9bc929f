import parsePhoneNumber from 'libphonenumber-js/mobile';
import type { PhoneEntry } from '@/src/contract/auth';
import { toAscii } from '@/src/domain/text/numbers';
import { refusal } from '../http/refusal';

/** Every spelling of a mobile number becomes its one E.164 form. */
export function normalPhone({ countryCode, phone }: PhoneEntry): string {
  const typed = toAscii(phone).replace(/^\(?(00|\+)/, '+');
  const callingCode = toAscii(countryCode).replace(/^(00|\+)/, '');
  const spellings = typed.startsWith('+')
    ? [typed]
    : [`+${callingCode} ${typed}`, ...(typed.startsWith(callingCode) ? [`+${typed}`] : [])];
  const parsed = spellings
    .map((text) => parsePhoneNumber(text, { extract: false }))
    .find((number) => number?.isValid());
  if (!parsed) throw refusal('auth.invalid_phone');
  return parsed.number;
}
