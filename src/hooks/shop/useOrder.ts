import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice, Order } from '@/src/contract/shop';
import type { Slot } from '@/src/services/storage/savedValues';
import { useAction, type Action } from '../useAction';
import { useApiQuery, type ApiQuery } from '../useApi';
import { useConfirm } from '../useConfirm';
import { useSaved } from '../useSaved';
import { useAccount } from '../useServices';
import { ORDER_POLL_MS, useShopCall } from './useShopCall';

const lastInvoiceSlot: Slot<Invoice> = {
  key: 'shop.invoice',
  initial: { kind: 'person', title: '', taxId: '', email: '' },
};

interface OwnOrder {
  query: ApiQuery<Order>;
  cancel: Action<[]>;
  /** This order's request, or else the user's last one. */
  invoiceDraft: Invoice;
  requestInvoice(invoice: Invoice): Promise<void>;
}

/** One of the user's orders, kept up to date while it is `watched`. */
export function useOrder(id: string, watched: boolean): OwnOrder {
  const { t } = useTranslation('shop');
  const { membership } = useAccount();
  const confirm = useConfirm();
  const call = useShopCall();
  const [lastInvoice, setLastInvoice] = useSaved(lastInvoiceSlot);
  const params = { id };
  const query = useApiQuery(
    'GET /orders/:id',
    { params },
    { refetchInterval: ({ state }) => watched && !!state.data && ORDER_POLL_MS },
  );

  const granted = !!query.data?.term && query.data.status === 'paid';
  useEffect(() => {
    if (granted) void membership.refresh();
  }, [granted, membership]);

  const cancel = useAction(async () => {
    const sure = await confirm({
      title: t('order.cancel_title'),
      message: t('order.cancel_message'),
      confirmLabel: t('order.cancel'),
      cancelLabel: t('order.keep'),
      destructive: true,
    });
    if (sure) await call('POST /orders/:id/cancel', { params });
  });

  return {
    query,
    cancel,
    invoiceDraft: query.data?.invoice ?? lastInvoice,
    async requestInvoice(body) {
      await call('PUT /orders/:id/invoice', { params, body });
      setLastInvoice(body);
    },
  };
}
