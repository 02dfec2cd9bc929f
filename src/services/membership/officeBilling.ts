import type { Plan } from '@/src/contract/membership';
import { CodedError } from '@/src/domain/errors';
import type { ApiClient } from '../api/apiClient';
import type { Billing } from './billing';

/** The production store: a purchase is an order, which staff settle when the payment arrives. */
export function officeBilling(api: ApiClient): Billing {
  // A plan is ordered as it was last shown, so that the server refuses it if it has changed since.
  let shown: Plan[] | undefined;

  async function getPlans(): Promise<Plan[]> {
    shown = (await api.call('GET /membership/plans', {})).plans;
    return shown;
  }

  return {
    getPlans,
    async purchase(planId) {
      const plan = (shown ?? (await getPlans())).find(({ id }) => id === planId);
      if (!plan) throw new CodedError('membership.plan_changed');
      await api.call('PUT /membership/order', { body: plan });
      return { status: 'pending' };
    },
    restore: async () => (await api.call('GET /membership/receipts', {})).receipts,
  };
}
