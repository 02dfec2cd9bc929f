import { dequal } from 'dequal/lite';
import type { Fields, RowKind, rowSchemas } from '@/src/contract/rows';
import type { Change, Edit } from '@/src/contract/sync';
import { CodedError } from '../errors';
import { withDerived } from './derived';
import { applyChange, lineageOf, pick, type FieldValues, type FindRow, type RowState } from './edits';
import { parentIdOf } from './kinds';

/** What the server holds when an edit arrives. */
export interface Ground {
  /** The rows that the edit names, with their ancestors. */
  rows: Map<string, RowState>;
  erased: Set<string>;
  /** The rows that the edit deletes, in which another device has worked unseen. */
  contested: Set<string>;
  /** The database's time. A delete expires by it, never by a device's clock. */
  now: string;
  /** After a restore, a row can come back before its parent, which another device holds. */
  takesOrphans: boolean;
  schemas: typeof rowSchemas;
}

export interface Outcome {
  changed: RowState[];
  notes: Fields<'conflict'>[];
}

type Write = Extract<Change, { fields: FieldValues }>;

const isBlank = (value: unknown): boolean => value === undefined || value === null || value === '';

/** Decides what an edit does to the server's rows. It throws when the edit is refused. */
export function settle(edit: Edit, ground: Ground): Outcome {
  const changed = new Map<string, RowState>();
  const notes: Outcome['notes'] = [];
  const find: FindRow = (id) => changed.get(id) ?? ground.rows.get(id);
  const missing = (id: string): CodedError =>
    new CodedError(ground.erased.has(id) ? 'sync.erased' : 'sync.missing');

  function note(cause: Fields<'conflict'>['cause'], rowId: string, displaced: FieldValues = {}): void {
    notes.push({ cause, rowId, displaced });
  }

  function apply(change: Change, at: string): void {
    const row = applyChange(find(change.id), change, at);
    if (row) changed.set(row.id, row);
  }

  function checked(kind: RowKind, fields: FieldValues): FieldValues | undefined {
    return ground.schemas[kind].safeParse(fields).data;
  }

  /** The author's results may rest on an origin that lost to another, and that alone is no conflict. */
  function seenBy(change: Write, current: RowState): FieldValues {
    if (change.op === 'create') return {};
    const fields = checked(change.kind, { ...current.fields, ...change.before });
    return fields ? withDerived({ ...current, fields }, find) : change.before;
  }

  function noteDisplaced(change: Write, current: RowState, fields: FieldValues): void {
    const held = current.fields;
    const seen = seenBy(change, current);
    const given = withDerived({ ...current, fields }, find);
    const names = Object.keys(change.fields).filter(
      (name) => !isBlank(held[name]) && !dequal(held[name], given[name]) && !dequal(held[name], seen[name]),
    );
    const lost = names.filter((name) => change.kind !== 'project' || name !== 'origin');
    if (lost.length < names.length) note('origin', change.id, { origin: given.origin });
    if (lost.length > 0) note('overwritten', change.id, pick(held, lost));
  }

  function write(change: Write, current: RowState | undefined): void {
    const fields = checked(change.kind, { ...current?.fields, ...change.fields });
    // A field that this server does not know would otherwise be dropped in silence.
    if (!fields || Object.keys(change.fields).some((name) => !(name in fields))) {
      throw new CodedError('sync.invalid');
    }
    if (current) noteDisplaced(change, current, fields);
    apply({ ...change, fields }, edit.at);
  }

  /** Work must be visible: it needs its parent, and it brings back whatever was deleted above it. */
  function keepInSight(row: RowState): void {
    const lineage = lineageOf(row, find);
    const parentId = parentIdOf(row.kind, row.fields);
    if (parentId !== null && lineage.length === 1) {
      if (find(parentId)) throw new CodedError('sync.invalid');
      if (!ground.takesOrphans || ground.erased.has(parentId)) throw missing(parentId);
    }
    changed.set(row.id, { ...row, fields: withDerived(row, find) });
    for (const { kind, id, deletedAt } of lineage) {
      if (deletedAt === null || deletedHere.has(id)) continue;
      apply({ op: 'restore', kind, id }, edit.at);
      note('revived', id);
    }
  }

  const deletedHere = new Set<string>();
  for (const change of edit.changes) {
    const current = find(change.id);
    if (current && current.kind !== change.kind) throw new CodedError('sync.invalid');
    if (change.op === 'delete') {
      if (current?.deletedAt === null && ground.contested.has(change.id)) note('declined', change.id);
      else apply(change, ground.now);
      deletedHere.add(change.id);
    } else if (!current && change.op !== 'create') throw missing(change.id);
    else if ('fields' in change) write(change, current);
    else apply(change, edit.at);
  }
  for (const id of workedOn(edit)) {
    const row = find(id);
    if (row) keepInSight(row);
  }
  return { changed: [...changed.values()], notes };
}

/** The rows that an edit makes, changes or restores. */
export function workedOn({ changes }: Edit): string[] {
  return [...new Set(changes.filter(({ op }) => op !== 'delete').map(({ id }) => id))];
}
