import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CartRow } from '@/src/components/shop/CartRow';
import { Total } from '@/src/components/shop/Totals';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { isShort } from '@/src/domain/shop/cart';
import { totalOf } from '@/src/domain/shop/money';
import { useCart, useCartCheck } from '@/src/hooks/shop/useCart';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { EmptyCart } from './EmptyCart';
import { UnansweredOrder } from './PlacedOrder';

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactNode {
  const { t } = useTranslation('shop');
  const { lines, setQuantity } = useCart();
  const check = useCartCheck();
  const focused = useIsFocused();
  const short = lines.some(isShort);

  const footer = lines.length > 0 && (
    <>
      <Total cents={totalOf(lines)} className="grow" />
      <Button
        label={t('checkout.title')}
        disabled={short}
        onPress={() => navigation.navigate('Checkout')}
        className="grow"
      />
    </>
  );

  return (
    <Screen title={t('cart.title')} footer={footer}>
      <RetryBanner query={check} />
      {focused && <UnansweredOrder />}
      {short && <Notice tone="warning" text={t('cart.short')} />}
      {lines.length === 0 && <EmptyCart />}
      {lines.map((line) => (
        <CartRow
          key={line.id}
          line={line}
          onOpen={() => navigation.navigate('Product', { id: line.id })}
          onQuantity={(quantity) => setQuantity(line.id, quantity)}
        />
      ))}
    </Screen>
  );
}
