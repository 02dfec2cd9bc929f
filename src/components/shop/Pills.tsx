import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOW_STOCK } from '@/src/domain/shop/limits';
import type { OrderStatus } from '@/src/domain/shop/orderSteps';
import { Pill } from '../ui/Pill';
import type { Tone } from '../ui/tones';

const statusTones: Record<OrderStatus, Tone> = {
  pending: 'warning',
  paid: 'primary',
  shipped: 'primary',
  delivered: 'success',
  cancelled: 'neutral',
};

export const statusIcons = {
  pending: 'wallet',
  paid: 'card',
  shipped: 'cube',
  delivered: 'checkmark',
  cancelled: 'close',
} as const;

export function StatusPill({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation('shop');
  return <Pill tone={statusTones[status]} icon={statusIcons[status]} label={t(`status.${status}`)} />;
}

export function StockPill({ stock }: { stock: number }): ReactNode {
  const { t } = useTranslation('shop');
  if (stock === 0) return <Pill tone="danger" label={t('stock.none')} />;
  if (stock <= LOW_STOCK) return <Pill tone="warning" label={t('stock.low', { stock })} />;
  return <Pill tone="success" label={t('stock.plenty', { stock })} />;
}

export function SalePill({ onSale }: { onSale: boolean }): ReactNode {
  const { t } = useTranslation('shop');
  return onSale ? <Pill label={t('office.on_sale')} /> : <Pill tone="neutral" label={t('office.off_sale')} />;
}
