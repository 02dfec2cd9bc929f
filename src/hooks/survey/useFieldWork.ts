import { useState } from 'react';
import type { Row } from '@/src/contract/rows';
import { addPoint } from '@/src/domain/survey/revisions';
import type { Draft } from '@/src/services/survey/slots';
import type { ChosenBuilding } from '../projects/useChosen';
import { useCapture, type Capture } from '../rtk/useCapture';
import { useAction, type Action } from '../useAction';
import { useRows } from '../useRows';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';
import { useDraft, type OpenDraft } from './useDraft';
import { useProjectCheck } from './useProjectCheck';

export interface FieldWork extends Omit<OpenDraft, 'open' | 'saveTo'>, Omit<ChosenBuilding, 'choose'> {
  capture: Capture;
  /** Asks for a building if there is none yet. */
  save: Action<[]>;
  /** The record just saved, until the next capture. */
  saved: Row<'record'> | undefined;
  restore(offer: Draft): void;
  chooseBuilding(): void;
  /** The building picker's props, while it is open. */
  picker: { onPick(id: string): void; onClose(): void } | null;
}

/** What Measure and Stake-out share: capturing into a draft, and filing it under a building. */
export function useFieldWork(
  { building, project, choose }: ChosenBuilding,
  start: Pick<Draft, 'type' | 'axis'>,
): FieldWork {
  const { newId } = useAccount();
  const rows = useRows();
  const toast = useToast();
  const belongsIn = useProjectCheck();
  const buildingId = building?.id ?? null;
  const { open, saveTo, ...drafting } = useDraft({ ...start, buildingId });
  const { draft, change } = drafting;
  const [picking, setPicking] = useState<'toWork' | 'toSave' | null>(null);
  const [savedId, setSavedId] = useState<string>();

  const capture = useCapture(async (captured) => {
    const grown = await change(addPoint(captured, newId()));
    if (!(await belongsIn(grown, buildingId))) setPicking('toWork');
  });

  const save = useAction(async (targetId: string | null = buildingId) => {
    if (!targetId || !(await belongsIn(draft, targetId))) return setPicking('toSave');
    await saveTo(targetId);
    setSavedId(draft.id);
  });

  function onPick(pickedId: string): void {
    choose(pickedId);
    change(() => ({ buildingId: pickedId })).catch(toast.error);
    if (picking === 'toSave') save.run(pickedId);
  }

  return {
    ...drafting,
    building,
    project,
    capture,
    save,
    saved: draft.points.length === 0 ? rows.get('record', savedId) : undefined,
    restore(offer) {
      const itsBuilding = rows.get('building', offer.buildingId);
      if (itsBuilding) choose(itsBuilding.id);
      open(offer.id);
    },
    chooseBuilding: () => setPicking('toWork'),
    picker: picking && { onPick, onClose: () => setPicking(null) },
  };
}
