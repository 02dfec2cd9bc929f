import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRepriced, isShort, mostOf, type CartLine } from '@/src/domain/shop/cart';
import { formatMoney } from '@/src/domain/shop/money';
import { IconButton } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ProductPicture } from './ProductPicture';
import { QuantityStepper } from './QuantityStepper';

/** What has changed in the shop since a line was added. */
export function LineWarnings({ line }: { line: CartLine }): ReactNode {
  const { t } = useTranslation('shop');
  const { stock, addedAtCents } = line;
  return (
    <>
      {isShort(line) && (
        <Pill tone="danger" label={stock === 0 ? t('cart.unavailable') : t('stock.low', { stock })} />
      )}
      {isRepriced(line) && (
        <Pill tone="warning" label={t('cart.repriced', { price: formatMoney(addedAtCents) })} />
      )}
    </>
  );
}

interface CartRowProps {
  line: CartLine;
  onOpen(): void;
  onQuantity(quantity: number): void;
}

export function CartRow({ line, onOpen, onQuantity }: CartRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel role="group" aria-label={line.name} className="flex-row gap-3 p-3">
      <ProductPicture image={line.image} className="aspect-square w-1/5 max-w-20 self-start rounded-lg" />
      <View className="flex-1 gap-1">
        <View className="flex-row">
          <Touchable onPress={onOpen} className="min-h-11 flex-1 items-start gap-1">
            <Text variant="small" weight="medium" className="max-w-full">
              {line.name}
            </Text>
            <LineWarnings line={line} />
          </Touchable>
          <IconButton
            icon="trash-outline"
            ink="secondary"
            label={t('remove')}
            onPress={() => onQuantity(0)}
            className="-mr-2 -mt-2"
          />
        </View>
        <Wrap className="items-center justify-between">
          <Text variant="title" weight="bold" ink="primary" numeric>
            {formatMoney(line.priceCents)}
          </Text>
          {line.stock > 0 && (
            <QuantityStepper value={line.quantity} most={mostOf(line)} onChange={onQuantity} />
          )}
        </Wrap>
      </View>
    </Panel>
  );
}
