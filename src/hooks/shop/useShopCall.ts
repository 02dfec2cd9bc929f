import { useCallback } from 'react';
import type { EndpointKey } from '@/src/contract/api';
import type { ApiClient } from '@/src/services/api/apiClient';
import { useRefresh } from '../useApi';
import { useAccount } from '../useServices';

/** How often a screen that shows an order asks for news of it. */
export const ORDER_POLL_MS = 5000;

const SHOP_READS: EndpointKey[] = [
  'GET /products',
  'GET /products/:id',
  'POST /products/lookup',
  'GET /orders',
  'GET /orders/:id',
  'GET /payment-terms',
  'GET /membership/order',
  'GET /staff/products',
  'GET /staff/orders',
  'GET /staff/orders/:id',
  'GET /staff/plans',
  'GET /staff/shop-figures',
  'GET /staff/member-count',
  'GET /staff/users/:id/membership',
  'GET /staff/actions',
];

/** Fetches again whatever the open screens show of the shop. */
export function useShopRefresh(): () => Promise<void> {
  const refresh = useRefresh();
  return useCallback(() => refresh(...SHOP_READS), [refresh]);
}

/** For writes. The open screens then show the change, or after a refusal what had changed meanwhile. */
export function useShopCall(): ApiClient['call'] {
  const { api } = useAccount();
  const refresh = useShopRefresh();
  return async (key, sent) => {
    const reply = await api.call(key, sent).catch((error: unknown) => {
      void refresh();
      throw error;
    });
    await refresh();
    return reply;
  };
}
