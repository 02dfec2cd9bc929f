import type { Fields } from '@/src/contract/rows';
import { settleRecord } from '../survey/results';
import { lineageOf, type FieldValues, type FindRow, type RowState } from './edits';

/** A row's fields, with a record's results worked out again from its points and its project's origin. */
export function withDerived(row: RowState, find: FindRow): FieldValues {
  if (row.kind !== 'record') return row.fields;
  const project = lineageOf(row, find).find(({ kind }) => kind === 'project');
  const origin = (project?.fields as Fields<'project'> | undefined)?.origin ?? null;
  return settleRecord(row.fields as Fields<'record'>, origin);
}
