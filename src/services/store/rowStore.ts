import type { Atom } from 'jotai/vanilla';
import type { Fields, RowKind } from '@/src/contract/rows';
import type { Intent } from '@/src/domain/sync/edits';
import type { Rows } from '@/src/domain/sync/rowIndex';
import { loadContract } from '../contract';
import { changesFor } from './changes';
import { openLedger, type Ledger, type LedgerOptions } from './ledger';

/** One user's data: confirmed rows, with the queue of unsent edits replayed on top. */
export interface RowStore {
  /** Holds a new object after each change. */
  rowsAtom: Atom<Rows>;
  rows: Rows;
  /** For sync alone. */
  ledger: Ledger;
  unreadableCount(): number;
  /** Saves one action as one edit. It resolves only after the write, and nothing shows before then. */
  save(...intents: Intent[]): Promise<void>;
  /** Resolves to the new row's id. */
  create<Kind extends RowKind>(kind: Kind, fields: Fields<Kind>): Promise<string>;
  update<Kind extends RowKind>(kind: Kind, id: string, fields: Partial<Fields<Kind>>): Promise<void>;
  remove(kind: RowKind, id: string): Promise<void>;
  restore(kind: RowKind, id: string): Promise<void>;
}

export async function openRowStore(options: LedgerOptions): Promise<RowStore> {
  const ledger = await openLedger(options);
  const { rows, rowsAtom, unreadableCount } = ledger;

  const save = (...intents: Intent[]): Promise<void> =>
    ledger.append(async () => {
      const at = new Date().toISOString();
      return { at, changes: changesFor(intents, rows, await loadContract(), at) };
    });

  return {
    rowsAtom,
    rows,
    ledger,
    unreadableCount,
    save,
    async create(kind, fields) {
      const id = options.newId();
      await save({ op: 'create', kind, id, fields } as Intent);
      return id;
    },
    update: (kind, id, fields) => save({ op: 'update', kind, id, fields } as Intent),
    remove: (kind, id) => save({ op: 'delete', kind, id }),
    restore: (kind, id) => save({ op: 'restore', kind, id }),
  };
}
