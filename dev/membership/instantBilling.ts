import { CodedError } from '@/src/domain/errors';
import type { ApiClient } from '@/src/services/api/apiClient';
import type { Billing } from '@/src/services/membership/billing';

export type Outcome = 'grant' | 'cancel' | 'fail' | 'unreachable';

/** A store that grants at once, or refuses as the simulator says. Its ledger is in the dev server. */
export function instantBilling(api: ApiClient, outcome: () => Outcome): Billing {
  function reach(): void {
    if (outcome() === 'unreachable') throw new CodedError('common.offline');
  }

  return {
    async getPlans() {
      reach();
      return (await api.call('GET /membership/plans', {})).plans;
    },
    async purchase(planId) {
      reach();
      if (outcome() === 'cancel') throw new CodedError('membership.cancelled');
      if (outcome() === 'fail') throw new CodedError('membership.declined');
      const { receipt } = await api.send<{ receipt: string }>({
        method: 'POST',
        url: '/dev/purchases',
        data: { planId },
      });
      return { status: 'paid', receipt };
    },
    async restore() {
      reach();
      return api.send<string[]>({ url: '/dev/purchases' });
    },
  };
}
