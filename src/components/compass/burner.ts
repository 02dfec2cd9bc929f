import type { Ref } from 'react';
import type { Stamp } from '@/src/hooks/compass/useShutter';

export const BURNED_QUALITY = 0.95;

export interface Burner {
  /** Resolves to the address of an upright JPEG of the photo with the stamp drawn on it. */
  burn(photoUri: string, stamp: Stamp): Promise<string>;
}

export interface PhotoBurnerProps {
  ref: Ref<Burner>;
}
