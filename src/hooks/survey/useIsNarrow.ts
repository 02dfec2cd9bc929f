import { useWindowDimensions } from 'react-native';

/** On the smallest phones, field screens drop decoration to keep their figures in view. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}
