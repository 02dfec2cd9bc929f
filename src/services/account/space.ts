import type { Account } from '../features';
import { albumFolder } from '../images/album';
import { cacheFolder } from '../images/cache';

export const spaceUses = ['records', 'pictures', 'books', 'cache'] as const;

/** In bytes. */
export type Space = Record<(typeof spaceUses)[number], number>;

/** What an account takes up on this device. */
export async function measureSpace({ storage, files, prefix }: Account): Promise<Space> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const stored = await files.list(prefix);
  const bytesIn = (folder: string): number =>
    stored.reduce((sum, { name, bytes }) => (name.startsWith(folder) ? sum + bytes : sum), 0);

  return {
    // Nearly all of it is ASCII, so a character counts as a byte.
    records: (await storage.multiGet(keys)).reduce(
      (sum, [key, text]) => sum + key.length + (text?.length ?? 0),
      0,
    ),
    pictures: bytesIn(albumFolder(prefix)),
    books: bytesIn(`${prefix}books/`),
    cache: bytesIn(cacheFolder(prefix)) + (await files.temporaryBytes()),
  };
}

/** Removes only what can be fetched or made again. */
export async function clearCaches({ images, files }: Account): Promise<void> {
  await images.emptyCache();
  await files.clearTemporary();
}
