import type { Plan } from '@/src/contract/membership';

/** A store either hands over the receipt at once, or later through `restore()` when the payment has arrived. */
export type Purchase = { status: 'paid'; receipt: string } | { status: 'pending' };

/**
 * The store that sells memberships. Its receipts are opaque: only the API can verify them. A purchase that
 * does not happen rejects with a `CodedError`, such as `membership.cancelled` or `membership.declined`.
 */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Purchase>;
  /** The receipts of the user's purchases, from any device. */
  restore(): Promise<string[]>;
}
