import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImageRef } from '@/src/contract/images';
import { Gallery } from '../images/Gallery';
import { ImageViewer } from '../images/ImageViewer';
import { Picture } from '../images/Picture';
import { Touchable } from '../ui/Touchable';

const NARROWEST = 0.8;
const WIDEST = 2;

/** One picture keeps its shape, and several make a grid. A tap opens them on the whole screen. */
export function Pictures({ images }: { images: ImageRef[] }): ReactNode {
  const { t } = useTranslation('images');
  // The viewer holds its own pictures, since a list may reuse this row for others while it is open.
  const [opened, setOpened] = useState<{ images: ImageRef[]; index: number } | null>(null);
  const open = (index: number): void => setOpened({ images, index });
  const [first] = images;
  if (!first) return null;

  return (
    <View className="w-full max-w-[440px]">
      {images.length > 1 ? (
        <Gallery images={images} columns={[2, 4].includes(images.length) ? 2 : 3} onOpen={open} />
      ) : (
        <Touchable aria-label={t('position', { number: 1, total: 1 })} onPress={() => open(0)}>
          <Picture
            image={first}
            className="w-full rounded-lg border border-border"
            style={{ aspectRatio: Math.min(WIDEST, Math.max(NARROWEST, first.width / first.height)) }}
          />
        </Touchable>
      )}
      {opened && (
        <ImageViewer
          {...opened}
          onIndex={(index) => setOpened({ ...opened, index })}
          onClose={() => setOpened(null)}
        />
      )}
    </View>
  );
}
