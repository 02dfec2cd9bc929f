import { useStore } from 'jotai';
import { useState } from 'react';
import type { Bearing, North } from '@/src/contract/common';
import type { Stance } from '@/src/contract/compass';
import { typedObservation, type Observation } from '@/src/domain/compass/reading';
import { northSetting } from '@/src/services/settings';
import { useSetting } from '../useSaved';
import { useAccount } from '../useServices';
import { useLiveFacing, type LiveFacing } from './useLiveFacing';
import { useObserve } from './useObserve';

export interface Compass extends LiveFacing {
  /** The user wants the other north, and there is no declination to get there. */
  needsDeclination: boolean;
  setNorth(north: North): void;
  stance: Stance;
  setStance(stance: Stance): void;
  /** The circumstances of a locked or typed reading. Null while the dial follows the sensor. */
  held: Omit<Observation, 'facing'> | null;
  lock(): void;
  holdTyped(facing: Bearing): void;
  release(): void;
  /** The reading on show, ready to be saved. */
  observe(): Observation | null;
}

export function useCompass(buildingId: string | undefined): Compass {
  const { compass } = useAccount();
  const atoms = useStore();
  const [usualNorth] = useSetting(northSetting);
  const [north, setNorth] = useState(usualNorth);
  const [chosenStance, setStance] = useState<Stance>('lookingOut');
  const [held, setHeld] = useState<{ heading: Bearing; taken: Observation } | null>(null);
  // What is typed is the facing itself.
  const stance = held?.taken.source === 'typed' ? 'lookingOut' : chosenStance;
  const live = useLiveFacing({ sight: 'edge', north, stance, held: held?.heading });
  const observeLive = useObserve(live, 'dial', buildingId);

  return {
    ...live,
    needsDeclination: north !== live.north,
    setNorth,
    stance,
    setStance,
    held: held?.taken ?? null,
    lock() {
      const [mean, taken] = [compass.lastSecond(), observeLive()];
      if (!mean || !taken) return;
      setHeld({ heading: { degrees: mean.degrees, north: 'magnetic', declinationDeg: null }, taken });
    },
    holdTyped(facing) {
      setNorth(facing.north);
      setHeld({ heading: facing, taken: typedObservation(facing, new Date().toISOString()) });
    },
    release: () => setHeld(null),
    observe() {
      const facing = atoms.get(live.facingAtom);
      return held && facing ? { ...held.taken, facing } : observeLive();
    },
  };
}
