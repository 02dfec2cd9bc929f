import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineWarnings } from '@/src/components/shop/CartRow';
import { ItemLine, Total } from '@/src/components/shop/Totals';
import { Button } from '@/src/components/ui/Button';
import { FormText } from '@/src/components/ui/FormFields';
import { Notice } from '@/src/components/ui/Notice';
import { Panel } from '@/src/components/ui/Panel';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { hasCode } from '@/src/domain/errors';
import { isShort } from '@/src/domain/shop/cart';
import { totalOf } from '@/src/domain/shop/money';
import { useCart, useCartCheck } from '@/src/hooks/shop/useCart';
import { useCheckout } from '@/src/hooks/shop/useCheckout';
import { useApiQuery } from '@/src/hooks/useApi';
import { useErrorText } from '@/src/hooks/useWords';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { EmptyCart } from './EmptyCart';
import { UnansweredOrder, useShowPlacedOrder } from './PlacedOrder';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation('shop');
  const errorText = useErrorText();
  const { lines } = useCart();
  const check = useCartCheck();
  const terms = useApiQuery('GET /payment-terms', {}).data;
  const { control, submit, failure, dismissFailure } = useCheckout(lines, useShowPlacedOrder());
  // With the keyboard up, the fields need the room that a failure takes.
  const bound = { control, onFocus: dismissFailure };

  if (lines.length === 0) {
    return (
      <Screen title={t('checkout.title')}>
        <EmptyCart />
      </Screen>
    );
  }

  const footer = (
    <>
      {!!failure && (
        <View className="w-full">
          {hasCode(failure, 'common.offline', 'common.server') ? (
            <RetryBanner query={{ error: failure, fetching: submit.busy, retry: submit.run }} />
          ) : (
            <Notice tone="warning" text={errorText(failure)} />
          )}
        </View>
      )}
      <Total cents={totalOf(lines)} className="grow" />
      {lines.some(isShort) ? (
        <Button label={t('checkout.mend_cart')} onPress={() => navigation.popTo('Cart')} className="grow" />
      ) : (
        <Button label={t('checkout.place')} busy={submit.busy} onPress={submit.run} className="grow" />
      )}
    </>
  );

  return (
    <Screen title={t('checkout.title')} footer={footer}>
      {!failure && <RetryBanner query={check} />}
      {!submit.busy && <UnansweredOrder />}
      <Section title={t('checkout.deliver_to')}>
        <FormText {...bound} name="name" label={t('checkout.recipient')} autoComplete="name" />
        <FormText {...bound} name="phone" label={t('checkout.phone')} inputMode="tel" autoComplete="tel" />
        <FormText
          {...bound}
          name="address"
          label={t('checkout.address')}
          placeholder={t('checkout.address_hint')}
          autoComplete="street-address"
          multiline
        />
      </Section>
      <Section title={t('order.items')}>
        <Panel className="gap-3 p-4">
          {lines.map((line) => (
            <ItemLine key={line.id} item={line}>
              <LineWarnings line={line} />
            </ItemLine>
          ))}
        </Panel>
        {terms && (
          <Text variant="small" ink="secondary">
            {t('checkout.pay_later', { count: terms.payWithinHours })}
          </Text>
        )}
      </Section>
    </Screen>
  );
}
