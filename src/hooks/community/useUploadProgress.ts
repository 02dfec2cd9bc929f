import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { ImageRef } from '@/src/contract/images';
import type { Upload } from '@/src/services/images/uploads';
import { useAccount } from '../useServices';

function fractionSent(upload: Upload | null): number {
  if (!upload) return 1;
  return upload.phase === 'sending' ? upload.fraction : 0;
}

/** How many of these pictures have been uploaded, parts included. */
export function useUploadProgress(pictures: ImageRef[]): number {
  const { images } = useAccount();
  const sentAtom = useMemo(() => {
    const uploads = pictures.map(({ id }) => images.watchUpload(id));
    return atom((get) => uploads.reduce((sum, upload) => sum + fractionSent(get(upload)), 0));
  }, [images, pictures]);
  return useAtomValue(sentAtom);
}
