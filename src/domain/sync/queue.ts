import type { Change, Edit } from '@/src/contract/sync';
import { CodedError } from '../errors';
import { parentIdOf } from './kinds';
import { BATCH_BYTES, EDITS_PER_PUSH } from './limits';

/** An edit that no pull has confirmed yet. */
export interface QueuedEdit extends Edit {
  order: number;
  /** The error code that it was refused with. It stays until the user retries or discards the edit. */
  refusal?: string;
}

export interface Refused {
  edit: QueuedEdit;
  error: CodedError;
  /** Later edits that build on it. */
  waiting: QueuedEdit[];
}

export interface SortedQueue {
  ready: QueuedEdit[];
  refused: Refused[];
}

/** Two browser tabs can give the same number to edits that know nothing of each other. */
export function inOrder(a: QueuedEdit, b: QueuedEdit): number {
  return a.order - b.order || (a.id < b.id ? -1 : 1);
}

function sets(change: Change): string[] {
  if (change.op === 'create') return [change.id];
  const parts = change.op === 'update' ? Object.keys(change.fields) : ['deleted'];
  return parts.map((part) => `${change.id}/${part}`);
}

function needs(change: Change): string[] {
  const parentId = 'fields' in change ? parentIdOf(change.kind, change.fields) : null;
  return [change.id, ...sets(change), ...(parentId === null ? [] : [parentId])];
}

/** An edit waits behind a refused one that makes its row or its parent, or sets the same field. The rest go on. */
export function sortQueue(queue: readonly QueuedEdit[]): SortedQueue {
  const sorted: SortedQueue = { ready: [], refused: [] };
  const holders = new Map<string, Refused>();
  const holderOf = ({ changes }: QueuedEdit): Refused | undefined =>
    holders.get(changes.flatMap(needs).find((key) => holders.has(key)) ?? '');

  for (const edit of queue) {
    let holder = holders.size > 0 ? holderOf(edit) : undefined;
    if (edit.refusal)
      sorted.refused.push((holder = { edit, error: new CodedError(edit.refusal), waiting: [] }));
    else (holder?.waiting ?? sorted.ready).push(edit);
    if (holder) for (const key of edit.changes.flatMap(sets)) holders.set(key, holder);
  }
  return sorted;
}

/** As many of the first items as make one push. */
export function firstBatch<Item>(items: readonly Item[]): Item[] {
  const batch: Item[] = [];
  let size = 0;
  for (const item of items) {
    size += JSON.stringify(item).length;
    if (batch.length === EDITS_PER_PUSH || (batch.length > 0 && size > BATCH_BYTES)) break;
    batch.push(item);
  }
  return batch;
}
