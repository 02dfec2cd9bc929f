import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderRow } from '@/src/components/shop/OrderRow';
import { Button } from '@/src/components/ui/Button';
import { ListRow } from '@/src/components/ui/ListRow';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { useApiQuery, usePagedQuery } from '@/src/hooks/useApi';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** A user's tier and orders, for the staff who answer them. */
export function CustomerPanel({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation(['shop', 'membership', 'staff']);
  const navigation = useAppNavigation();
  const standing = useApiQuery('GET /staff/users/:id/membership', { params: { id: userId } });
  const orders = usePagedQuery('GET /staff/orders', { query: { userId } });
  const lastDays = standing.data?.entitlements.map(({ tier, expiresAt }) =>
    t('membership:standing.badge', { tier: t(`membership:tiers.${tier}`), day: expiresAt }),
  );

  return (
    <View className="gap-2">
      <RetryBanner query={standing.error ? standing : orders} />
      {standing.data && (
        <ListRow
          icon="diamond"
          title={t(`membership:tiers.${standing.data.tier}`)}
          detail={lastDays?.join('\n')}
        />
      )}
      <Section title={t('orders.title')}>
        {orders.loading && <Loading />}
        {!orders.loading && !orders.error && orders.items.length === 0 && (
          <Text ink="secondary">{t('orders.empty')}</Text>
        )}
        {orders.items.map((order) => (
          <OrderRow
            key={order.id}
            order={order}
            onPress={() => navigation.navigate('StaffOrder', { id: order.id })}
          />
        ))}
        {orders.hasMore && (
          <Button
            variant="secondary"
            label={t('staff:table.more')}
            busy={orders.fetching}
            onPress={orders.loadMore}
          />
        )}
      </Section>
    </View>
  );
}
