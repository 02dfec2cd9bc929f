import type { Config } from '../config';
import { verifierFor, type ReceiptVerifier } from './receipts';

export interface MembershipAdapters {
  verifyReceipt: ReceiptVerifier;
}

/** Production trusts only the receipts that it has signed itself. */
export function membershipAdapters(config: Config): MembershipAdapters {
  return { verifyReceipt: verifierFor(config.SERVER_SECRET) };
}
