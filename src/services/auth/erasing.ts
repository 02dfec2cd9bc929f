import type { AccountCore, AppCore } from '../core';
import type { Slot } from '../storage/savedValues';

type Disk = Pick<AppCore, 'storage' | 'files'>;

/** Work that outlasts a sign-in, such as a slow download, would otherwise bring erased data back. */
export function sealable({ storage, files }: Disk): Disk & Pick<AccountCore, 'seal'> {
  const underWay = new Set<Promise<void>>();
  let sealed = false;

  async function unlessSealed(write: () => Promise<void>): Promise<void> {
    if (sealed) return;
    const writing = write();
    underWay.add(writing);
    await writing.finally(() => underWay.delete(writing));
  }

  return {
    storage: {
      ...storage,
      multiSet: (pairs) => unlessSealed(() => storage.multiSet(pairs)),
      multiRemove: (keys) => unlessSealed(() => storage.multiRemove(keys)),
    },
    files: {
      ...files,
      write: (name, content) => unlessSealed(() => files.write(name, content)),
      remove: (name) => unlessSealed(() => files.remove(name)),
    },
    async seal() {
      sealed = true;
      await Promise.allSettled(underWay);
    },
  };
}

/** The prefix being erased. Half a store would pass for a whole one, so an erasure that is cut short must go on. */
export const erasingSetting: Slot<string | null> = { key: 'auth.erasing', initial: null };

export async function finishErasing({ storage, files, settings }: AppCore): Promise<void> {
  const prefix = settings.get(erasingSetting);
  if (!prefix) return;
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await storage.multiRemove(keys);
  await files.remove(prefix);
  await settings.set(erasingSetting, null);
  await files.clearTemporary();
}
