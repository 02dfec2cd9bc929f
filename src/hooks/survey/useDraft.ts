import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nextName } from '@/src/domain/survey/revisions';
import { changeDraft, dropDraft, saveDraft } from '@/src/services/survey/drafts';
import { draftsSlot, type Draft } from '@/src/services/survey/slots';
import { useConfirm } from '../useConfirm';
import { useRows } from '../useRows';
import { useSaved } from '../useSaved';
import { useAccount } from '../useServices';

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
  const [drafts] = useSaved(draftsSlot);
  const [id, setId] = useState(account.newId);
  const blank = useMemo(
    () => ({ id, type, axis, buildingId, points: [], checks: [] }),
    [id, type, axis, buildingId],
  );
  const draft = drafts.find((stored) => stored.id === id) ?? blank;
  const isOfThisScreen = (other: Draft): boolean => (other.type === 'stakeout') === (type === 'stakeout');

  return {
    draft,
    offers: drafts.filter((other) => other !== draft && isOfThisScreen(other) && !rows.stateOf(other.id)),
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
    async saveTo(chosenId) {
      const name = nextName(`${t(`types.${draft.type}`)} `, account.store.rows.list('record', chosenId));
      try {
        await saveDraft(account, { ...draft, buildingId: chosenId, name });
      } finally {
        // The record can be written and the old draft's removal still fail.
        if (account.store.rows.stateOf(id)) setId(account.newId());
      }
    },
  };
}
