import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Term } from '@/src/domain/membership/entitlements';

/** What a receipt says: this purchase gave this user this term. */
export interface Claim extends Term {
  id: string;
  userId: string;
}

/** Resolves to what a receipt says if it is genuine. */
export type ReceiptVerifier = (receipt: string) => Promise<Claim | undefined>;

function sealed(secret: string, payload: string): string {
  return `${payload}.${createHmac('sha256', secret).update(`receipt.${payload}`).digest('base64url')}`;
}

export function signReceipt(secret: string, claim: Claim): string {
  return sealed(secret, Buffer.from(JSON.stringify(claim)).toString('base64url'));
}

export function verifierFor(secret: string): ReceiptVerifier {
  return async (receipt) => {
    const [payload = ''] = receipt.split('.');
    const given = Buffer.from(receipt);
    const genuine = Buffer.from(sealed(secret, payload));
    if (given.length !== genuine.length || !timingSafeEqual(given, genuine)) return undefined;
    return JSON.parse(Buffer.from(payload, 'base64url').toString()) as Claim;
  };
}
