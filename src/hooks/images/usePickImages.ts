import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { ImageRef } from '@/src/contract/images';
import { CodedError, hasCode } from '@/src/domain/errors';
import type { ImageUse } from '@/src/domain/images/limits';
import type { PickedFile, PickOptions, PickSource } from '@/src/services/images/sources';
import { useConfirm } from '../useConfirm';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

export interface ImagePicker {
  /** Opens a picker and takes nothing in. It tells the user of a failure, and never rejects. */
  choose(source: PickSource, options: PickOptions): Promise<PickedFile[]>;
  /** Resolves to the pictures that were taken in, and tells the user about any that were not. It never rejects. */
  pick(source: PickSource, limit?: number): Promise<ImageRef[]>;
  /** True while the chosen pictures are being taken in. */
  busy: boolean;
}

export function usePickImages(use: ImageUse = 'photo'): ImagePicker {
  const { t } = useTranslation('images');
  const { images } = useAccount();
  const confirm = useConfirm();
  const toast = useToast();
  const [batches, setBatches] = useState(0);

  async function explain(error: unknown): Promise<void> {
    if (!hasCode(error, 'images.camera_denied')) return toast.error(error);
    const wanted = await confirm({
      title: t('camera_off'),
      message: t('errors.camera_denied'),
      confirmLabel: t('open_settings'),
    });
    if (wanted) await Linking.openSettings().catch(toast.error);
  }

  const choose: ImagePicker['choose'] = async (source, options) =>
    (await images.choose(source, options).catch(explain)) ?? [];

  async function pick(source: PickSource, limit = 1): Promise<ImageRef[]> {
    const files = await choose(source, { limit });
    if (files.length > limit) toast.error(new CodedError('images.too_many', { count: files.length - limit }));
    const added: ImageRef[] = [];
    setBatches((count) => count + 1);
    // One at a time, because a phone has no memory for several decoded photos.
    for (const file of files.slice(0, limit)) {
      await images.add(file, use).then((image) => added.push(image), toast.error);
    }
    setBatches((count) => count - 1);
    return added;
  }

  return { choose, pick, busy: batches > 0 };
}
