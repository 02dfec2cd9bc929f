import type { ImageRef } from '@/src/contract/images';
import type { AccountCore } from '../core';
import type { Bytes } from './sources';

/** An original was made on this device. A copy is the server's redrawing of one made on another. */
export type Provenance = 'original' | 'copy';

export interface AlbumFile {
  name: string;
  uri: string;
  provenance: Provenance;
}

/** The files of the user's own images, which stay on the device for use offline. */
export interface Album {
  find(id: string): Promise<AlbumFile | null>;
  ids(): Promise<Set<string>>;
  write(image: ImageRef, provenance: Provenance, bytes: Bytes): Promise<void>;
  remove(id: string): Promise<void>;
}

const PROVENANCES: Provenance[] = ['original', 'copy'];

export const albumFolder = (prefix: string): string => `${prefix}images/own/`;

export function openAlbum({ files, prefix }: AccountCore): Album {
  const folder = albumFolder(prefix);
  const nameOf = (id: string, provenance: Provenance): string => `${folder}${id}.${provenance}`;

  return {
    async find(id) {
      for (const provenance of PROVENANCES) {
        const name = nameOf(id, provenance);
        const uri = await files.uriOf(name);
        if (uri) return { name, uri, provenance };
      }
      return null;
    },
    ids: async () =>
      new Set((await files.list(folder)).map(({ name }) => name.slice(folder.length, name.lastIndexOf('.')))),
    write: ({ id }, provenance, bytes) => files.write(nameOf(id, provenance), bytes),
    async remove(id) {
      for (const provenance of PROVENANCES) await files.remove(nameOf(id, provenance));
    },
  };
}
