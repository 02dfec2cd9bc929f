import type { Edit, Offer } from '@/src/contract/sync';
import type { RowState } from './edits';
import { rowKinds } from './kinds';

/** The rows to give back to a restored server, parents first. A note that the user has dealt with is left out. */
export function inOfferOrder<Row extends RowState>(rows: Row[]): Row[] {
  const wanted = rows.filter(({ kind, deletedAt }) => kind !== 'conflict' || deletedAt === null);
  return rowKinds.flatMap((kind) => wanted.filter((row) => row.kind === kind));
}

/** An offered row comes back live, since the restored server cannot tell what its deleter had seen. */
export function offerAsEdit({ kind, id, fields, createdAt, updatedAt }: Offer, editId: string): Edit {
  return { id: editId, at: updatedAt, seen: null, changes: [{ op: 'create', kind, id, fields, createdAt }] };
}
