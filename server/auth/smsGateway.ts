import { z } from 'zod';

export type CodePurpose = 'sign_in' | 'old_phone' | 'new_phone' | 'delete_account';

/** SMS vendors fill in approved templates, so a message is a purpose and its values, never prose. */
export type SmsMessage =
  { phone: string; purpose: CodePurpose; code: string } | { phone: string; purpose: 'phone_changed' };

export interface SmsGateway {
  send(message: SmsMessage): Promise<void>;
}

export const smsSettingsSchema = z.object({
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  SMS_GATEWAY_TOKEN: z.string(),
});

/** Posts each message as JSON to the operator's gateway. */
export function httpSmsGateway({
  SMS_GATEWAY_URL,
  SMS_GATEWAY_TOKEN,
}: z.infer<typeof smsSettingsSchema>): SmsGateway {
  return {
    async send(message) {
      const response = await fetch(SMS_GATEWAY_URL, {
        method: 'POST',
        headers: { 'content-type': 'application/json', authorization: `Bearer ${SMS_GATEWAY_TOKEN}` },
        body: JSON.stringify(message),
        redirect: 'error',
        signal: AbortSignal.timeout(10_000),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
