import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImageRef } from '@/src/contract/images';
import { formatMoney, totalOf, type Priced } from '@/src/domain/shop/money';
import type { IconName } from '../ui/Icon';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { ProductPicture } from './ProductPicture';

interface ItemLineProps {
  item: Priced & { name: string; image?: ImageRef | null };
  icon?: IconName;
  /** Pills, under the name. */
  children?: ReactNode;
}

/** One line of a bill. */
export function ItemLine({ item, icon, children }: ItemLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <ProductPicture image={item.image} icon={icon} />
      <View className="flex-1 items-start gap-1">
        <Text variant="small" weight="medium" className="max-w-full">
          {item.name}
        </Text>
        {children}
        <Wrap className="w-full justify-between">
          <Text variant="small" ink="secondary" numeric>
            {formatMoney(item.priceCents)} × {item.quantity}
          </Text>
          <Text variant="small" weight="semibold" numeric>
            {formatMoney(totalOf([item]))}
          </Text>
        </Wrap>
      </View>
    </View>
  );
}

export function Total({ cents, className = '' }: { cents: number; className?: string }): ReactNode {
  const { t } = useTranslation('shop');
  return (
    <Wrap role="group" aria-label={t('order.total')} className={`content-center items-baseline ${className}`}>
      <Text variant="small" ink="secondary">
        {t('order.total')}
      </Text>
      <Text variant="heading" ink="primary" numeric>
        {formatMoney(cents)}
      </Text>
    </Wrap>
  );
}
