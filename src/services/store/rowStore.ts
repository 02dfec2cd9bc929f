import { atom, type Atom } from 'jotai/vanilla';
import type { Fields, RowKind } from '@/src/contract/rows';
import { applyChange, type Edit, type Intent, type RowState } from '@/src/domain/sync/edits';
import { createRowIndex, type Rows } from '@/src/domain/sync/rowIndex';
import { loadContract } from '../contract';
import { takeTurns } from '../inTurn';
import type { AtomStore } from '../state';
import { openShelf, type KeyValueStore } from '../storage/shelf';
import { changesFor } from './changes';

/** One user's data: confirmed rows, with the queue of unsent edits replayed on top. */
export interface RowStore {
  /** Holds a new object after each change. */
  rowsAtom: Atom<Rows>;
  rows: Rows;
  unreadableCount(): number;
  /** Saves one action as one edit. It resolves only after the write, and nothing shows before then. */
  save(...intents: Intent[]): Promise<void>;
  /** Resolves to the new row's id. */
  create<Kind extends RowKind>(kind: Kind, fields: Fields<Kind>): Promise<string>;
  update<Kind extends RowKind>(kind: Kind, id: string, fields: Partial<Fields<Kind>>): Promise<void>;
  remove(kind: RowKind, id: string): Promise<void>;
  restore(kind: RowKind, id: string): Promise<void>;
}

export interface RowStoreOptions {
  storage: KeyValueStore;
  prefix: string;
  state: AtomStore;
  newId(): string;
}

export async function openRowStore({ storage, prefix, state, newId }: RowStoreOptions): Promise<RowStore> {
  const editShelf = openShelf<Edit>(storage, `${prefix}edit/`);
  const rowShelf = openShelf<RowState>(storage, `${prefix}row/`);
  const index = createRowIndex();
  const rowsAtom = atom<Rows>(index);
  const inTurn = takeTurns();
  let lastOrder = 0;

  function replay({ order, at, changes }: Edit): void {
    lastOrder = order;
    for (const change of changes) {
      const row = applyChange(index.stateOf(change.id), change, at);
      if (row) index.put(row);
    }
  }

  const queued = await editShelf.readAll();
  const confirmed = await rowShelf.readAll();
  confirmed.values.forEach(index.put);
  [...queued.values.values()].sort((a, b) => a.order - b.order).forEach(replay);

  const save = (...intents: Intent[]): Promise<void> =>
    inTurn(async () => {
      const changes = changesFor(intents, index, await loadContract());
      if (changes.length === 0) return;
      const edit: Edit = { id: newId(), order: lastOrder + 1, at: new Date().toISOString(), changes };
      await editShelf.write([edit.id, edit]);
      replay(edit);
      state.set(rowsAtom, { ...index });
    });

  return {
    rowsAtom,
    rows: index,
    unreadableCount: () => queued.unreadable.size + confirmed.unreadable.size,
    save,
    async create(kind, fields) {
      const id = newId();
      await save({ op: 'create', kind, id, fields } as Intent);
      return id;
    },
    update: (kind, id, fields) => save({ op: 'update', kind, id, fields } as Intent),
    remove: (kind, id) => save({ op: 'delete', kind, id }),
    restore: (kind, id) => save({ op: 'restore', kind, id }),
  };
}
