import { CodedError, hasCode } from '@/src/domain/errors';
import type { ApiClient } from '../api/apiClient';
import type { AccountCore } from '../core';
import type { Billing, Purchase } from './billing';
import { keepStanding, type StandingKeeper } from './standing';

export interface MembershipAdapters {
  openBilling(api: ApiClient): Billing;
}

export interface MembershipService extends Omit<StandingKeeper, 'adopt'>, Pick<Billing, 'getPlans'> {
  buy(planId: string): Promise<Purchase['status']>;
  /** Rejects when no purchase is in force afterwards. */
  restore(): Promise<void>;
}

export function createMembershipService(
  account: AccountCore,
  { openBilling }: MembershipAdapters,
): MembershipService {
  const { api, state } = account;
  const billing = openBilling(api);
  const { adopt, ...standing } = keepStanding(account);
  const redeem = (receipts: string[]): Promise<void> =>
    adopt(() => api.call('POST /membership/receipts', { body: { receipts } }));

  return {
    ...standing,
    getPlans: () => billing.getPlans(),
    async buy(planId) {
      const purchase = await billing.purchase(planId);
      if (purchase.status === 'pending') return 'pending';
      await redeem([purchase.receipt]).catch((cause: unknown) => {
        // The money is paid, so the user must be sent to Restore and not to a second purchase.
        throw hasCode(cause, 'membership.bad_receipt')
          ? cause
          : new CodedError('membership.unconfirmed', {}, { cause });
      });
      return 'paid';
    },
    async restore() {
      await redeem(await billing.restore());
      if (state.get(standing.tierAtom) === 'none') throw new CodedError('membership.nothing_to_restore');
    },
  };
}
