import { dequal } from 'dequal/lite';
import { atom, type Atom } from 'jotai/vanilla';
import type { ImageRef } from '@/src/contract/images';
import type { Stamp } from '@/src/contract/sync';
import { applyChange, type RowState } from '@/src/domain/sync/edits';
import { imagesOf } from '@/src/domain/sync/kinds';
import { inOrder, type QueuedEdit } from '@/src/domain/sync/queue';
import { createRowIndex, type Rows } from '@/src/domain/sync/rowIndex';
import type { AtomStore } from '../state';

export interface ConfirmedRow extends RowState {
  stamp: Stamp;
}

/** New values by id. Undefined removes one. */
type Updates<Value> = ReadonlyMap<string, Value | undefined>;

export interface ReplicaView {
  rows: Rows;
  /** It keeps its value when a pull merely confirms what was on show. */
  rowsAtom: Atom<Rows>;
  /** Oldest first. */
  queueAtom: Atom<readonly QueuedEdit[]>;
  /** Grows with each new edit. */
  lastOrderAtom: Atom<number>;
  /** Every image that a confirmed row or a queued edit names, in sight or not. */
  imagesAtom: Atom<readonly ImageRef[]>;
  confirmedRows(): ConfirmedRow[];
}

/** The store's content in memory: confirmed rows, the queue, and the rows that the two make together. */
export interface Replica extends ReplicaView {
  setRows(updates: Updates<ConfirmedRow>): void;
  setEdits(updates: Updates<QueuedEdit>): void;
}

const looksSame = (a: RowState, b: RowState): boolean =>
  a.updatedAt === b.updatedAt &&
  a.deletedAt === b.deletedAt &&
  a.createdAt === b.createdAt &&
  dequal(a.fields, b.fields);

export function createReplica(state: AtomStore): Replica {
  const index = createRowIndex();
  const confirmed = new Map<string, ConfirmedRow>();
  const queued = new Map<string, QueuedEdit>();
  const editsByRow = new Map<string, Set<QueuedEdit>>();
  const imagesByHolder = new Map<string, ImageRef[]>();
  const rowsAtom = atom<Rows>(index);
  const queuedAtom = atom({ queued });
  const heldImagesAtom = atom({ imagesByHolder });
  const lastOrderAtom = atom(0);
  const staleIds = new Set<string>();
  let imagesChanged = false;

  function replayed(id: string): RowState | undefined {
    let row: RowState | undefined = confirmed.get(id);
    for (const { changes, at } of [...(editsByRow.get(id) ?? [])].sort(inOrder)) {
      for (const change of changes) if (change.id === id) row = applyChange(row, change, at);
    }
    return row;
  }

  function holdImages(holderId: string, images: ImageRef[] = []): void {
    if (dequal(images, imagesByHolder.get(holderId) ?? [])) return;
    imagesByHolder.set(holderId, images);
    imagesChanged = true;
  }

  function publish(): void {
    let rowsChanged = false;
    for (const id of staleIds) {
      const row = replayed(id);
      const shown = index.stateOf(id);
      if (row && shown ? looksSame(row, shown) : row === shown) continue;
      if (row) index.put(row);
      else index.drop(id);
      rowsChanged = true;
    }
    staleIds.clear();
    if (rowsChanged) state.set(rowsAtom, { ...index });
    if (imagesChanged) state.set(heldImagesAtom, { imagesByHolder });
    imagesChanged = false;
  }

  function dequeue(edit: QueuedEdit): void {
    queued.delete(edit.id);
    for (const { id } of edit.changes) {
      editsByRow.get(id)?.delete(edit);
      staleIds.add(id);
    }
  }

  function enqueue(edit: QueuedEdit): void {
    queued.set(edit.id, edit);
    for (const { id } of edit.changes) {
      editsByRow.set(id, (editsByRow.get(id) ?? new Set<QueuedEdit>()).add(edit));
      staleIds.add(id);
    }
  }

  return {
    rows: index,
    rowsAtom,
    lastOrderAtom,
    queueAtom: atom((get) => [...get(queuedAtom).queued.values()].sort(inOrder)),
    imagesAtom: atom((get) => {
      const images = [...get(heldImagesAtom).imagesByHolder.values()].flat();
      return [...new Map(images.map((image) => [image.id, image])).values()];
    }),
    confirmedRows: () => [...confirmed.values()],
    setRows(updates) {
      for (const [id, row] of updates) {
        if (row) confirmed.set(id, row);
        else confirmed.delete(id);
        holdImages(id, row && imagesOf(row));
        staleIds.add(id);
      }
      publish();
    },
    setEdits(updates) {
      if (updates.size === 0) return;
      let lastOrder = state.get(lastOrderAtom);
      for (const [id, edit] of updates) {
        const old = queued.get(id);
        if (old) dequeue(old);
        if (edit) enqueue(edit);
        holdImages(id, edit?.changes.flatMap(imagesOf));
        lastOrder = Math.max(lastOrder, edit?.order ?? 0);
      }
      publish();
      state.set(queuedAtom, { queued });
      state.set(lastOrderAtom, lastOrder);
    },
  };
}
