import type { ImageRef } from '@/src/contract/images';
import type { Row, RowKind } from '@/src/contract/rows';
import { lineageOf, type RowState } from './edits';
import { imagesOf, parentLinks, rowKinds } from './kinds';
import type { QueuedEdit } from './queue';
import type { Rows } from './rowIndex';

/** How much has not reached the server, and how much waits for the user to look at it. */
export interface Standing {
  unsent: number;
  attention: number;
}

export interface Backlog {
  rows: Rows;
  queue: readonly QueuedEdit[];
  unsentImageIds: readonly string[];
}

export interface Conflict {
  note: Row<'conflict'>;
  row: RowState;
}

/** The conflicts over rows that the user can still see, newest first. */
export function openConflicts(rows: Rows): Conflict[] {
  return rows
    .list('conflict')
    .flatMap((note) => {
      const row = rows.stateOf(note.rowId);
      return row && rows.get(row.kind, row.id) ? [{ note, row }] : [];
    })
    .reverse();
}

function standingOf(edits: readonly QueuedEdit[], images: number, notes: number): Standing {
  return { unsent: edits.length + images, attention: edits.filter(({ refusal }) => refusal).length + notes };
}

export function overallStanding({ rows, queue, unsentImageIds }: Backlog): Standing {
  return standingOf(queue, unsentImageIds.length, openConflicts(rows).length);
}

function imagesUnder(rows: Rows, kind: RowKind, id: string): ImageRef[] {
  return rowKinds
    .filter((child) => parentLinks[child]?.kind === kind)
    .flatMap((child) =>
      rows
        .list(child, id)
        .flatMap((row) => [...imagesOf({ kind: child, fields: row }), ...imagesUnder(rows, child, row.id)]),
    );
}

export function projectStanding({ rows, queue, unsentImageIds }: Backlog, projectId: string): Standing {
  const isInside = (id: string): boolean =>
    lineageOf(rows.stateOf(id), rows.stateOf).at(-1)?.id === projectId;
  const images = new Set(
    unsentImageIds.length > 0 ? imagesUnder(rows, 'project', projectId).map(({ id }) => id) : [],
  );
  return standingOf(
    queue.filter(({ changes }) => changes.some(({ id }) => isInside(id))),
    unsentImageIds.filter((id) => images.has(id)).length,
    openConflicts(rows).filter(({ row }) => isInside(row.id)).length,
  );
}
