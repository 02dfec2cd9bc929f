import { atom, type Atom } from 'jotai/vanilla';
import { takeTurns } from '../inTurn';
import type { AtomStore } from '../state';
import { openShelf, type KeyValueStore } from './shelf';

/** Names a small value that stays on this device and does not sync: a setting, a draft, a cart. */
export interface Slot<Value> {
  /** `feature.name`, or `feature.name/id` for one of a family. It is part of the stored format. */
  key: string;
  initial: Value;
}

export type Update<Value> = Value | ((current: Value) => Value);

export interface SavedValues {
  load(): Promise<void>;
  /** Takes in keys that another browser tab wrote or removed. */
  reread(keys: string[]): Promise<void>;
  unreadableCount(): number;
  atomOf<Value>(slot: Slot<Value>): Atom<Value>;
  /** The values of all the slots named `family/id`. */
  familyOf<Value>(family: string): Atom<Value[]>;
  get<Value>(slot: Slot<Value>): Value;
  /** Shows the new value at once. Resolves when it is written, and rejects if that fails. Undefined removes it. */
  set<Value>(slot: Slot<Value>, update: Update<Value>): Promise<void>;
}

export function createSavedValues(storage: KeyValueStore, prefix: string, state: AtomStore): SavedValues {
  const shelf = openShelf<unknown>(storage, prefix);
  const storedAtom = atom<ReadonlyMap<string, unknown>>(new Map());
  const views = new Map<string, Atom<unknown>>();
  const inTurn = takeTurns();
  let unreadable = new Map<string, string>();

  function viewOf<Value>(name: string, pick: (stored: ReadonlyMap<string, unknown>) => unknown): Atom<Value> {
    let view = views.get(name);
    if (!view) views.set(name, (view = atom((get) => pick(get(storedAtom)))));
    return view as Atom<Value>;
  }

  function show(values: Iterable<[string, unknown]>): void {
    const merged = new Map([...state.get(storedAtom), ...values]);
    state.set(storedAtom, new Map([...merged].filter(([, value]) => value !== undefined)));
  }

  const atomOf = <Value>({ key, initial }: Slot<Value>): Atom<Value> =>
    viewOf(key, (stored) => (stored.has(key) ? stored.get(key) : initial));

  return {
    atomOf,
    familyOf: (family) =>
      viewOf(`${family}/`, (stored) =>
        [...stored].filter(([key]) => key.startsWith(`${family}/`)).map(([, value]) => value),
      ),
    async load() {
      const contents = await shelf.readAll();
      unreadable = contents.unreadable;
      show(contents.values);
    },
    async reread(keys) {
      const changed = await shelf.reread(keys);
      if (changed.size > 0) show(changed);
    },
    unreadableCount: () => unreadable.size,
    get: (slot) => state.get(atomOf(slot)),
    set(slot, update) {
      const { key } = slot;
      show([[key, update instanceof Function ? update(state.get(atomOf(slot))) : update]]);
      return inTurn(async () => {
        const damaged = unreadable.get(key);
        if (damaged !== undefined) await shelf.write([`damaged/${key}`, damaged]);
        const value = state.get(storedAtom).get(key);
        await (value === undefined ? shelf.remove([key]) : shelf.write([key, value]));
        unreadable.delete(key);
      });
    },
  };
}
