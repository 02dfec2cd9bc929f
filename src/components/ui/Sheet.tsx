import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirmDiscard } from '@/src/hooks/useConfirmDiscard';
import { useIsWide } from '@/src/hooks/useTheme';
import { IconButton } from './Button';
import { Layer, type LayerProps } from './Layer';
import { Wrap } from './Section';
import { Text } from './Text';
import { Toasts } from './Toasts';

export interface SheetProps extends Pick<LayerProps, 'opensPicker'> {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Buttons, kept in view under the content. */
  footer?: ReactNode;
  /** Asks before closing, because something typed would be lost. */
  dirty?: boolean;
  /** For content that scrolls by itself. The sheet then takes its full height. */
  fixed?: boolean;
}

/**
 * A bottom sheet, centred when the window is wide. It is open for as long as it is rendered, and steps
 * aside while another screen covers its own.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  dirty,
  fixed,
  opensPicker,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const homeBar = wide ? 0 : insets.bottom;
  const confirmDiscard = useConfirmDiscard();
  if (!useIsFocused()) return null;

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Layer label={title} opensPicker={opensPicker} onDismiss={close}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-homeBar}
        className="flex-1 bg-black/50"
      >
        <View
          className={`flex-1 items-center ${wide ? 'justify-center' : 'justify-end'}`}
          style={{ marginTop: insets.top }}
        >
          <View
            className={`z-10 max-h-[90%] w-full max-w-[560px] border-border bg-background ${wide ? 'rounded-xl border' : 'rounded-t-xl border-t'} ${fixed ? 'h-[90%]' : ''}`}
            style={{ paddingBottom: homeBar }}
          >
            <View className="flex-row items-center py-2 pl-4 pr-2">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" ink="secondary" label={t('close')} onPress={close} />
            </View>
            {fixed ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-4">
                {children}
              </ScrollView>
            )}
            {footer && <Wrap className="border-t border-border px-4 py-3">{footer}</Wrap>}
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0" />
        </View>
      </KeyboardAvoidingView>
      <Toasts />
    </Layer>
  );
}
