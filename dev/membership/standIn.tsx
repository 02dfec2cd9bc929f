import type { ApiClient } from '@/src/services/api/apiClient';
import type { Adapters } from '@/src/services/features';
import type { Billing } from '@/src/services/membership/billing';
import type { StandIn } from '../standIn';
import { BillingControls, type StoreSettings, type StoreSwitch } from './BillingControls';
import { instantBilling } from './instantBilling';

export function membershipStandIn(real: Adapters): StandIn {
  let settings: StoreSettings = { store: 'instant', outcome: 'grant' };
  const billing: StoreSwitch = {
    get: () => settings,
    set(changes) {
      settings = { ...settings, ...changes };
    },
  };

  function openBilling(api: ApiClient): Billing {
    const stores = {
      instant: instantBilling(api, () => settings.outcome),
      production: real.membership.openBilling(api),
    };
    return {
      getPlans: () => stores[settings.store].getPlans(),
      purchase: (planId) => stores[settings.store].purchase(planId),
      restore: () => stores[settings.store].restore(),
    };
  }

  return {
    adapters: { membership: { openBilling } },
    Controls: () => <BillingControls billing={billing} />,
  };
}
