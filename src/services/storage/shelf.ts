import { CodedError } from '@/src/domain/errors';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export const STORAGE_FORMAT = 1;

/** Android saves a value of over 2 MiB, and then cannot read it. */
const VALUE_BYTES = 2_000_000;

export interface ShelfContents<Value> {
  values: Map<string, Value>;
  /** Keys whose text is damaged, with that text. They are reported and never treated as empty. */
  unreadable: Map<string, string>;
}

/** JSON values under one key prefix, each with a key of its own and the format version. */
export interface Shelf<Value> {
  readAll(): Promise<ShelfContents<Value>>;
  /** The present values of those full keys that are on this shelf. A removed one is undefined. */
  reread(fullKeys: string[]): Promise<Map<string, Value | undefined>>;
  /** Each entry is written whole, but several are not one transaction. */
  write(...entries: [key: string, value: Value][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

function parse<Value>(text: string): { format?: number; value?: Value } | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function failAs(code: string): (cause: unknown) => never {
  return (cause) => {
    throw new CodedError(code, {}, { cause });
  };
}

function textOf(value: unknown): string {
  const text = JSON.stringify({ format: STORAGE_FORMAT, value });
  if (text.length > VALUE_BYTES / 3 && new TextEncoder().encode(text).length > VALUE_BYTES) {
    throw new CodedError('sync.too_large');
  }
  return text;
}

export function openShelf<Value>(storage: KeyValueStore, prefix: string): Shelf<Value> {
  const ownAmong = (fullKeys: readonly string[]): string[] =>
    fullKeys.filter((key) => key.startsWith(prefix));

  async function read(fullKeys: string[]): Promise<ShelfContents<Value>> {
    const contents: ShelfContents<Value> = { values: new Map(), unreadable: new Map() };
    if (fullKeys.length === 0) return contents;
    for (const [fullKey, text] of await storage.multiGet(fullKeys).catch(failAs('common.read_failed'))) {
      if (text === null) continue;
      const key = fullKey.slice(prefix.length);
      const { format = 0, value } = parse<Value>(text) ?? {};
      if (format > STORAGE_FORMAT) throw new CodedError('common.newer_format');
      if (format === STORAGE_FORMAT && value !== undefined) contents.values.set(key, value);
      else contents.unreadable.set(key, text);
    }
    return contents;
  }

  return {
    readAll: async () => read(ownAmong(await storage.getAllKeys().catch(failAs('common.read_failed')))),
    async reread(fullKeys) {
      const own = ownAmong(fullKeys);
      const { values } = await read(own);
      return new Map(own.map((key) => key.slice(prefix.length)).map((key) => [key, values.get(key)]));
    },
    async write(...entries) {
      if (entries.length === 0) return;
      await storage
        .multiSet(entries.map(([key, value]) => [prefix + key, textOf(value)]))
        .catch(failAs('common.write_failed'));
    },
    async remove(keys) {
      if (keys.length === 0) return;
      await storage.multiRemove(keys.map((key) => prefix + key)).catch(failAs('common.write_failed'));
    },
  };
}
