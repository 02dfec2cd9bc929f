import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceSection } from '@/src/components/shop/InvoiceSection';
import { OrderDetails } from '@/src/components/shop/OrderDetails';
import { ListRow } from '@/src/components/ui/ListRow';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { hasCode } from '@/src/domain/errors';
import { useApiQuery } from '@/src/hooks/useApi';
import type { ScreenProps } from '../../navigation/params';
import { MissingScreen } from '../../navigation/Screen';
import { History } from '../../staff/History';
import { StaffScreen } from '../../staff/StaffScreen';
import { OrderActions } from './OrderActions';

export function OrderDeskScreen({ route }: ScreenProps<'StaffOrder'>): ReactNode {
  const { t } = useTranslation('shop');
  const query = useApiQuery('GET /staff/orders/:id', { params: { id: route.params.id } });
  const order = query.data;
  if (hasCode(query.error, 'common.not_found', 'common.invalid')) return <MissingScreen />;

  return (
    <StaffScreen title={t('order.title', { number: order?.number ?? '' })} fullWidth={false}>
      <RetryBanner query={query} />
      {query.loading && <Loading />}
      {order && (
        <>
          <ListRow
            icon="person"
            title={order.customer?.nickname ?? t('office.deleted')}
            detail={order.customer?.phone}
          />
          <OrderActions order={order} />
          <OrderDetails order={order}>
            <InvoiceSection order={order} />
            <History subjectId={order.id} />
          </OrderDetails>
        </>
      )}
    </StaffScreen>
  );
}
