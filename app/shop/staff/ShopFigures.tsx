import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '@/src/components/ui/Figure';
import { Pill } from '@/src/components/ui/Pill';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { formatMoney } from '@/src/domain/shop/money';
import { useApiQuery } from '@/src/hooks/useApi';

const queues = ['pending', 'toShip', 'toInvoice'] as const;

export function ShopFigures(): ReactNode {
  const { t } = useTranslation('shop');
  const query = useApiQuery('GET /staff/shop-figures', {});
  const figures = query.data;
  if (query.error) {
    return (
      <View className="w-full">
        <RetryBanner query={query} />
      </View>
    );
  }

  return (
    <>
      <View className="w-full flex-row">
        <Figure label={t('office.takings')} value={figures ? formatMoney(figures.takingsCents) : '–'} />
      </View>
      {queues.map((queue) => (
        <Figure key={queue} perRow={3} label={t(`office.queues.${queue}`)} value={figures?.[queue] ?? '–'} />
      ))}
    </>
  );
}

export function LowStockBadge(): ReactNode {
  const { t } = useTranslation('shop');
  const count = useApiQuery('GET /staff/shop-figures', {}).data?.lowStock;
  return !!count && <Pill tone="warning" label={t('office.low_stock', { count })} />;
}

/** A new server has no payment instructions. */
export function TermsBadge(): ReactNode {
  const { t } = useTranslation('shop');
  const { data } = useApiQuery('GET /payment-terms', {});
  return (
    data?.instructions === '' && <Pill tone="warning" icon="warning" label={t('office.terms.missing')} />
  );
}
