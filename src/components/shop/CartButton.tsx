import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countOf } from '@/src/domain/shop/cart';
import { useCart } from '@/src/hooks/shop/useCart';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function CartButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation('shop');
  const count = countOf(useCart().lines);
  return (
    <Touchable
      aria-label={t('cart.open', { count })}
      onPress={onPress}
      className="mr-1 min-h-11 min-w-11 flex-row items-center justify-center"
    >
      <Icon name="cart" size={24} />
      {count > 0 && (
        <View className="-ml-1.5 mb-4 min-w-[1.125rem] items-center rounded-full bg-danger px-1 py-px">
          <Text variant="caption" weight="bold" ink="onPrimary" numeric>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
