import type { Fields } from '@/src/contract/rows';
import { settleRecord } from '../survey/results';
import { lineageOf, type FieldValues, type FindRow, type RowState } from './edits';

/** A row's fields, with those that follow from others worked out again: a record's results, a chosen date's day. */
export function withDerived(row: RowState, find: FindRow): FieldValues {
  if (row.kind === 'chosenDate') {
    return { ...row.fields, date: (row.fields as Fields<'chosenDate'>).payload.almanac.day };
  }
  if (row.kind !== 'record') return row.fields;
  const project = lineageOf(row, find).find(({ kind }) => kind === 'project');
  const origin = (project?.fields as Fields<'project'> | undefined)?.origin ?? null;
  return settleRecord(row.fields as Fields<'record'>, origin);
}
