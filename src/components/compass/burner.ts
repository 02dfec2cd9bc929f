import type { Ref } from 'react';
import type { ImageUse } from '@/src/domain/images/limits';
import type { Stamp } from '@/src/hooks/compass/useShutter';
import type { PickedFile } from '@/src/services/images/sources';

export const BURNED_QUALITY = 0.95;

interface BurnOptions {
  use?: ImageUse;
  /** Room for the stamp under the picture, as a share of the picture's height. */
  foot?: number;
}

export interface Burner {
  /** Resolves to the address of an upright JPEG of the photo with the stamp drawn on it. */
  burn(photo: PickedFile, stamp: Stamp, options?: BurnOptions): Promise<string>;
}

export interface PhotoBurnerProps {
  ref: Ref<Burner>;
}
