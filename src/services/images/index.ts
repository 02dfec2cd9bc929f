import { fromByteArray } from 'base64-js';
import type { ImageRef, ImageSize } from '@/src/contract/images';
import { CodedError } from '@/src/domain/errors';
import { formatOf, type ImageFormat } from '@/src/domain/images/formats';
import { LONGEST_SIDE, type ImageUse } from '@/src/domain/images/limits';
import type { AccountCore } from '../core';
import { openAlbum } from './album';
import { cacheFolder, openCache } from './cache';
import { createChore } from './chores';
import { reloadPictures } from './pictureQueries';
import { createRowImages } from './rowImages';
import type { Bytes, ImagesAdapters, PickedFile } from './sources';
import { ageStrays } from './strays';
import { createUploads, type Uploads } from './uploads';

export type { ImagesAdapters };

export interface ImageFile extends ImageFormat {
  bytes: Bytes;
}

export interface ImagesService
  extends Pick<ImagesAdapters, 'choose'>, Pick<Uploads, 'backlogAtom' | 'watchUpload' | 'upload'> {
  /** Takes a picture in and queues its upload. It needs no network, and resolves once the file is safe. */
  add(source: string | PickedFile, use?: ImageUse): Promise<ImageRef>;
  /** Names every image of the user's rows. Whichever the server or this device lacks is then transferred. */
  keep(images: readonly ImageRef[]): void;
  /** Tries refused uploads again, and asks the server afresh what it lacks. */
  retry(): void;
  /** Lets go of a draft's images. Those that a row, post or message now names stay where they are needed. */
  discard(images: readonly ImageRef[]): Promise<void>;
  /** A local address for showing the image, which is fetched if this device lacks it. */
  uriOf(image: ImageRef, size: ImageSize): Promise<string>;
  read(image: Pick<ImageRef, 'id'>): Promise<ImageFile>;
  dataUri(image: ImageRef, longestSide: number): Promise<string>;
  /** The user's own images whose files are here, sent or not. */
  idsOnDevice(): Promise<Set<string>>;
  /** Removes the images that the server can give again. */
  emptyCache(): Promise<void>;
}

function fileOf(bytes: Bytes | null): ImageFile {
  const format = bytes && formatOf(bytes);
  if (!format) throw new CodedError('images.damaged');
  return { bytes, ...format };
}

export function createImagesService(account: AccountCore, adapters: ImagesAdapters): ImagesService {
  const { api, files } = account;
  const album = openAlbum(account);
  const cached = openCache(account);
  const uploads = createUploads(account, adapters, album);
  const rowImages = createRowImages(account, album, uploads);
  let swept = false;

  async function remove(ids: string[]): Promise<void> {
    await uploads.dequeue(ids);
    for (const id of ids) await album.remove(id);
  }

  const sweep = createChore(account.closed, async () => {
    const strays = [...(await album.ids())].filter((id) => !rowImages.has(id));
    // A row that cannot be read may name any of them.
    if (account.store.unreadableCount() === 0) await remove(await ageStrays(account, strays));
    return true;
  });

  async function uriOf({ id }: ImageRef, size: ImageSize): Promise<string> {
    const uri = (await album.find(id))?.uri ?? (await files.uriOf(await cached(id, size)));
    if (!uri) throw new CodedError('common.read_failed');
    return uri;
  }

  async function read({ id }: Pick<ImageRef, 'id'>): Promise<ImageFile> {
    return fileOf(await files.readBytes((await album.find(id))?.name ?? (await cached(id, 'full'))));
  }

  return {
    choose: adapters.choose,
    backlogAtom: uploads.backlogAtom,
    watchUpload: uploads.watchUpload,
    upload: uploads.upload,
    uriOf,
    read,
    idsOnDevice: album.ids,
    async emptyCache() {
      await files.remove(cacheFolder(account.prefix));
      reloadPictures(account);
    },
    async add(source, use = 'photo') {
      const file = typeof source === 'string' ? { uri: source } : source;
      const { bytes, ...size } = await adapters.encode(file, LONGEST_SIDE[use]).catch((cause: unknown) => {
        const { name = '' } = file;
        throw new CodedError(name ? 'images.unreadable' : 'images.unsupported', { name }, { cause });
      });
      const image = { id: account.newId(), ...size, checksum: await adapters.checksumOf(bytes) };
      await album.write(image, 'original', bytes);
      await uploads.enqueue([image]);
      return image;
    },
    keep(images) {
      rowImages.keep(images);
      if (!swept) sweep();
      swept = true;
    },
    retry() {
      uploads.retryRefused();
      rowImages.recheck();
    },
    async discard(images) {
      const ids = images.map(({ id }) => id).filter((id) => !rowImages.has(id));
      await remove(ids);
      for (const id of ids) {
        reloadPictures(account, id);
        // If this does not get through, the server erases the image when its grace period ends.
        api.call('DELETE /images/:id', { params: { id } }).catch(() => undefined);
      }
    },
    async dataUri(image, longestSide) {
      const source = { mimeType: (await read(image)).mimeType, uri: await uriOf(image, 'full') };
      const { mimeType, bytes } = fileOf((await adapters.encode(source, longestSide)).bytes);
      return `data:${mimeType};base64,${fromByteArray(bytes)}`;
    },
  };
}
