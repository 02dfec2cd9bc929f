import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImageRef } from '@/src/contract/images';
import { useIsWide } from '@/src/hooks/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Picture } from './Picture';

interface GalleryProps {
  images: readonly ImageRef[];
  onOpen(index: number): void;
  /** Three, or four in a wide window, unless stated. */
  columns?: number;
  captionOf?(index: number): string | undefined;
}

/** A grid of square crops. */
export function Gallery({ images, onOpen, columns, captionOf }: GalleryProps): ReactNode {
  const { t } = useTranslation('images');
  const usualColumns = useIsWide() ? 4 : 3;
  // Rounded down, so that a row's last tile never wraps.
  const percent = Math.floor(10_000 / (columns ?? usualColumns)) / 100;
  if (images.length === 0) return null;

  return (
    <View className="-m-1 flex-row flex-wrap">
      {images.map((image, index) => {
        const caption = captionOf?.(index);
        const position = t('position', { number: index + 1, total: images.length });
        return (
          <View key={index} className="p-1" style={{ width: `${percent}%` }}>
            <Touchable
              aria-label={caption ? `${position}: ${caption}` : position}
              onPress={() => onOpen(index)}
              className="aspect-square overflow-hidden rounded-lg border border-border bg-surface"
            >
              <Picture image={image} className="flex-1" />
              {!!caption && (
                <Text variant="caption" numberOfLines={1} className="px-2 py-1">
                  {caption}
                </Text>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
