import type { Row, RowKind } from '@/src/contract/rows';
import type { RowState } from './edits';
import { parentIdOf } from './kinds';

/** The user's rows as screens see them. Results keep their identity until they change. */
export interface Rows {
  /** Undefined when the row is unknown or deleted, or lies under a deleted one. */
  get<Kind extends RowKind>(kind: Kind, id: string | null | undefined): Row<Kind> | undefined;
  /** The rows under one parent, oldest first. Kinds that have no parent take no id. */
  list<Kind extends RowKind>(kind: Kind, parentId?: string): readonly Row<Kind>[];
  /** The rows that were themselves deleted. */
  deleted(): RowState[];
  /** A row of any kind, deleted or not. */
  stateOf(id: string): RowState | undefined;
}

export interface RowIndex extends Rows {
  put(state: RowState): void;
  drop(id: string): void;
}

type AnyRow = Pick<RowState, 'id' | 'createdAt' | 'updatedAt'>;

interface Entry {
  state: RowState;
  row: AnyRow;
  parentId: string | null;
  siblings: Siblings;
}

interface Siblings {
  entries: Set<Entry>;
  sorted: AnyRow[] | null;
}

const NONE: readonly never[] = [];

function oldestFirst(a: AnyRow, b: AnyRow): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

export function createRowIndex(): RowIndex {
  const entries = new Map<string, Entry>();
  const families = new Map<string, Siblings>();

  function siblingsOf(kind: RowKind, parentId: string | null): Siblings {
    const key = `${kind}/${parentId}`;
    let siblings = families.get(key);
    if (!siblings) families.set(key, (siblings = { entries: new Set(), sorted: null }));
    return siblings;
  }

  function isVisible(id: string | null): boolean {
    if (id === null) return true;
    const entry = entries.get(id);
    return entry !== undefined && entry.state.deletedAt === null && isVisible(entry.parentId);
  }

  function drop(id: string): void {
    const entry = entries.get(id);
    if (!entry) return;
    entries.delete(id);
    entry.siblings.entries.delete(entry);
    entry.siblings.sorted = null;
  }

  return {
    drop,
    put(state) {
      const { kind, id, fields, createdAt, updatedAt } = state;
      drop(id);
      const parentId = parentIdOf(kind, fields);
      const siblings = siblingsOf(kind, parentId);
      const entry = {
        state,
        parentId,
        siblings,
        row: { ...fields, id, createdAt, updatedAt },
      };
      entries.set(id, entry);
      siblings.entries.add(entry);
      siblings.sorted = null;
    },
    get<Kind extends RowKind>(kind: Kind, id: string | null | undefined) {
      const entry = id ? entries.get(id) : undefined;
      return entry?.state.kind === kind && isVisible(entry.state.id) ? (entry.row as Row<Kind>) : undefined;
    },
    list<Kind extends RowKind>(kind: Kind, parentId: string | null = null) {
      if (!isVisible(parentId)) return NONE;
      const siblings = siblingsOf(kind, parentId);
      siblings.sorted ??= [...siblings.entries]
        .filter((entry) => entry.state.deletedAt === null)
        .map((entry) => entry.row)
        .sort(oldestFirst);
      return siblings.sorted as Row<Kind>[];
    },
    deleted: () =>
      [...entries.values()]
        .map((entry) => entry.state)
        .filter(({ kind, deletedAt }) => deletedAt !== null && kind !== 'conflict'),
    stateOf: (id) => entries.get(id)?.state,
  };
}
