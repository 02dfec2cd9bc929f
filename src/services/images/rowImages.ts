import type { ImageRef } from '@/src/contract/images';
import { hasCode } from '@/src/domain/errors';
import type { AccountCore } from '../core';
import { nowAndWhenBack } from '../presence/whenBack';
import type { Album } from './album';
import { createChore } from './chores';
import { reloadPictures } from './pictureQueries';
import { askLacking, fetchImage } from './remote';
import type { Uploads } from './uploads';

export interface RowImages {
  keep(images: readonly ImageRef[]): void;
  has(id: string): boolean;
  /** Forgets what the server was known to hold. */
  recheck(): void;
}

/** Sees to it that the device and the server both hold every image of the user's rows. */
export function createRowImages(account: AccountCore, album: Album, uploads: Uploads): RowImages {
  const { api, closed } = account;
  let wanted = new Map<string, ImageRef>();
  let checked = new Set<string>();
  const named = new Set<string>();
  const toFetch = new Map<string, ImageRef>();

  const fetchCopies = createChore(closed, async () => {
    for (const [id, image] of toFetch) {
      try {
        const bytes = await fetchImage(api, id, 'full');
        if (closed.aborted) break;
        await album.write(image, 'copy', bytes);
        toFetch.delete(id);
        reloadPictures(account, id);
      } catch (error) {
        if (hasCode(error, 'common.not_found')) toFetch.delete(id);
        else if (!hasCode(error, 'common.server')) throw error;
      }
    }
    return toFetch.size === 0;
  });

  const compare = createChore(closed, async () => {
    const settled = checked;
    // Their files stay, and are offered again should their rows come back.
    const dropped = [...named].filter((id) => !wanted.has(id));
    await uploads.dequeue(dropped);
    for (const id of dropped) {
      named.delete(id);
      settled.delete(id);
    }

    const images = [...wanted.values()].filter(({ id }) => !settled.has(id));
    const lacking = new Set(await askLacking(api, images));
    const toSend: ImageRef[] = [];
    // An image that neither side holds is still on the device that took it, and is asked about again.
    const awaited = new Set<ImageRef>();
    for (const image of images) {
      if (await album.find(image.id)) {
        if (lacking.has(image)) toSend.push(image);
      } else if (lacking.has(image)) awaited.add(image);
      else toFetch.set(image.id, image);
    }
    await uploads.enqueue(toSend);
    for (const image of images) if (!awaited.has(image)) settled.add(image.id);
    fetchCopies();
    return awaited.size === 0;
  });
  nowAndWhenBack(account, compare);

  return {
    keep(images) {
      wanted = new Map(images.map((image) => [image.id, image]));
      for (const { id } of images) named.add(id);
      compare();
    },
    has: (id) => wanted.has(id),
    recheck() {
      checked = new Set();
      compare();
    },
  };
}
