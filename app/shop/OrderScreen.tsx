import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceSection } from '@/src/components/shop/InvoiceSection';
import { InvoiceSheet } from '@/src/components/shop/InvoiceSheet';
import { OrderDetails } from '@/src/components/shop/OrderDetails';
import { Button } from '@/src/components/ui/Button';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { hasCode } from '@/src/domain/errors';
import { takesInvoiceRequest } from '@/src/domain/shop/orderSteps';
import { useOrder } from '@/src/hooks/shop/useOrder';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen, Screen } from '../navigation/Screen';
import { AskSupport } from './AskSupport';
import { Payment } from './Payment';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactNode {
  const { t } = useTranslation('shop');
  const { query, cancel, invoiceDraft, requestInvoice } = useOrder(route.params.id, useIsFocused());
  const [invoicing, setInvoicing] = useState(false);
  const order = query.data;
  const close = (): void => setInvoicing(false);
  if (hasCode(query.error, 'common.not_found', 'common.invalid')) return <MissingScreen />;

  return (
    <Screen title={t('order.title', { number: order?.number ?? '' })}>
      <RetryBanner query={query} />
      {query.loading && <Loading />}
      {order?.status === 'pending' && (
        <Payment order={order}>
          <Button
            variant="danger"
            label={t('order.cancel')}
            busy={cancel.busy}
            onPress={cancel.run}
            className="grow"
          />
        </Payment>
      )}
      {order && (
        <OrderDetails order={order}>
          <InvoiceSection order={order}>
            {takesInvoiceRequest(order) && (
              <Button
                variant="secondary"
                icon="document-text"
                label={t(order.invoice ? 'invoice.change' : 'invoice.request')}
                onPress={() => setInvoicing(true)}
              />
            )}
          </InvoiceSection>
          {order.status !== 'pending' && <AskSupport className="mt-2" />}
        </OrderDetails>
      )}
      {invoicing && (
        <InvoiceSheet
          initial={invoiceDraft}
          onSend={(invoice) => requestInvoice(invoice).then(close)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
