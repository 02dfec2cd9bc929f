import { isDeepStrictEqual } from 'node:util';
import type { Received } from '@/src/contract/api';
import type { ImageRef } from '@/src/contract/images';
import type { Product, ProductFields } from '@/src/contract/shop';
import { formatMoney } from '@/src/domain/shop/money';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';
import { refusal } from '../http/refusal';
import { eraseReleased } from '../images/erasing';
import { assertOwnImages } from '../images/ownership';
import { logAction, type Deed } from '../staff/actions';
import { lockProducts, storeProduct } from './products';

type ProductEdit = Received<'PUT /staff/products/:id'>['body'];

/** Orders and colleagues change a product while a form is open, so only what was touched is written back. */
function edited(before: Product | undefined, { seen, ...sent }: ProductEdit): ProductFields {
  if (!before) return sent;
  if (sent.stock !== seen.stock && before.stock !== (seen.stock ?? sent.stock)) {
    throw refusal('shop.stock_moved', { stock: before.stock });
  }
  const touched = Object.entries(sent).filter(
    ([field, value]) => !isDeepStrictEqual(value, seen[field as keyof ProductFields]),
  );
  return { ...before, ...Object.fromEntries(touched) };
}

function deedsOf(before: Product | undefined, after: Product): Pick<Deed, 'action' | 'detail'>[] {
  const price = formatMoney(after.priceCents);
  if (!before) return [{ action: 'shop.add_product', detail: `${price} × ${after.stock}` }];
  const deeds: Pick<Deed, 'action' | 'detail'>[] = [];
  if (before.priceCents !== after.priceCents) {
    deeds.push({ action: 'shop.reprice', detail: `${formatMoney(before.priceCents)} → ${price}` });
  }
  if (before.stock !== after.stock)
    deeds.push({ action: 'shop.restock', detail: `${before.stock} → ${after.stock}` });
  if (before.onSale !== after.onSale) deeds.push({ action: after.onSale ? 'shop.offer' : 'shop.withdraw' });
  return deeds.length > 0 ? deeds : [{ action: 'shop.edit_product' }];
}

function without(images: ImageRef[] = [], others: ImageRef[] = []): ImageRef[] {
  return images.filter((image) => !others.some(({ id }) => id === image.id));
}

export async function editProduct(
  context: ServerContext,
  staffId: string,
  id: string,
  edit: ProductEdit,
): Promise<Product> {
  const { product, dropped } = await transaction(context.pool, async (tx) => {
    const [before] = await lockProducts(tx, [id]);
    const fields = edited(before, edit);
    // Everyone can see a product's pictures, so staff may add only their own.
    await assertOwnImages(tx, staffId, without(fields.images, before?.images));
    const after = await storeProduct(tx, id, fields);
    for (const deed of deedsOf(before, after)) {
      await logAction(tx, staffId, { ...deed, subjectId: id, subject: after.name });
    }
    return { product: after, dropped: without(before?.images, fields.images) };
  });
  await eraseReleased(
    context,
    dropped.map((image) => image.id),
  );
  return product;
}
