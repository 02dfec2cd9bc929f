import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import type { Order } from '@/src/contract/shop';
import { useShopRefresh } from '@/src/hooks/shop/useShopCall';
import { useApiQuery } from '@/src/hooks/useApi';
import { useSaved } from '@/src/hooks/useSaved';
import { useAccount } from '@/src/hooks/useServices';
import { useToast } from '@/src/hooks/useToast';
import { attemptSlot, closeAttempt } from '@/src/services/shop/checkout';
import type { RouteName } from '../navigation/params';
import { useAppNavigation } from '../navigation/useAppNavigation';

const ON_THE_WAY: RouteName[] = ['Product', 'Cart', 'Checkout'];

/** Ends a checkout on its order, from which Back leads to the shop. */
export function useShowPlacedOrder(): (order: Order) => void {
  const account = useAccount();
  const navigation = useAppNavigation();
  const refresh = useShopRefresh();
  const toast = useToast();
  return (order) => {
    navigation.dispatch((state) => {
      const kept = state.routes.filter(({ name }) => !ON_THE_WAY.includes(name));
      const placed = { key: `Order-${order.id}`, name: 'Order', params: { id: order.id } };
      return CommonActions.reset({ ...state, routes: [...kept, placed], index: kept.length });
    });
    closeAttempt(account, order).then(refresh, toast.error);
  };
}

/** Tells of an order that went through although its answer never arrived. */
export function UnansweredOrder(): ReactNode {
  const { t } = useTranslation('shop');
  const [id] = useSaved(attemptSlot);
  const { data: order } = useApiQuery(
    'GET /orders/:id',
    { params: { id: id ?? '' } },
    { enabled: id !== null },
  );
  const show = useShowPlacedOrder();
  if (!order) return null;
  return (
    <Notice tone="success" text={t('checkout.went_through', { number: order.number })}>
      <Button
        variant="secondary"
        icon="receipt"
        label={t('order.view')}
        onPress={() => show(order)}
        className="grow"
      />
    </Notice>
  );
}
