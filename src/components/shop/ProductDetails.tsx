import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Product } from '@/src/contract/shop';
import { formatMoney } from '@/src/domain/shop/money';
import { useIsWide } from '@/src/hooks/useTheme';
import { Gallery } from '../images/Gallery';
import { ImageViewer } from '../images/ImageViewer';
import { Picture } from '../images/Picture';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StockPill } from './Pills';

function Pictures({ images }: Pick<Product, 'images'>): ReactNode {
  const { t } = useTranslation('shop');
  const [index, setIndex] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const shown = images[index];

  return (
    <>
      {shown && (
        <Touchable aria-label={t('product.enlarge')} onPress={() => setEnlarged(true)}>
          <Picture
            image={shown}
            size="full"
            className="aspect-square w-full rounded-lg border border-border"
          />
        </Touchable>
      )}
      {images.length > 1 && <Gallery images={images} columns={5} onOpen={setIndex} />}
      {enlarged && (
        <ImageViewer images={images} index={index} onIndex={setIndex} onClose={() => setEnlarged(false)} />
      )}
    </>
  );
}

export function ProductDetails({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation('shop');
  const { name, description, category, images, priceCents, stock } = product;
  const wide = useIsWide();
  const column = wide ? 'flex-1 gap-2' : 'gap-2';

  return (
    <View className={wide ? 'flex-row gap-2' : 'gap-2'}>
      {images.length > 0 && (
        <View className={column}>
          <Pictures key={images.length} images={images} />
        </View>
      )}
      <View className={column}>
        <Panel className="gap-2 p-4">
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Text variant="page" ink="primary" numeric>
            {formatMoney(priceCents)}
          </Text>
          <Wrap>
            <StockPill stock={stock} />
            <Pill tone="neutral" label={t(`categories.${category}`)} />
          </Wrap>
        </Panel>
        {!!description && (
          <Panel className="p-4">
            <Text selectable>{description}</Text>
          </Panel>
        )}
      </View>
    </View>
  );
}
