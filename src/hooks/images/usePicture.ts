import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { ImageRef, ImageSize } from '@/src/contract/images';
import { pictureKey } from '@/src/services/images/pictureQueries';
import type { Upload } from '@/src/services/images/uploads';
import { useAccount } from '../useServices';

export interface PictureSource {
  uri: string | undefined;
  error: unknown;
  retry(): void;
}

/** Where an image can be shown from. The answer always belongs to the image asked for, also in a recycled row. */
export function usePicture(image: ImageRef, size: ImageSize): PictureSource {
  const { images, queries } = useAccount();
  const { data, error, refetch } = useQuery(
    { queryKey: pictureKey(image.id, size), queryFn: () => images.uriOf(image, size) },
    queries,
  );
  return { uri: error ? undefined : data, error, retry: () => void refetch() };
}

export function useUpload({ id }: ImageRef): Upload | null {
  const { images } = useAccount();
  return useAtomValue(useMemo(() => images.watchUpload(id), [images, id]));
}
