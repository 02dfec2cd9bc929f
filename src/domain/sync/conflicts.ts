import type { Position } from '@/src/contract/common';
import { horizontalDistance } from '../geodesy/lines';
import { lengthOf, NAME_LENGTH } from '../text/limits';
import type { Intent } from './edits';
import type { Conflict } from './standing';

/** These follow from a record's points or a chosen date's payload, so they are no choice of their own. */
const RESULT_FIELDS = ['areaM2', 'heightDiffM', 'slopeDeg', 'date'];

export function contestedFields({ note }: Conflict): string[] {
  return Object.keys(note.displaced).filter((name) => !RESULT_FIELDS.includes(name));
}

export function holdsPoints({ note }: Conflict): boolean {
  return 'points' in note.displaced || 'checks' in note.displaced;
}

/** From the origin that a device had set to the one that the project has. */
export function originShiftM({ note, row }: Conflict): number {
  const [lost, kept] = [note.displaced.origin, row.fields.origin] as (Position | undefined)[];
  return lost && kept ? horizontalDistance(kept, lost) : 0;
}

export function dismissing({ note }: Conflict): Intent[] {
  return [{ op: 'delete', kind: 'conflict', id: note.id }];
}

export function restoring(conflict: Conflict): Intent[] {
  const { kind, id } = conflict.row;
  return [{ op: 'update', kind, id, fields: conflict.note.displaced } as Intent, ...dismissing(conflict)];
}

/** Saves the displaced measurement as a record of its own. */
export function keepingBoth(conflict: Conflict, id: string, nameSuffix: string): Intent[] {
  const fields = { ...conflict.row.fields, ...conflict.note.displaced } as Conflict['row']['fields'];
  const stem = Array.from(String(fields.name)).slice(0, NAME_LENGTH - lengthOf(nameSuffix) - 1);
  const copy = {
    op: 'create',
    kind: 'record',
    id,
    fields: { ...fields, name: `${stem.join('')} ${nameSuffix}` },
  };
  return [copy as Intent, ...dismissing(conflict)];
}
