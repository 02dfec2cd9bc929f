import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderRow } from '@/src/components/shop/OrderRow';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { PagedList } from '@/src/components/ui/List';
import { usePagedQuery } from '@/src/hooks/useApi';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { BrowseButton } from './EmptyCart';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactNode {
  const { t } = useTranslation('shop');
  const query = usePagedQuery('GET /orders', { query: {} }, { enabled: useIsFocused() });
  return (
    <Screen fixed title={t('orders.title')}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <OrderRow order={item} onPress={() => navigation.navigate('Order', { id: item.id })} />
        )}
        empty={
          <EmptyState icon="receipt" title={t('orders.empty')} hint={t('orders.empty_hint')}>
            <BrowseButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
