import { loadAsync } from 'expo-font';
import { atom, useAtomValue } from 'jotai';
import { SERIF_FAMILY } from '@/src/domain/compass/drawing';

const familyAtom = atom('serif');
familyAtom.onMount = (setFamily) => {
  loadAsync(SERIF_FAMILY, require('@/assets/fonts/ZiwuSerif.otf')).then(
    () => setFamily(SERIF_FAMILY),
    () => undefined,
  );
};

/** The dial's typeface. Until it has loaded, or if it cannot be fetched, the system's serif serves. */
export function useSerif(): string {
  return useAtomValue(familyAtom);
}
