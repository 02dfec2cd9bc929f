import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CartButton } from '@/src/components/shop/CartButton';
import { ProductDetails } from '@/src/components/shop/ProductDetails';
import { QuantityStepper } from '@/src/components/shop/QuantityStepper';
import { Button } from '@/src/components/ui/Button';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import type { Product } from '@/src/contract/shop';
import { hasCode } from '@/src/domain/errors';
import { mostOf, quantityIn } from '@/src/domain/shop/cart';
import { useCart } from '@/src/hooks/shop/useCart';
import { useAction } from '@/src/hooks/useAction';
import { useApiQuery } from '@/src/hooks/useApi';
import { useToast } from '@/src/hooks/useToast';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen, Screen } from '../navigation/Screen';

function AddToCart({ product, onCart }: { product: Product; onCart(): void }): ReactNode {
  const { t } = useTranslation('shop');
  const toast = useToast();
  const cart = useCart();
  const [wanted, setWanted] = useState(1);
  const room = mostOf(product) - quantityIn(cart.lines, product.id);
  const quantity = Math.min(wanted, room);

  const add = useAction(async () => {
    await cart.add(product, quantity);
    setWanted(1);
    toast.success(t('product.added'));
  });

  if (product.stock === 0)
    return <Button disabled label={t('stock.none')} onPress={add.run} className="grow" />;
  if (room <= 0)
    return <Button icon="cart" label={t('product.view_cart')} onPress={onCart} className="grow" />;
  return (
    <>
      <QuantityStepper value={quantity} most={room} onChange={setWanted} />
      <Button icon="cart" label={t('product.add')} onPress={add.run} className="grow" />
    </>
  );
}

export function ProductScreen({ route, navigation }: ScreenProps<'Product'>): ReactNode {
  const { t } = useTranslation('shop');
  const query = useApiQuery('GET /products/:id', { params: { id: route.params.id } });
  const product = query.data;
  const toast = useToast();
  if (hasCode(query.error, 'common.not_found', 'common.invalid')) return <MissingScreen />;

  function openCart(): void {
    // It would cover the very line that was added.
    toast.dismiss();
    navigation.navigate('Cart', undefined, { pop: true });
  }

  return (
    <Screen
      title={t('product.title')}
      actions={<CartButton onPress={openCart} />}
      footer={product && <AddToCart product={product} onCart={openCart} />}
    >
      <RetryBanner query={query} />
      {query.loading && <Loading />}
      {product && <ProductDetails product={product} />}
    </Screen>
  );
}
