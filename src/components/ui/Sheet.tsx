import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirmDiscard } from '@/src/hooks/useConfirmDiscard';
import { useIsWide } from '@/src/hooks/useTheme';
import { IconButton } from './Button';
import { Wrap } from './Section';
import { Text } from './Text';
import { Toasts } from './Toasts';
import { TopLayer } from './TopLayer';

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Buttons, kept in view under the content. */
  footer?: ReactNode;
  /** Asks before closing, because something typed would be lost. */
  dirty?: boolean;
  /** For content that scrolls by itself. The sheet then takes its full height. */
  fixed?: boolean;
  /** For a sheet that is itself one of the app's overlays. */
  overlay?: boolean;
}

/**
 * A bottom sheet, centred when the window is wide. It is open for as long as it is rendered, and steps
 * aside while another screen covers its own.
 */
export function Sheet({ title, onClose, children, footer, dirty, fixed, overlay }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const confirmDiscard = useConfirmDiscard();
  if (!useIsFocused()) return null;

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className={`flex-1 items-center bg-black/50 ${wide ? 'justify-center' : 'justify-end'}`}
      >
        <View
          className={`z-10 max-h-[90%] w-full max-w-[560px] bg-background ${wide ? 'rounded-xl' : 'rounded-t-xl'} ${fixed ? 'h-[90%]' : ''}`}
          style={{ paddingBottom: wide ? 0 : insets.bottom }}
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
      </KeyboardAvoidingView>
      {!overlay && <TopLayer />}
      <Toasts />
    </Modal>
  );
}
