import { useTranslation } from 'react-i18next';
import type { Shipment, StaffOrder } from '@/src/contract/shop';
import { formatMoney } from '@/src/domain/shop/money';
import type { Slot } from '@/src/services/storage/savedValues';
import { useAction, type Action } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useSaved } from '../useSaved';
import { useShopCall } from './useShopCall';

const lastCarrierSlot: Slot<string> = { key: 'shop.carrier', initial: '' };

/** The actions that need one line of text. */
export type RemarkKind = 'track' | 'cancel' | 'invoice';

interface OrderDesk {
  /** Asks first, since no step can be taken back. */
  step: Action<['settle' | 'deliver']>;
  lastCarrier: string;
  ship(shipment: Shipment): Promise<void>;
  remark(kind: RemarkKind, body: { text: string }): Promise<unknown>;
}

/** What staff can do to an order. */
export function useOrderDesk({ id, number, totalCents }: StaffOrder): OrderDesk {
  const { t } = useTranslation('shop');
  const confirm = useConfirm();
  const call = useShopCall();
  const [lastCarrier, setLastCarrier] = useSaved(lastCarrierSlot);
  const params = { id };

  const step = useAction(async (kind: 'settle' | 'deliver') => {
    const sure = await confirm({
      title: t(`office.${kind}.question`, { number }),
      message: t(`office.${kind}.message`, { total: formatMoney(totalCents) }),
      confirmLabel: t(`office.${kind}.confirm`),
    });
    if (sure) await call(`POST /staff/orders/:id/${kind}`, { params });
  });

  return {
    step,
    lastCarrier,
    async ship(body) {
      await call('POST /staff/orders/:id/ship', { params, body });
      setLastCarrier(body.carrier);
    },
    remark: (kind, body) => call(`POST /staff/orders/:id/${kind}`, { params, body }),
  };
}
