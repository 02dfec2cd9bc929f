import { atom, type Atom } from 'jotai/vanilla';
import type { ImageRef } from '@/src/contract/images';
import { CodedError, hasCode } from '@/src/domain/errors';
import type { AccountCore } from '../core';
import { nowAndWhenBack } from '../presence/whenBack';
import { openShelf } from '../storage/shelf';
import type { Album } from './album';
import { createChore, shareRuns } from './chores';
import { askLacking, sendImage, type Parcel } from './remote';
import type { ImagesAdapters } from './sources';

export type Upload =
  { phase: 'waiting' } | { phase: 'sending'; fraction: number } | { phase: 'refused'; error: CodedError };

export interface Backlog {
  /** Images that only this device holds, the refused ones included. */
  unsent: number;
  refused: number;
  /** Why the first of the refused ones was refused. */
  refusal: CodedError | null;
}

export interface Uploads {
  backlogAtom: Atom<Backlog>;
  /** Makes an atom of one image's upload, which is null when there is nothing to send. */
  watchUpload(id: string): Atom<Upload | null>;
  enqueue(images: ImageRef[]): Promise<void>;
  dequeue(ids: string[]): Promise<void>;
  /** Sends these ahead of the queue, and rejects with the reason if one does not arrive. */
  upload(images: readonly ImageRef[]): Promise<void>;
  retryRefused(): void;
}

const WAITING: Upload = { phase: 'waiting' };
/** Sending the same file again would get the same answer. */
const REFUSALS = [
  'images.damaged',
  'images.over_quota',
  'images.too_many_pixels',
  'images.unsupported',
  'common.forbidden',
  'common.invalid',
  'common.too_large',
];
/** No other file would fare better just now. */
const OUTAGES = ['common.offline', 'common.signed_out', 'common.too_often'];

export function createUploads(account: AccountCore, adapters: ImagesAdapters, album: Album): Uploads {
  const { api, files, state, closed } = account;
  const shelf = openShelf<ImageRef>(account.storage, `${account.prefix}upload/`);
  const queue = new Map<string, ImageRef>();
  const sending = new Map<string, Upload>();
  const refused = new Map<string, Upload & { phase: 'refused' }>();
  const once = shareRuns<void>();
  const changesAtom = atom(0);
  const changed = (): void => state.set(changesAtom, (count) => count + 1);

  function watch<Value>(read: () => Value): Atom<Value> {
    return atom((get) => {
      get(changesAtom);
      return read();
    });
  }
  const unsentAtom = watch(() => queue.size);
  const refusedAtom = watch(() => refused.size);
  const refusalAtom = watch(() => refused.values().next().value?.error ?? null);

  async function dequeue(ids: string[]): Promise<void> {
    await shelf.remove(ids);
    for (const id of ids) {
      queue.delete(id);
      refused.delete(id);
    }
    changed();
  }

  function refuse(ids: string[], error: CodedError): void {
    for (const id of ids) if (queue.has(id)) refused.set(id, { phase: 'refused', error });
    changed();
  }

  async function parcelOf({ id, checksum }: ImageRef): Promise<Parcel> {
    const file = await album.find(id);
    const bytes = file && (await files.readBytes(file.name));
    if (!bytes) throw new CodedError('images.gone');
    return { id, bytes, checksum: file.provenance === 'copy' ? await adapters.checksumOf(bytes) : checksum };
  }

  function send(image: ImageRef): Promise<void> {
    const { id } = image;
    const show = (fraction: number): void => {
      sending.set(id, { phase: 'sending', fraction });
      changed();
    };
    return once(id, async () => {
      try {
        show(0);
        // axios throttles progress, so its last report can come after the reply.
        await sendImage(api, await parcelOf(image), (fraction) => sending.has(id) && show(fraction));
        await dequeue([id]);
      } catch (error) {
        if (hasCode(error, ...REFUSALS)) refuse([id], error);
        if (hasCode(error, 'images.gone')) await dequeue([id]);
        throw error;
      } finally {
        sending.delete(id);
        changed();
      }
    });
  }

  /** Asking first costs little, notices an outage quickly, and spares a file whose reply was lost. */
  async function dropArrived(images: readonly ImageRef[]): Promise<ImageRef[]> {
    const lacking = new Set(await askLacking(api, images));
    await dequeue(images.filter((image) => !lacking.has(image)).map(({ id }) => id));
    return [...lacking];
  }

  const isDue = ({ id }: ImageRef): boolean => queue.has(id) && !refused.has(id) && !closed.aborted;

  const drain = createChore(closed, async () => {
    for (const image of await dropArrived([...queue.values()].filter(isDue))) {
      if (!isDue(image)) continue;
      await send(image).catch((error: unknown) => {
        if (hasCode(error, 'images.over_quota')) refuse([...queue.keys()], error);
        if (hasCode(error, ...OUTAGES)) throw error;
      });
    }
    return queue.size === refused.size;
  });

  // Reading the shelf again also takes over what another browser tab left unsent.
  const resume = createChore(closed, async () => {
    for (const [id, image] of (await shelf.readAll()).values) queue.set(id, image);
    changed();
    drain();
    return true;
  });
  nowAndWhenBack(account, resume);

  return {
    backlogAtom: atom((get) => ({
      unsent: get(unsentAtom),
      refused: get(refusedAtom),
      refusal: get(refusalAtom),
    })),
    watchUpload: (id) => watch(() => sending.get(id) ?? refused.get(id) ?? (queue.has(id) ? WAITING : null)),
    dequeue,
    async enqueue(images) {
      const added = images.filter(({ id }) => !queue.has(id));
      if (added.length === 0) return;
      for (const image of added) {
        await shelf.write([image.id, image]);
        queue.set(image.id, image);
      }
      changed();
      drain();
    },
    async upload(images) {
      for (const image of await dropArrived(images)) await send(image);
    },
    retryRefused() {
      refused.clear();
      resume();
    },
  };
}
