import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';

function drawToast({ type, text1, text2, isVisible }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  const failed = type === 'error';
  return (
    <View
      testID="toast"
      role="status"
      aria-live="polite"
      className={`w-[92%] max-w-[420px] flex-row items-center gap-3 rounded-lg p-4 ${failed ? 'bg-danger' : 'bg-success'}`}
    >
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} size={24} ink="onPrimary" />
      <View className="flex-1">
        <Text ink="onPrimary" weight="semibold">
          {text1}
        </Text>
        {!!text2 && (
          <Text variant="small" ink="onPrimary">
            {text2}
          </Text>
        )}
      </View>
    </View>
  );
}

const config: ToastConfig = { success: drawToast, error: drawToast };

/** Where toasts appear. A modal covers the root's, so each has its own. Taps pass through. */
export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View pointerEvents="none" className="absolute inset-0 z-20 web:[&_*]:!pointer-events-none">
      <Toast config={config} topOffset={top + 68} swipeable={false} />
    </View>
  );
}
