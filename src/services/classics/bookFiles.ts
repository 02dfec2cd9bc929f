import type { Chapter, Passage } from '@/src/contract/classics';
import { FOLD_VERSION } from '@/src/domain/classics/fold';
import type { FoldedBook } from '@/src/domain/classics/search';
import type { AccountCore } from '../core';
import type { Edition } from './slots';

export type LibraryAccount = Pick<AccountCore, 'api' | 'files' | 'prefix' | 'saved'>;

interface JsonFile<Value> {
  /** Null when the file is not on this device. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
}

/** A downloaded book. Each part is a file, so opening a long book reads no more than opening a short one. */
export interface BookFiles {
  contents: JsonFile<Chapter[]>;
  folded: JsonFile<FoldedBook>;
  part(number: number): JsonFile<Passage[]>;
  remove(): Promise<void>;
}

export function filesOf({ files, prefix }: LibraryAccount, { id, version }: Edition): BookFiles {
  const folder = `${prefix}books/${id}.${version}/`;
  const file = <Value>(name: string): JsonFile<Value> => ({
    read: async () => JSON.parse((await files.readText(`${folder}${name}.json`)) ?? 'null'),
    write: (value) => files.write(`${folder}${name}.json`, JSON.stringify(value)),
  });
  return {
    contents: file('contents'),
    folded: file(`folded-${FOLD_VERSION}`),
    part: (number) => file(`part-${number}`),
    remove: () => files.remove(folder),
  };
}
