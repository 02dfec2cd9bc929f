import { useEffect } from 'react';
import type { Listing } from '@/src/contract/shop';
import { withListings, withProduct, withQuantity, type CartLine } from '@/src/domain/shop/cart';
import { cartSlot } from '@/src/services/shop/checkout';
import { useApiQuery, type QueryStatus } from '../useApi';
import { useSaved } from '../useSaved';
import { useAccount } from '../useServices';

export interface Cart {
  lines: CartLine[];
  add(product: Listing, quantity: number): Promise<void>;
  setQuantity(productId: string, quantity: number): void;
}

export function useCart(): Cart {
  const { saved } = useAccount();
  const [lines, setLines] = useSaved(cartSlot);
  return {
    lines,
    add: async (product, quantity) =>
      saved.set(cartSlot, withProduct(saved.get(cartSlot), product, quantity)),
    setQuantity: (productId, quantity) => setLines((cart) => withQuantity(cart, productId, quantity)),
  };
}

/** Brings the cart's prices and stock up to date. */
export function useCartCheck(): QueryStatus {
  const [lines, setLines] = useSaved(cartSlot);
  const ids = lines.map(({ id }) => id);
  const { data, ...status } = useApiQuery(
    'POST /products/lookup',
    { body: { ids } },
    { enabled: ids.length > 0, gcTime: 0 },
  );
  useEffect(() => {
    if (data) setLines((cart) => withListings(cart, data.listings));
  }, [data, setLines]);
  return status;
}
