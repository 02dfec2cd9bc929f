import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import { takeTurns } from '../inTurn';
import type { AtomStore } from '../state';
import { openShelf, type KeyValueStore } from './shelf';

/** Names a small value that stays on this device and does not sync: a setting, a draft, a cart. */
export interface Slot<Value> {
  /** `feature.name`. It is part of the stored format. */
  key: string;
  initial: Value;
}

export type Update<Value> = Value | ((current: Value) => Value);

export interface SavedValues {
  load(): Promise<void>;
  /** Takes in keys that another browser tab wrote. */
  reread(keys: string[]): Promise<void>;
  unreadableCount(): number;
  atomOf<Value>(slot: Slot<Value>): Atom<Value>;
  get<Value>(slot: Slot<Value>): Value;
  /** Shows the new value at once. Resolves when it is written, and rejects if that fails. */
  set<Value>(slot: Slot<Value>, update: Update<Value>): Promise<void>;
}

export function createSavedValues(storage: KeyValueStore, prefix: string, state: AtomStore): SavedValues {
  const shelf = openShelf<unknown>(storage, prefix);
  const atoms = new Map<string, PrimitiveAtom<unknown>>();
  const inTurn = takeTurns();
  let unreadable = new Map<string, string>();

  function atomOf<Value>({ key, initial }: Slot<Value>): PrimitiveAtom<Value> {
    if (!atoms.has(key)) atoms.set(key, atom<unknown>(initial));
    return atoms.get(key) as PrimitiveAtom<Value>;
  }

  const show = (key: string, value: unknown): void => state.set(atomOf({ key, initial: value }), value);

  return {
    atomOf,
    async load() {
      const contents = await shelf.readAll();
      unreadable = contents.unreadable;
      for (const [key, value] of contents.values) show(key, value);
    },
    async reread(keys) {
      for (const [key, value] of await shelf.reread(keys)) if (value !== undefined) show(key, value);
    },
    unreadableCount: () => unreadable.size,
    get: (slot) => state.get(atomOf(slot)),
    set(slot, update) {
      state.set(atomOf(slot), update);
      return inTurn(async () => {
        const damaged = unreadable.get(slot.key);
        if (damaged !== undefined) await shelf.write([`${slot.key}.damaged`, damaged]);
        await shelf.write([slot.key, state.get(atomOf(slot))]);
        unreadable.delete(slot.key);
      });
    },
  };
}
