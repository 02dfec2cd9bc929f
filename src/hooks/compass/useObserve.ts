import { useStore } from 'jotai';
import type { Observation } from '@/src/domain/compass/reading';
import { useAccount } from '../useServices';
import type { LiveFacing } from './useLiveFacing';
import { useSensorCondition } from './useSensorCondition';
import { useWhereabouts } from './useWhereabouts';

/** The result freezes the reading on show with its circumstances. It gives null while there is none. */
export function useObserve(
  { facingAtom }: LiveFacing,
  source: 'dial' | 'camera',
  buildingId: string | undefined,
): () => Observation | null {
  const { compass } = useAccount();
  const atoms = useStore();
  const { warnings } = useSensorCondition();
  const here = useWhereabouts(buildingId);

  return () => {
    const facing = atoms.get(facingAtom);
    const spreadDeg = compass.lastSecond()?.spreadDeg ?? null;
    const takenAt = new Date().toISOString();
    return facing && { facing, takenAt, source, spreadDeg, warnings, note: '', place: here(), image: null };
  };
}
