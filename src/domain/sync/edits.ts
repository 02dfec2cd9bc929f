import type { Fields, RowKind } from '@/src/contract/rows';
import type { Change } from '@/src/contract/sync';
import { parentIdOf, parentLinks } from './kinds';

export type FieldValues = Record<string, unknown>;

/** What a feature asks the store to do to one row. */
export type Intent = {
  [Kind in RowKind]:
    | { op: 'create'; kind: Kind; id: string; fields: Fields<Kind> }
    | { op: 'update'; kind: Kind; id: string; fields: Partial<Fields<Kind>> }
    | { op: 'delete' | 'restore'; kind: Kind; id: string };
}[RowKind];

export interface RowState {
  kind: RowKind;
  id: string;
  fields: FieldValues;
  createdAt: string;
  updatedAt: string;
  /** Only the row that the user deleted is marked. Its children hide through it. */
  deletedAt: string | null;
}

export type FindRow = (id: string) => RowState | undefined;

export const pick = (fields: FieldValues, names: string[]): FieldValues =>
  Object.fromEntries(names.map((name) => [name, fields[name]]));

/** A row followed by its ancestors, as far as they are known. */
export function lineageOf(row: RowState | undefined, find: FindRow): RowState[] {
  if (!row) return [];
  const parentId = parentIdOf(row.kind, row.fields);
  const parent = parentId === null ? undefined : find(parentId);
  return parent?.kind === parentLinks[row.kind]?.kind ? [row, ...lineageOf(parent, find)] : [row];
}

/** A project's origin is set once, by the first edit that gives one. */
function withFields(row: RowState, fields: FieldValues): FieldValues {
  const settled = row.kind === 'project' && row.fields.origin ? { origin: row.fields.origin } : null;
  return { ...row.fields, ...fields, ...settled };
}

/**
 * Applying a change again gives the same row, so a queue can be replayed over rows that already hold it.
 * Creating a row that exists makes it live, which lets two devices derive the same id.
 */
export function applyChange(row: RowState | undefined, change: Change, at: string): RowState | undefined {
  if (change.op === 'create') {
    const { kind, id, fields, createdAt = at } = change;
    if (row) return { ...row, fields: withFields(row, fields), updatedAt: at, deletedAt: null };
    return { kind, id, fields, createdAt, updatedAt: at, deletedAt: null };
  }
  if (!row) return undefined;
  if (change.op === 'update') return { ...row, fields: withFields(row, change.fields), updatedAt: at };
  return { ...row, deletedAt: change.op === 'delete' ? (row.deletedAt ?? at) : null };
}
