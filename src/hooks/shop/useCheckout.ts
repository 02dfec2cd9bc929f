import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Order, Recipient } from '@/src/contract/shop';
import { hasCode } from '@/src/domain/errors';
import type { CartLine } from '@/src/domain/shop/cart';
import { recipientSlot, sendOrder } from '@/src/services/shop/checkout';
import { useUser } from '../auth/useUser';
import { useContractForm, type ContractForm } from '../useContractForm';
import { useSaved } from '../useSaved';
import { useAccount } from '../useServices';
import { useShopRefresh } from './useShopCall';

interface CheckoutForm extends Pick<ContractForm<Recipient, Recipient>, 'control' | 'submit'> {
  /** Why the last try placed no order. */
  failure: unknown;
  dismissFailure(): void;
}

export function useCheckout(lines: CartLine[], onPlaced: (order: Order) => void): CheckoutForm {
  const account = useAccount();
  const { phone } = useUser();
  const refresh = useShopRefresh();
  const [remembered, remember] = useSaved(recipientSlot);
  const [failure, setFailure] = useState<unknown>();

  const { control, submit } = useContractForm({
    schema: (contract) => contract.recipientSchema,
    initial: { name: '', phone, address: '', ...remembered },
    onValid: (recipient) =>
      sendOrder(account, lines, recipient).then(onPlaced, async (error: unknown) => {
        // A refusal is shown together with the price or stock that caused it.
        if (!hasCode(error, 'common.offline')) await refresh();
        setFailure(error);
      }),
  });

  const typed = useWatch({ control });
  useEffect(() => remember(typed), [typed, remember]);

  return { control, submit, failure, dismissFailure: () => setFailure(undefined) };
}
