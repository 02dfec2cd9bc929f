import type { ImageSize } from '@/src/contract/images';
import { CodedError } from '@/src/domain/errors';
import { MEGABYTE } from '@/src/domain/images/limits';
import type { AccountCore } from '../core';
import { takeTurns } from '../inTurn';
import { shareRuns } from './chores';
import { fetchImage } from './remote';

const CACHE_BYTES = 100 * MEGABYTE;

export const cacheFolder = (prefix: string): string => `${prefix}images/cache/`;

/** Resolves to the name of a file that holds the image, which is fetched if need be. */
export type ImageCache = (id: string, size: ImageSize) => Promise<string>;

/** Images that the server can give again. When the cache is full, those not shown for longest go first. */
export function openCache({ api, files, prefix, closed }: AccountCore, limit = CACHE_BYTES): ImageCache {
  const folder = cacheFolder(prefix);
  const once = shareRuns<string>();
  const inTurn = takeTurns();
  let sizes: Map<string, number> | undefined;
  let total = 0;

  async function markUsed(name: string, writtenBytes?: number): Promise<void> {
    if (!sizes) {
      const listed = await files.list(folder);
      sizes = new Map(listed.map((file) => [file.name, file.bytes]));
      total = listed.reduce((sum, file) => sum + file.bytes, 0);
    }
    const known = sizes.get(name) ?? 0;
    const bytes = writtenBytes ?? known;
    total += bytes - known;
    sizes.delete(name);
    for (const [oldest, freed] of sizes) {
      if (total <= limit) break;
      await files.remove(oldest);
      sizes.delete(oldest);
      total -= freed;
    }
    sizes.set(name, bytes);
  }

  return (id, size) => {
    const name = `${folder}${id}.${size}`;
    return once(name, async () => {
      const fetched = (await files.uriOf(name)) ? undefined : await fetchImage(api, id, size);
      if (closed.aborted) throw new CodedError('common.signed_out');
      if (fetched) await files.write(name, fetched);
      await inTurn(() => markUsed(name, fetched?.length));
      return name;
    });
  };
}
