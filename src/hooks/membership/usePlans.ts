import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '@/src/contract/membership';
import type { Order } from '@/src/contract/shop';
import { hasCode } from '@/src/domain/errors';
import { ORDER_POLL_MS, useShopRefresh } from '../shop/useShopCall';
import { useAction, type Action } from '../useAction';
import { useApiQuery, type QueryStatus } from '../useApi';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

interface Plans extends QueryStatus {
  plans: Plan[];
  buy: Action<[planId: string]>;
  restore: Action<[]>;
  /** Why the last purchase or restore changed nothing. */
  failure: unknown;
}

export function usePlans(): Plans {
  const { t } = useTranslation('membership');
  const { membership, queries } = useAccount();
  const toast = useToast();
  const refreshOrders = useShopRefresh();
  const [failure, setFailure] = useState<unknown>();
  const query = useQuery({ queryKey: ['membership.plans'], queryFn: membership.getPlans }, queries);

  async function attempt(task: () => Promise<void>): Promise<void> {
    setFailure(undefined);
    await task().catch((error: unknown) => {
      setFailure(error);
      if (hasCode(error, 'membership.plan_changed')) void query.refetch();
      void refreshOrders();
    });
  }

  const buy = useAction((planId: string) =>
    attempt(async () => {
      if ((await membership.buy(planId)) === 'paid') toast.success(t('bought'));
      else await refreshOrders();
    }),
  );
  const restore = useAction(() =>
    attempt(() => membership.restore().then(() => toast.success(t('restored')))),
  );

  return {
    plans: query.data ?? [],
    loading: query.isLoading,
    fetching: query.isFetching,
    error: query.error,
    retry: () => query.refetch(),
    buy,
    restore,
    failure,
  };
}

/** The membership order that awaits payment. When it goes, the entitlements are read again. */
export function useUnpaidOrder(): Order | null {
  const { membership } = useAccount();
  const { data } = useApiQuery(
    'GET /membership/order',
    {},
    { refetchInterval: ({ state }) => !!state.data?.order && ORDER_POLL_MS },
  );
  const order = data?.order ?? null;
  useEffect(() => {
    if (!order) void membership.refresh();
  }, [order, membership]);
  return order;
}
