import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Listing } from '@/src/contract/shop';
import { LOW_STOCK } from '@/src/domain/shop/limits';
import { formatMoney } from '@/src/domain/shop/money';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StockPill } from './Pills';
import { ProductPicture } from './ProductPicture';

/** One cell of the shop's grid. It brings half of the gap on each side. */
export function ProductTile({ product, onPress }: { product: Listing; onPress(): void }): ReactNode {
  const { name, image, priceCents, stock } = product;
  return (
    <Touchable
      onPress={onPress}
      className="m-1 grow overflow-hidden rounded-lg border border-border bg-surface"
    >
      <ProductPicture image={image} className="aspect-square w-full" />
      <View className="grow justify-between gap-1 p-3">
        <Text variant="small" weight="medium" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="title" weight="bold" ink="primary" numeric>
          {formatMoney(priceCents)}
        </Text>
      </View>
      {stock <= LOW_STOCK && (
        <View className="absolute left-2 right-2 top-2 items-start">
          <StockPill stock={stock} />
        </View>
      )}
    </Touchable>
  );
}
