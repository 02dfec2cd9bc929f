import { useFonts } from 'expo-font';
import { SERIF_FAMILY } from '@/src/domain/compass/drawing';

/** The dial's typeface, or the system's serif until it has loaded. */
export function useSerif(): string {
  const [loaded] = useFonts({ [SERIF_FAMILY]: require('@/assets/fonts/ZiwuSerif.otf') });
  return loaded ? SERIF_FAMILY : 'serif';
}
