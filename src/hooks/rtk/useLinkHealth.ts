import { useAtomValue } from 'jotai';
import { surfaceDistance } from '@/src/domain/geodesy/lines';
import { diagnose, type Diagnosis } from '@/src/domain/gnss/diagnosis';
import type { Solution } from '@/src/domain/gnss/solution';
import type { Traffic } from '@/src/services/rtk/live';
import { useAccount } from '../useServices';
import { useSolution } from './useLive';

export interface LinkHealth {
  solution: Solution | null;
  diagnosis: Diagnosis;
  traffic: Traffic;
  hasCaster: boolean;
  /** Why the caster is not streaming, if it has failed. */
  casterError: unknown;
  baseDistanceM: number | null;
}

/** All that is known of an open link. Draws again on every epoch. */
export function useLinkHealth(): LinkHealth {
  const { live } = useAccount().rtk;
  const solution = useSolution();
  const traffic = useAtomValue(live.traffic);
  const base = useAtomValue(live.base);
  const caster = useAtomValue(live.caster);
  const hasCaster = useAtomValue(live.profile) !== null;

  const baseDistanceM = base && solution?.place ? surfaceDistance(base, solution.place) : null;
  const casterState = caster.phase === 'open' ? 'open' : 'down';
  const diagnosis = diagnose({
    solution,
    baseDistanceM,
    unreadable: traffic.receiverBytes > 0 && traffic.epochs === 0,
    caster: hasCaster ? casterState : 'none',
    dropping: traffic.dropping,
  });
  return {
    solution,
    diagnosis,
    traffic,
    hasCaster,
    baseDistanceM,
    casterError: 'error' in caster ? caster.error : null,
  };
}
