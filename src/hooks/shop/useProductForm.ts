import { useState } from 'react';
import type { Product, ProductFields } from '@/src/contract/shop';
import { hasCode } from '@/src/domain/errors';
import { useContractForm, type ContractForm } from '../useContractForm';
import { useAccount } from '../useServices';
import { useShopCall } from './useShopCall';

/** The price is in yuan, as typed. */
export type ProductDraft = Omit<ProductFields, 'priceCents'> & { price: number };

export function useProductForm(product: Product | undefined): ContractForm<ProductDraft, ProductDraft> {
  const { images, newId } = useAccount();
  const call = useShopCall();
  const [id] = useState(() => product?.id ?? newId());
  const [seen, setSeen] = useState<Partial<ProductFields>>(product ?? {});

  return useContractForm({
    schema: ({ productFieldsSchema, yuanSchema }) =>
      productFieldsSchema.omit({ priceCents: true }).extend({ price: yuanSchema }),
    initial: product
      ? { ...product, price: product.priceCents / 100 }
      : { name: '', description: '', category: 'compasses', images: [], onSale: true },
    async onValid({ price: priceCents, ...fields }) {
      const added = fields.images.filter((image) => !product?.images.some((held) => held.id === image.id));
      await images.upload(added);
      try {
        await call('PUT /staff/products/:id', { params: { id }, body: { ...fields, priceCents, seen } });
      } catch (error) {
        // The message names the new count, so saving once more is a choice made knowing it.
        if (hasCode(error, 'shop.stock_moved')) setSeen({ ...seen, stock: Number(error.values.stock) });
        throw error;
      }
      await images.discard(added);
    },
  });
}
