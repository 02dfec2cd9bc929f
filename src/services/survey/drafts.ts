import { CodedError } from '@/src/domain/errors';
import { UNSAVED_POINTS } from '@/src/domain/survey/limits';
import type { AccountCore } from '../core';
import type { SavedValues } from '../storage/savedValues';
import { writeRecord } from './records';
import { draftsSlot, type Draft } from './slots';

/** Changes the stored draft that has `blank`'s id, or starts one from `blank`. A draft with no points is not kept. */
export async function changeDraft(
  saved: SavedValues,
  blank: Draft,
  change: (draft: Draft) => Partial<Draft>,
): Promise<Draft> {
  const drafts = saved.get(draftsSlot);
  const before = drafts.find(({ id }) => id === blank.id) ?? blank;
  const after = { ...before, ...change(before) };
  const kept = [after, ...drafts.filter((draft) => draft !== before)].filter(
    ({ points }) => points.length > 0,
  );
  if (kept.reduce((count, { points }) => count + points.length, 0) > UNSAVED_POINTS) {
    throw new CodedError('survey.too_many_unsaved', { limit: UNSAVED_POINTS });
  }
  await saved.set(draftsSlot, kept);
  return after;
}

export function dropDraft(saved: SavedValues, id: string): Promise<void> {
  return saved.set(draftsSlot, (drafts) => drafts.filter((draft) => draft.id !== id));
}

/** The draft goes only once its record is written. */
export async function saveDraft(
  { store, saved }: Pick<AccountCore, 'store' | 'saved'>,
  draft: Draft & { buildingId: string; name: string },
): Promise<void> {
  await writeRecord(store, 'create', draft.id, draft);
  await saved.set(draftsSlot, (drafts) => drafts.filter(({ id }) => !store.rows.stateOf(id)));
}
