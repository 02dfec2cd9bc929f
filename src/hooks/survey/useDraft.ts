import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nextName } from '@/src/domain/survey/revisions';
import { changeDraft, dropDraft, saveDraft } from '@/src/services/survey/drafts';
import type { Draft } from '@/src/services/survey/slots';
import { useConfirm } from '../useConfirm';
import { useRows } from '../useRows';
import { useAccount } from '../useServices';
import { useUnsavedDrafts } from './useUnsavedDrafts';

export interface OpenDraft {
  draft: Draft;
  /** Earlier unsaved work of the same screen, the latest first. */
  offers: Draft[];
  change(change: (draft: Draft) => Partial<Draft>): Promise<Draft>;
  open(id: string): void;
  /** Asks first. */
  discard(offer: Draft): Promise<void>;
  /** Turns the draft into a record, and opens an empty one. */
  saveTo(buildingId: string): Promise<void>;
}

/** A draft that starts empty, and is written to the device at every change. */
export function useDraft({ type, axis, buildingId }: Pick<Draft, 'type' | 'axis' | 'buildingId'>): OpenDraft {
  const { t } = useTranslation('survey');
  const account = useAccount();
  const rows = useRows();
  const confirm = useConfirm();
  const drafts = useUnsavedDrafts();
  const [id, setId] = useState(account.newId);
  // Once the draft is a record, whichever screen or tab saved it, new points start another.
  if (rows.stateOf(id)) setId(account.newId());
  const blank = useMemo(
    () => ({ id, type, axis, buildingId, points: [], checks: [] }),
    [id, type, axis, buildingId],
  );
  const draft = drafts.find((stored) => stored.id === id) ?? blank;
  const isOfThisScreen = (other: Draft): boolean => (other.type === 'stakeout') === (type === 'stakeout');

  return {
    draft,
    offers: drafts.filter((other) => other !== draft && isOfThisScreen(other)),
    change: (change) => changeDraft(account.saved, blank, change),
    open: setId,
    async discard(offer) {
      const confirmed = await confirm({
        title: t('draft.discard_title', { count: offer.points.length }),
        message: t('draft.discard_message'),
        confirmLabel: t('draft.discard'),
        destructive: true,
      });
      if (confirmed) await dropDraft(account.saved, offer.id);
    },
    saveTo(chosenId) {
      const name = nextName(`${t(`types.${draft.type}`)} `, account.store.rows.list('record', chosenId));
      return saveDraft(account, { ...draft, buildingId: chosenId, name });
    },
  };
}
