import { useTranslation } from 'react-i18next';
import type { Order } from '@/src/contract/shop';
import { useTermText } from '../membership/useTermText';

/** What an order is for, in one line. */
export function useOrderText(): (order: Order) => string {
  const { t } = useTranslation('shop');
  const termText = useTermText();
  return ({ term, items: [first, ...others] }) => {
    const name = term ? termText(term) : (first?.name ?? '');
    return others.length > 0 ? t('order.and_more', { name, count: others.length }) : name;
  };
}
