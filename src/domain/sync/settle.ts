import { dequal } from 'dequal/lite';
import type { Fields, rowSchemas } from '@/src/contract/rows';
import type { Change, Edit } from '@/src/contract/sync';
import { CodedError } from '../errors';
import { withDerived } from './derived';
import { applyChange, lineageOf, pick, type FieldValues, type FindRow, type RowState } from './edits';
import { parentIdOf, withCompanions } from './kinds';

/** What the server holds when an edit arrives. */
export interface Ground {
  /** The rows that the edit names, with their ancestors. */
  rows: Map<string, RowState>;
  erased: Set<string>;
  /** The rows that the edit deletes, in which another device has worked unseen. */
  contested: Set<string>;
  /** The database's time. A delete expires by it, never by a device's clock. */
  now: string;
  /** The edit gives a row back to a restored server. Its parent may come later, from another device. */
  offered: boolean;
  schemas: typeof rowSchemas;
}

export interface Outcome {
  changed: RowState[];
  notes: Fields<'conflict'>[];
}

type Write = Extract<Change, { fields: FieldValues }>;

const isBlank = (value: unknown): boolean => value === undefined || value === null || value === '';

/** A field that this server does not know is refused, not dropped in silence. */
function accepted(change: Write, parsed: FieldValues | undefined): FieldValues {
  if (parsed && Object.keys(change.fields).every((name) => Object.hasOwn(parsed, name))) return parsed;
  throw new CodedError('sync.invalid');
}

/** Decides what an edit does to the server's rows. It throws when the edit is refused. */
export function settle(edit: Edit, ground: Ground): Outcome {
  const changed = new Map<string, RowState>();
  const notes: Outcome['notes'] = [];
  const deletedHere = new Set(edit.changes.filter(({ op }) => op === 'delete').map(({ id }) => id));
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

  /**
   * Fields as they are compared: with results that rest on no project's origin, since each device may
   * have known another. Undefined when the schema rejects them.
   */
  function normalised(row: RowState, given: FieldValues): FieldValues | undefined {
    const fields = ground.schemas[row.kind].safeParse({ ...row.fields, ...given }).data;
    return fields && withDerived({ ...row, fields }, () => undefined);
  }

  function overwrite(change: Write, current: RowState): void {
    const names = Object.keys(change.fields);
    const given = accepted(change, normalised(current, change.fields));
    const seen = change.op === 'update' ? (normalised(current, pick(change.before, names)) ?? {}) : {};
    const held = normalised(current, {}) ?? current.fields;
    const edited = names.filter((name) => !dequal(given[name], seen[name]));
    const meant = withCompanions(change.kind, edited);
    const clashing = meant.filter(
      (name) => !isBlank(held[name]) && !dequal(held[name], given[name]) && !dequal(held[name], seen[name]),
    );
    // An origin is the one field where the earlier arrival wins.
    const displaced = clashing.filter((name) => change.kind !== 'project' || name !== 'origin');
    if (displaced.length < clashing.length) note('origin', change.id, { origin: given.origin });
    const lost = pick(current.fields, withCompanions(change.kind, displaced));
    if (displaced.length > 0) note(ground.offered ? 'recovered' : 'overwritten', change.id, lost);
    apply({ ...change, fields: pick(given, meant) }, edit.at);
  }

  function write(change: Write, current: RowState | undefined): void {
    if (current) return overwrite(change, current);
    const fields = accepted(change, ground.schemas[change.kind].safeParse(change.fields).data);
    apply({ ...change, fields }, edit.at);
  }

  /** Work must be visible: it needs its parent, and it brings back whatever was deleted above it. */
  function keepInSight(row: RowState): void {
    const lineage = lineageOf(row, find);
    const parentId = parentIdOf(row.kind, row.fields);
    if (parentId !== null && lineage.length === 1) {
      if (find(parentId)) throw new CodedError('sync.invalid');
      if (!ground.offered || ground.erased.has(parentId)) throw missing(parentId);
    }
    changed.set(row.id, { ...row, fields: withDerived(row, find) });
    for (const { kind, id, deletedAt } of lineage) {
      if (deletedAt === null || deletedHere.has(id)) continue;
      apply({ op: 'restore', kind, id }, edit.at);
      note('revived', id);
    }
  }

  for (const change of edit.changes) {
    const current = find(change.id);
    if (current && current.kind !== change.kind) throw new CodedError('sync.invalid');
    if (change.op === 'delete') {
      if (current?.deletedAt === null && ground.contested.has(change.id)) note('declined', change.id);
      else apply(change, ground.now);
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
