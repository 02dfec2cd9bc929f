import { lineageOf, type RowState } from '../sync/edits';
import { KEEP_DELETED_DAYS } from '../sync/limits';
import type { Rows } from '../sync/rowIndex';

const DAY_MS = 86_400_000;

export interface DeletedRow {
  row: RowState;
  /** Its project, then its building. */
  ancestors: RowState[];
  daysLeft: number;
}

/**
 * What can still be restored, the last deleted first. The server decides when a row is erased, so a
 * wrong clock here hides nothing. A favourite is only a switch, and is left out.
 */
export function recentlyDeleted(rows: Rows, now: number): DeletedRow[] {
  return rows
    .deleted()
    .filter(({ kind }) => kind !== 'favorite')
    .map((row) => ({ row, ageMs: now - Date.parse(row.deletedAt ?? '') }))
    .sort((a, b) => a.ageMs - b.ageMs)
    .map(({ row, ageMs }) => ({
      row,
      ancestors: lineageOf(row, rows.stateOf).slice(1).reverse(),
      daysLeft: Math.max(0, KEEP_DELETED_DAYS - Math.floor(Math.max(0, ageMs) / DAY_MS)),
    }));
}
