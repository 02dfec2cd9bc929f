import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { useErrorText } from './useWords';

export interface Toaster {
  success(title: string, detail?: string): void;
  error(error: unknown): void;
  dismiss(): void;
}

/** A sheet that closes on saving would take the toast with it, so the toast waits for it to go. */
const SHEET_CLOSED_MS = 80;

function show(toast: ToastShowParams): void {
  // A phone's screen reader does not speak a live region that has only just appeared.
  const onShow = (): void =>
    AccessibilityInfo.announceForAccessibility([toast.text1, toast.text2].filter(Boolean).join('\n'));
  setTimeout(() => Toast.show({ ...toast, onShow }), SHEET_CLOSED_MS);
}

export function useToast(): Toaster {
  const errorText = useErrorText();
  return useMemo(
    () => ({
      success: (text1, text2) => show({ type: 'success', text1, text2, visibilityTime: 3000 }),
      error: (error) => show({ type: 'error', text1: errorText(error), visibilityTime: 6000 }),
      dismiss: () => Toast.hide(),
    }),
    [errorText],
  );
}
