import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { ImageRef } from '@/src/contract/images';
import { useTheme } from '@/src/hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Picture } from './Picture';

interface AttachmentStripProps {
  images: readonly ImageRef[];
  onRemove(image: ImageRef): void;
  /** More pictures are being taken in. */
  busy?: boolean;
  disabled?: boolean;
}

/** The pictures attached to what is being written. */
export function AttachmentStrip({ images, onRemove, busy, disabled }: AttachmentStripProps): ReactNode {
  const { t } = useTranslation('images');
  const { colours } = useTheme();
  if (images.length === 0 && !busy) return null;

  return (
    <View className="flex-row flex-wrap">
      {images.map((image, index) => (
        <View key={image.id} className="pr-2.5 pt-2.5">
          <Picture
            image={image}
            label={t('position', { number: index + 1, total: images.length })}
            className="h-16 w-16 rounded-lg border border-border"
          />
          <Touchable
            aria-label={t('remove', { number: index + 1 })}
            disabled={disabled}
            onPress={() => onRemove(image)}
            className="absolute right-0 top-0 h-11 w-11 items-end p-0.5"
          >
            <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-surface bg-danger">
              <Icon name="close" size={14} ink="onPrimary" />
            </View>
          </Touchable>
        </View>
      ))}
      {busy && (
        <View className="mt-2.5 h-16 w-16 items-center justify-center rounded-lg bg-tint">
          <ActivityIndicator aria-label={t('preparing')} color={colours.primary} />
        </View>
      )}
    </View>
  );
}
