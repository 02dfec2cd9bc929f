import type { Change } from '@/src/contract/sync';
import type { RowState } from './edits';
import { sortQueue, type QueuedEdit, type Refused } from './queue';
import type { Rows } from './rowIndex';
import { openConflicts, type Backlog, type Conflict } from './standing';

type Entry =
  | { type: 'refused'; key: string; refused: Refused }
  | { type: 'conflict'; key: string; conflict: Conflict }
  | { type: 'unsent'; key: string; edit: QueuedEdit };

export type AgendaItem = Entry | { type: 'heading'; key: Entry['type'] };

const headed = (entries: Entry[]): AgendaItem[] =>
  entries[0] ? [{ type: 'heading', key: entries[0].type }, ...entries] : [];

/** All that is not yet settled, the most pressing first. */
export function agendaOf({ rows, queue }: Backlog): AgendaItem[] {
  const sorted = sortQueue(queue);
  return [
    ...headed(sorted.refused.map((refused) => ({ type: 'refused', key: refused.edit.id, refused }))),
    ...headed(openConflicts(rows).map((conflict) => ({ type: 'conflict', key: conflict.note.id, conflict }))),
    ...headed(sorted.ready.reverse().map((edit) => ({ type: 'unsent', key: edit.id, edit }))),
  ];
}

/** Setting a project's origin, or restoring a parent, only accompanies what the user did. */
const isIncidental = (change: Change): boolean =>
  change.op === 'restore' || (change.op === 'update' && change.kind === 'project');

/** What an edit is mainly about. The row is rebuilt from the edit when the store no longer has it. */
export function subjectOf({ changes, at }: QueuedEdit, rows: Rows): { op: Change['op']; row: RowState } {
  const change = changes.reduce((main, next) =>
    isIncidental(main) && !isIncidental(next) && next.kind !== 'conflict' ? next : main,
  );
  const { op, kind, id } = change;
  const fields = 'fields' in change ? change.fields : {};
  return { op, row: rows.stateOf(id) ?? { kind, id, fields, createdAt: at, updatedAt: at, deletedAt: null } };
}
