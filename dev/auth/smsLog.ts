import type { SmsGateway, SmsMessage } from '@/server/auth/smsGateway';

export interface SmsLog extends SmsGateway {
  sent: SmsMessage[];
  /** The newest code sent to this number, or to any. */
  lastCodeFor(phone?: string): string | undefined;
}

/** Stands in for the SMS gateway: it keeps each message and sends none. */
export function createSmsLog(print: (line: string) => void): SmsLog {
  const sent: SmsMessage[] = [];
  return {
    sent,
    async send(message) {
      sent.push(message);
      print(`SMS to ${message.phone}: ${'code' in message ? message.code : message.purpose}`);
    },
    lastCodeFor: (phone) =>
      sent.filter((message) => 'code' in message).findLast((message) => !phone || message.phone === phone)
        ?.code,
  };
}
