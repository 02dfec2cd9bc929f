import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/src/domain/images/sizes';

/** A view's size once it has one, and the `onLayout` that measures it. */
export function useSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  function measure(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A browser gives no size to a screen that lies under another.
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return [size, measure];
}
