import { useMemo } from 'react';
import type { ImageRef } from '@/src/contract/images';
import type { Row } from '@/src/contract/rows';
import { inGalleryOrder, movePhoto, nextSortKey } from '@/src/domain/projects/photos';
import type { Intent } from '@/src/domain/sync/edits';
import { useAction } from '../useAction';
import { useRows } from '../useRows';
import { useAccount } from '../useServices';

export interface SiteGallery {
  photos: Row<'photo'>[];
  add(images: ImageRef[]): void;
  move(id: string, to: number): void;
  setCaption(id: string, caption: string): Promise<void>;
}

export function useSitePhotos(buildingId: string): SiteGallery {
  const { store, newId } = useAccount();
  const unordered = useRows().list('photo', buildingId);
  const photos = useMemo(() => inGalleryOrder(unordered), [unordered]);

  const add = useAction((images: ImageRef[]) => {
    const first = nextSortKey(store.rows.list('photo', buildingId));
    const intents = images.map((image, at): Intent => ({
      op: 'create',
      kind: 'photo',
      id: newId(),
      fields: { buildingId, image, caption: '', sortKey: first + at },
    }));
    return store.save(...intents);
  });
  const move = useAction((id: string, to: number) => store.save(...movePhoto(photos, id, to)));

  return {
    photos,
    add: add.run,
    move: move.run,
    setCaption: (id, caption) => store.update('photo', id, { caption }),
  };
}
