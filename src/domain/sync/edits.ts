import type { Fields, RowKind } from '@/src/contract/rows';

export type FieldValues = Record<string, unknown>;

/** What a feature asks the store to do to one row. */
export type Intent = {
  [Kind in RowKind]:
    | { op: 'create'; kind: Kind; id: string; fields: Fields<Kind> }
    | { op: 'update'; kind: Kind; id: string; fields: Partial<Fields<Kind>> }
    | { op: 'delete' | 'restore'; kind: Kind; id: string };
}[RowKind];

/** An intent as it is queued. `before` holds the values that its author saw. */
export type Change =
  | { op: 'create'; kind: RowKind; id: string; fields: FieldValues }
  | { op: 'update'; kind: RowKind; id: string; fields: FieldValues; before: FieldValues }
  | { op: 'delete' | 'restore'; kind: RowKind; id: string };

/** One action of the user's. It is written, sent and applied whole. */
export interface Edit {
  id: string;
  order: number;
  at: string;
  changes: Change[];
}

export interface RowState {
  kind: RowKind;
  id: string;
  fields: FieldValues;
  createdAt: string;
  updatedAt: string;
  /** Only the row that the user deleted is marked. Its children hide through it. */
  deletedAt: string | null;
}

/** A project's origin is set once, by the first edit that gives one. */
function withFields(row: RowState, fields: FieldValues): FieldValues {
  const settled = row.kind === 'project' && row.fields.origin ? { origin: row.fields.origin } : null;
  return { ...row.fields, ...fields, ...settled };
}

/** Applying a change again gives the same row, so a queue can be replayed over rows that already hold it. */
export function applyChange(row: RowState | undefined, change: Change, at: string): RowState | undefined {
  if (change.op === 'create') {
    const { kind, id, fields } = change;
    return row ?? { kind, id, fields, createdAt: at, updatedAt: at, deletedAt: null };
  }
  if (!row) return undefined;
  if (change.op === 'update') return { ...row, fields: withFields(row, change.fields), updatedAt: at };
  return { ...row, deletedAt: change.op === 'delete' ? at : null };
}
