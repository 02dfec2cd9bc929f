import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';
import { CodedError } from '@/src/domain/errors';
import type { FileStore } from './fileStore';

const blobs = createStore('ziwu', 'files');
const objectUrls = new Map<string, string>();

async function namesUnder(folder: string): Promise<string[]> {
  return (await keys<string>(blobs)).filter((name) => name.startsWith(folder));
}

function forgetUrl(name: string): void {
  const url = objectUrls.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(name);
}

export const deviceFiles: FileStore = {
  async write(name, content) {
    await set(name, new Blob([content]), blobs).catch((cause: unknown) => {
      throw new CodedError('common.write_failed', {}, { cause });
    });
    forgetUrl(name);
  },
  async readBytes(name) {
    const blob = await get<Blob>(name, blobs);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  readText: async (name) => (await get<Blob>(name, blobs))?.text() ?? null,
  async uriOf(name) {
    const blob = await get<Blob>(name, blobs);
    if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
    return objectUrls.get(name) ?? null;
  },
  async list(folder) {
    const names = await namesUnder(folder);
    const contents = await getMany<Blob>(names, blobs);
    return names.map((name, at) => ({ name, bytes: contents[at]?.size ?? 0 }));
  },
  async remove(name) {
    const names = name.endsWith('/') ? await namesUnder(name) : [name];
    await delMany(names, blobs);
    names.forEach(forgetUrl);
  },
  // A browser makes no temporary copies.
  temporaryBytes: async () => 0,
  clearTemporary: async () => undefined,
};
