import type { Received } from '@/src/contract/api';
import type { ImageRef } from '@/src/contract/images';
import type { Product } from '@/src/contract/shop';
import { formatMoney } from '@/src/domain/shop/money';
import type { ServerContext } from '../context';
import { transaction } from '../database/pool';
import { refusal } from '../http/refusal';
import { eraseReleased } from '../images/erasing';
import { assertOwnImages } from '../images/ownership';
import { logAction, type Deed } from '../staff/actions';
import { lockProducts, storeProduct } from './products';

type ProductEdit = Received<'PUT /staff/products/:id'>['body'];

/** Orders take stock while a form is open, so a count that was not touched must not be written back. */
function stockAfter(before: Product | undefined, { stock, stockSeen }: ProductEdit): number {
  if (!before || before.stock === stockSeen || before.stock === stock) return stock;
  if (stock === stockSeen) return before.stock;
  throw refusal('shop.stock_moved', { stock: before.stock });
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
    // Everyone can see a product's pictures, so staff may add only their own.
    await assertOwnImages(tx, staffId, without(edit.images, before?.images));
    const after = await storeProduct(tx, id, { ...edit, stock: stockAfter(before, edit) });
    for (const deed of deedsOf(before, after)) {
      await logAction(tx, staffId, { ...deed, subjectId: id, subject: after.name });
    }
    return { product: after, dropped: without(before?.images, edit.images) };
  });
  await eraseReleased(
    context,
    dropped.map((image) => image.id),
  );
  return product;
}
