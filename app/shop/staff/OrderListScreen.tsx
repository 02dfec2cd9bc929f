import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterStrip } from '@/src/components/shop/FilterStrip';
import { StatusPill } from '@/src/components/shop/Pills';
import { OrderPicture } from '@/src/components/shop/ProductPicture';
import { StaffTable } from '@/src/components/staff/StaffTable';
import { TwoLines } from '@/src/components/staff/TwoLines';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Pill } from '@/src/components/ui/Pill';
import { Wrap } from '@/src/components/ui/Section';
import type { Column } from '@/src/components/ui/Table';
import type { StaffOrder } from '@/src/contract/shop';
import { formatMoney } from '@/src/domain/shop/money';
import { awaitsInvoice, orderQueues, type OrderQueue } from '@/src/domain/shop/orderSteps';
import { formatMinute } from '@/src/domain/text/dates';
import { useOrderText } from '@/src/hooks/shop/useOrderText';
import { usePagedQuery } from '@/src/hooks/useApi';
import { useSearchTerm } from '@/src/hooks/useSearchTerm';
import type { ScreenProps } from '../../navigation/params';
import { StaffScreen } from '../../staff/StaffScreen';

function useOrderColumns(): Column<StaffOrder>[] {
  const { t } = useTranslation('shop');
  const orderText = useOrderText();
  return [
    {
      title: t('office.order'),
      width: 210,
      cell: (order) => (
        <TwoLines
          main={`#${order.number}`}
          detail={orderText(order)}
          leading={<OrderPicture order={order} className="h-10 w-10 rounded-lg" />}
        />
      ),
    },
    {
      title: t('office.customer'),
      width: 125,
      cell: ({ customer }) => (
        <TwoLines main={customer?.nickname ?? t('office.deleted')} detail={customer?.phone} />
      ),
    },
    { title: t('office.placed'), width: 105, cell: ({ createdAt }) => formatMinute(createdAt) },
    {
      title: t('office.status'),
      width: 160,
      cell: (order) => (
        <Wrap className="max-w-full">
          <StatusPill status={order.status} />
          {awaitsInvoice(order) && <Pill tone="warning" label={t('office.queues.toInvoice')} />}
        </Wrap>
      ),
    },
    { title: t('order.total'), width: 90, numeric: true, cell: ({ totalCents }) => formatMoney(totalCents) },
  ];
}

export function OrderListScreen({ navigation }: ScreenProps<'StaffOrders'>): ReactNode {
  const { t } = useTranslation('shop');
  const search = useSearchTerm();
  const [queue, setQueue] = useState<OrderQueue>('all');
  const query = usePagedQuery('GET /staff/orders', { query: { search: search.term, queue } });
  const queues = orderQueues.map((value) => ({ value, label: t(`office.queues.${value}`) }));

  return (
    <StaffScreen title={t('orders.title')}>
      <StaffTable
        label={t('orders.title')}
        query={query}
        search={{ ...search, label: t('office.search_orders') }}
        filters={
          <FilterStrip label={t('office.status')} value={queue} onChange={setQueue} options={queues} />
        }
        columns={useOrderColumns()}
        keyOf={({ id }) => id}
        onOpen={({ id }) => navigation.navigate('StaffOrder', { id })}
        empty={<EmptyState icon="receipt" title={t('office.no_orders')} hint={t('office.no_orders_hint')} />}
      />
    </StaffScreen>
  );
}
