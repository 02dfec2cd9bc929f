import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { Place } from '@/src/contract/common';
import type { CorrectionSource } from '@/src/contract/survey';
import { sourceOf } from '@/src/domain/gnss/capturedPoint';
import type { Solution } from '@/src/domain/gnss/solution';
import type { RtkStatus } from '@/src/services/rtk/live';
import { useLiveValue, type Plain } from '../useLiveValue';
import { useAccount } from '../useServices';

export interface LivePosition extends Place, Pick<Solution, 'fixed' | 'stale'> {
  /** The ellipsoidal height of the pole's tip. */
  h: number | null;
}

function tipOf(solution: Solution | null, poleHeightM: number | null | undefined): LivePosition | null {
  if (!solution?.place) return null;
  const { place, h, fixed, stale } = solution;
  return { ...place, h: h === null ? null : h - (poleHeightM ?? 0), fixed, stale };
}

export function useRtkStatus(): RtkStatus {
  return useAtomValue(useAccount().rtk.live.status);
}

/** Draws again on every epoch, so it belongs in a small component. */
export function useSolution(): Solution | null {
  return useAtomValue(useAccount().rtk.live.solution);
}

/** One plain value of the current solution. It draws again only when that value changes. */
export function useSolutionValue<Value extends Plain>(pick: (solution: Solution) => Value): Value | null {
  return useLiveValue(useAccount().rtk.live.solution, pick);
}

export function useSatellites(): number | null {
  return useSolutionValue(({ satellites }) => satellites);
}

/** Null while the receiver is silent or has no position. Draws again on every epoch. */
export function useLivePosition(): LivePosition | null {
  const device = useAtomValue(useAccount().rtk.live.device);
  return tipOf(useSolution(), device?.poleHeightM);
}

/** Tells of the position now and on every epoch, without drawing again. */
export function useOnPosition(listener: (position: LivePosition | null) => void): void {
  const { state, rtk } = useAccount();
  const tell = useEffectEvent(() =>
    listener(tipOf(state.get(rtk.live.solution), state.get(rtk.live.device)?.poleHeightM)),
  );
  useEffect(() => {
    tell();
    return state.sub(rtk.live.solution, () => tell());
  }, [state, rtk]);
}

/** The caster that a point captured now would name: null for the receiver's own link, undefined with no receiver. */
export function useCorrectionSource(): CorrectionSource | null | undefined {
  const { live } = useAccount().rtk;
  const hasReceiver = useAtomValue(live.device) !== null;
  const profile = useAtomValue(live.profile);
  return useMemo(() => (hasReceiver ? sourceOf(profile) : undefined), [hasReceiver, profile]);
}
