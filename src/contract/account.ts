import { z } from 'zod';
import { NICKNAME_LENGTH } from '@/src/domain/account/limits';
import { challengeSchema, phoneEntrySchema, proofSchema, userSchema } from './auth';
import { doneSchema, idSchema, textSchema } from './common';
import type { EndpointTable } from './endpoint';
import { imageRefSchema } from './images';
import { supportMessageSchema } from './support';

export const nicknameFormSchema = z.object({
  /** One line with something to see in it, which cannot turn the text around it backwards. */
  nickname: textSchema(NICKNAME_LENGTH)
    .overwrite((name) =>
      name
        .replace(/\p{Bidi_Control}/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    )
    .refine((name) => /[^\s\p{Default_Ignorable_Code_Point}]/u.test(name), 'common.empty'),
});

const profileEditSchema = nicknameFormSchema.extend({ avatar: imageRefSchema.nullable() }).partial();
export type ProfileEdit = z.infer<typeof profileEditSchema>;

const ownCodePurposeSchema = z.enum(['old_phone', 'delete_account']);
export type OwnCodePurpose = z.infer<typeof ownCodePurposeSchema>;

/** Each feature adds keys of its own. */
const userDataSchema = z.looseObject({
  profile: userSchema,
  images: z.array(z.looseObject({ id: idSchema })),
  supportMessages: z.array(supportMessageSchema).optional(),
});
export type UserData = z.infer<typeof userDataSchema>;

export const accountEndpoints = {
  'PATCH /me': { summary: 'Change the nickname or the avatar', body: profileEditSchema, reply: userSchema },
  'POST /me/codes': {
    summary: "Send a code to the account's own number. It works only with this token",
    body: z.object({ purpose: ownCodePurposeSchema }),
    reply: challengeSchema,
  },
  'POST /me/phone-change': {
    summary: 'Start a change of number by proving the old one',
    body: proofSchema,
    reply: doneSchema,
  },
  'POST /me/phone-change/codes': {
    summary: 'Send a code to the new number',
    body: phoneEntrySchema,
    reply: challengeSchema,
  },
  'PUT /me/phone': {
    summary: 'Finish the change by proving the new number. Every other token is revoked',
    body: proofSchema,
    reply: userSchema,
  },
  'GET /me/data': { summary: 'All that the server holds about the user', reply: userDataSchema },
  'POST /me/deletion': { summary: 'Delete the account for good', body: proofSchema, reply: doneSchema },
} satisfies EndpointTable;

export const accountErrors = {
  'account.same_phone': 400,
  'account.old_phone_unproved': 403,
  'account.phone_taken': 409,
} as const;
