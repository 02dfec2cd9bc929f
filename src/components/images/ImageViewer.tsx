import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ImageRef } from '@/src/contract/images';
import type { Size } from '@/src/domain/images/sizes';
import { IconButton } from '../ui/Button';
import { GestureRoot } from '../ui/GestureRoot';
import { Layer } from '../ui/Layer';
import { Text } from '../ui/Text';
import { Toasts } from '../ui/Toasts';
import { SlidesContext } from './slidesContext';
import { ViewerFooter, type ViewerAction } from './ViewerFooter';

const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

function useArrowKeys(onStep: (step: number) => void): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKey = ({ key, target }: KeyboardEvent): void => {
      const typing = target instanceof Element && target.matches('input, textarea');
      if (ARROW_STEPS[key] && !typing) onStep(ARROW_STEPS[key]);
    };
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [onStep]);
}

export interface ImageViewerProps {
  images: readonly ImageRef[];
  index: number;
  onIndex(index: number): void;
  onClose(): void;
  caption?: string;
  actions?: ViewerAction[];
  /** Sheets that the actions open. */
  children?: ReactNode;
}

/** Pictures on the whole screen. It is open for as long as it is rendered. */
export function ImageViewer({
  images,
  index,
  onIndex,
  onClose,
  caption,
  actions,
  children,
}: ImageViewerProps): ReactNode {
  const { t } = useTranslation(['images', 'common']);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const drawSlides = useContext(SlidesContext);
  const [frame, setFrame] = useState<Size>();
  const [enlargedAt, setEnlargedAt] = useState<number | null>(null);
  const enlarged = enlargedAt === index;
  const setEnlarged = (wanted: boolean): void => setEnlargedAt(wanted ? index : null);

  function turnTo(place: number): void {
    if (!images[place]) return;
    setEnlarged(false);
    onIndex(place);
  }
  useArrowKeys((step) => focused && turnTo(index + step));

  const image = images[index];
  if (!image || !focused) return null;
  const position = t('position', { number: index + 1, total: images.length });

  return (
    <Layer label={position} onDismiss={onClose}>
      <StatusBar style="light" />
      <GestureRoot style={{ flex: 1, backgroundColor: 'black' }}>
        <View
          className="flex-1"
          style={{ marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right }}
        >
          <View className="flex-row items-center justify-between p-2">
            <IconButton
              icon="close"
              ink="white"
              label={t('common:close')}
              onPress={onClose}
              className="rounded-full bg-white/15"
            />
            {images.length > 1 && (
              <View className="flex-row items-center">
                <IconButton
                  icon="chevron-back"
                  ink="white"
                  label={t('previous')}
                  disabled={index === 0}
                  onPress={() => turnTo(index - 1)}
                />
                <Text numeric ink="white" weight="medium" aria-live="polite">
                  {index + 1} / {images.length}
                </Text>
                <IconButton
                  icon="chevron-forward"
                  ink="white"
                  label={t('next')}
                  disabled={index === images.length - 1}
                  onPress={() => turnTo(index + 1)}
                />
              </View>
            )}
            <IconButton
              icon={enlarged ? 'contract-outline' : 'expand-outline'}
              ink="white"
              label={t(enlarged ? 'zoom_out' : 'zoom_in')}
              onPress={() => setEnlarged(!enlarged)}
              className="rounded-full bg-white/15"
            />
          </View>
          <View
            className="flex-1 overflow-hidden"
            onLayout={({ nativeEvent: { layout } }) =>
              setFrame({ width: layout.width, height: layout.height })
            }
          >
            {frame &&
              drawSlides({
                images,
                index,
                label: caption || position,
                frame,
                enlarged,
                onEnlarged: setEnlarged,
                onIndex: turnTo,
                onClose,
              })}
          </View>
          <ViewerFooter image={image} caption={caption} actions={actions} />
        </View>
      </GestureRoot>
      <Toasts />
      {children}
    </Layer>
  );
}
