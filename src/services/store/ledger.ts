import { atom, type Atom } from 'jotai/vanilla';
import type { Edit, PulledRow, Stamp } from '@/src/contract/sync';
import type { QueuedEdit } from '@/src/domain/sync/queue';
import { takeTurns } from '../inTurn';
import type { AtomStore } from '../state';
import { openShelf, type KeyValueStore } from '../storage/shelf';
import { createReplica, type ConfirmedRow, type ReplicaView } from './replica';

/** How far this device has come in the server's history. */
export interface Progress {
  deviceId: string;
  /** The newest stamp in any reply. A server that lacks it has been restored from a backup. */
  newest: Stamp | null;
  /** The version after which the next page starts. */
  pulledTo: number;
  /** Where the last whole pull ended. The user has seen everything up to here. */
  cursor: Stamp | null;
  recovering: boolean;
  syncedAt: string | null;
}

/** The stored side of the store, which sync works on. Nothing shows before it is written. */
export interface Ledger extends ReplicaView {
  progressAtom: Atom<Progress>;
  unreadableCount(): number;
  /** Queues the edit that `draft` makes once all earlier writes are in. */
  append(draft: () => Promise<Pick<Edit, 'at' | 'changes'>>): Promise<void>;
  putEdit(edit: QueuedEdit): Promise<void>;
  /** With no code, the edit is sent again. */
  setRefusal(editId: string, code?: string): Promise<void>;
  removeEdits(ids: string[]): Promise<void>;
  confirm(page: PulledRow[]): Promise<void>;
  mark(progress: Partial<Progress>): Promise<void>;
  /** Takes in keys that another browser tab wrote. */
  reread(keys: string[]): Promise<void>;
}

export interface LedgerOptions {
  storage: KeyValueStore;
  prefix: string;
  state: AtomStore;
  newId(): string;
}

const PROGRESS = 'progress';

export async function openLedger({ storage, prefix, state, newId }: LedgerOptions): Promise<Ledger> {
  const editShelf = openShelf<QueuedEdit>(storage, `${prefix}edit/`);
  const rowShelf = openShelf<ConfirmedRow>(storage, `${prefix}row/`);
  const progressShelf = openShelf<Progress>(storage, `${prefix}sync/`);
  // The reverse of the order in which a pull writes them, so that one running in another tab hides nothing.
  const edits = await editShelf.readAll();
  const marks = await progressShelf.readAll();
  const rows = await rowShelf.readAll();

  const progress = marks.values.get(PROGRESS) ?? {
    deviceId: newId(),
    newest: null,
    pulledTo: 0,
    cursor: null,
    recovering: rows.values.size > 0,
    syncedAt: null,
  };
  // The server still has a row that is damaged here.
  const progressAtom = atom(rows.unreadable.size > 0 ? { ...progress, pulledTo: 0 } : progress);
  const { setRows, setEdits, ...view } = createReplica(state);
  const inTurn = takeTurns();

  async function writeEdit(edit: QueuedEdit): Promise<void> {
    await editShelf.write([edit.id, edit]);
    setEdits(new Map([[edit.id, edit]]));
  }

  async function writePage(page: PulledRow[]): Promise<void> {
    const kept = page.filter((row): row is ConfirmedRow => row.fields !== null);
    const entries = kept.map((row): [string, ConfirmedRow] => [row.id, row]);
    const erased = page.filter((row) => row.fields === null).map(({ id }) => id);
    // A displaced value is safe in its note before the row that held it is overwritten.
    await rowShelf.write(...entries.filter(([, row]) => row.kind === 'conflict'));
    await rowShelf.write(...entries.filter(([, row]) => row.kind !== 'conflict'));
    await rowShelf.remove(erased);
    for (const { id } of page) rows.unreadable.delete(id);
    setRows(
      new Map<string, ConfirmedRow | undefined>([
        ...entries,
        ...erased.map((id) => [id, undefined] as const),
      ]),
    );
  }

  /** One by one and oldest first: an old edit left behind alone would be replayed over newer values. */
  async function removeEdits(ids: string[]): Promise<void> {
    const removed = new Map<string, undefined>();
    try {
      for (const id of ids) {
        await editShelf.remove([id]);
        removed.set(id, undefined);
      }
    } finally {
      setEdits(removed);
    }
  }

  setRows(rows.values);
  setEdits(edits.values);

  return {
    ...view,
    progressAtom,
    unreadableCount: () => edits.unreadable.size + rows.unreadable.size,
    append: (draft) =>
      inTurn(async () => {
        const { at, changes } = await draft();
        if (changes.length === 0) return;
        const order = state.get(view.lastOrderAtom) + 1;
        await writeEdit({ id: newId(), order, at, seen: state.get(progressAtom).cursor, changes });
      }),
    putEdit: (edit) => inTurn(() => writeEdit(edit)),
    setRefusal: (editId, refusal) =>
      inTurn(async () => {
        const edit = state.get(view.queueAtom).find(({ id }) => id === editId);
        if (edit) await writeEdit({ ...edit, refusal });
      }),
    removeEdits: (ids) => inTurn(() => removeEdits(ids)),
    confirm: (page) => inTurn(() => writePage(page)),
    mark: (changed) =>
      inTurn(async () => {
        const next = { ...state.get(progressAtom), ...changed };
        await progressShelf.write([PROGRESS, next]);
        state.set(progressAtom, next);
      }),
    reread: (keys) =>
      inTurn(async () => {
        const changedEdits = await editShelf.reread(keys);
        const marked = (await progressShelf.reread(keys)).get(PROGRESS);
        setRows(await rowShelf.reread(keys));
        if (marked) state.set(progressAtom, marked);
        setEdits(changedEdits);
      }),
  };
}
