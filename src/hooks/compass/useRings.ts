import { useMemo } from 'react';
import type { DialDesign } from '@/src/domain/compass/dial';
import { basicRings, type RingId } from '@/src/domain/compass/rings';
import type { Slot } from '@/src/services/storage/savedValues';
import { useGate } from '../membership/useGate';
import { useSaved } from '../useSaved';

const ringsSlot: Slot<readonly RingId[]> = { key: 'compass.rings', initial: basicRings };

export interface RingChoice {
  design: DialDesign;
  /** A fine ring opens the upsell sheet for someone who is not a member. */
  show(id: RingId, shown: boolean): void;
}

/** The choice outlasts a membership, so the fine rings come back with a renewal. */
export function useRings(): RingChoice {
  const [chosen, setChosen] = useSaved(ringsSlot);
  const gate = useGate();
  const isMember = gate.allows('fineRings');
  const design = useMemo(
    () => ({ rings: chosen.filter((id) => isMember || basicRings.includes(id)), clear: false }),
    [chosen, isMember],
  );

  function show(id: RingId, shown: boolean): void {
    if (!basicRings.includes(id) && !gate.admit('fineRings')) return;
    setChosen((ids) => [...ids.filter((other) => other !== id), ...(shown ? [id] : [])]);
  }
  return { design, show };
}
