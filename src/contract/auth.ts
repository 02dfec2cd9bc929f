import { z } from 'zod';
import { toAscii } from '@/src/domain/text/numbers';
import { doneSchema, idSchema, instantSchema } from './common';
import type { EndpointTable } from './endpoint';
import { imageRefSchema } from './images';

export const userSchema = z.object({
  id: idSchema,
  /** In E.164 form. */
  phone: z.string(),
  nickname: z.string(),
  avatar: imageRefSchema.nullable(),
  staff: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const phoneEntrySchema = z.object({
  countryCode: z.string().trim().min(1).max(8).default('+86'),
  /** As typed. A number that starts with + ignores the country code. */
  phone: z.string().trim().min(1).max(40),
});
export type PhoneEntry = z.infer<typeof phoneEntrySchema>;

export const challengeSchema = z.object({ challengeId: idSchema, phone: z.string(), resendAfterS: z.int() });
export type Challenge = z.infer<typeof challengeSchema>;

export const proofSchema = z.object({
  challengeId: idSchema,
  code: z
    .string()
    .max(40)
    .overwrite((code) => toAscii(code).replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'auth.six_digits'),
});
export type Proof = z.infer<typeof proofSchema>;

export const authEndpoints = {
  'POST /auth/codes': {
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: phoneEntrySchema,
    reply: challengeSchema,
  },
  'POST /auth/sessions': {
    summary: 'Trade a code for a bearer token, creating the account on first use',
    access: 'public',
    body: proofSchema,
    reply: z.object({ token: z.string(), user: userSchema }),
  },
  'DELETE /auth/session': { summary: 'Revoke this token', reply: doneSchema },
  'GET /me': { summary: 'The signed-in user', reply: userSchema },
} satisfies EndpointTable;

export const authErrors = {
  'auth.invalid_phone': 400,
  'auth.wrong_code': 401,
  'auth.expired_code': 401,
  'auth.locked': 429,
  'auth.resend_later': 429,
  'auth.sms_failed': 502,
} as const;
