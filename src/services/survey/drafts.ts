import type { AccountCore } from '../core';
import type { SavedValues } from '../storage/savedValues';
import { writeRecord } from './records';
import { DRAFTS, draftSlot, type Draft } from './slots';

/** Changes the stored draft that has `blank`'s id, or starts one from `blank`. A draft with no points is not kept. */
export async function changeDraft(
  saved: SavedValues,
  blank: Draft,
  change: (draft: Draft) => Partial<Draft>,
): Promise<Draft> {
  const slot = draftSlot(blank.id);
  const before = saved.get(slot) ?? blank;
  const after = { ...before, ...change(before) };
  await saved.set(slot, after.points.length > 0 ? after : undefined);
  return after;
}

export function dropDraft(saved: SavedValues, id: string): Promise<void> {
  return saved.set(draftSlot(id), undefined);
}

/** The draft goes only once its record is written, and with it any that a kill left beside its record. */
export async function saveDraft(
  { state, store, saved }: Pick<AccountCore, 'state' | 'store' | 'saved'>,
  draft: Draft & { buildingId: string; name: string },
): Promise<void> {
  await writeRecord(store, 'create', draft.id, draft);
  const spent = state.get(saved.familyOf<Draft>(DRAFTS)).filter(({ id }) => store.rows.stateOf(id));
  await Promise.all(spent.map(({ id }) => dropDraft(saved, id)));
}
