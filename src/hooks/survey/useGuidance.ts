import { useIsFocused } from '@react-navigation/native';
import { atom, useStore, type Atom } from 'jotai';
import { selectAtom } from 'jotai/vanilla/utils';
import { useEffect, useMemo, useState } from 'react';
import { guide, type Guidance, type Target } from '@/src/domain/survey/guidance';
import { useOnPosition, type LivePosition } from '../rtk/useLive';
import { useLiveValue } from '../useLiveValue';
import { useAccount } from '../useServices';

/** It changes at every epoch, and is null while there is no position. */
export type LiveGuidance = Atom<Guidance | null>;

function guidanceAt(live: LivePosition, target: Target, toleranceM: number, last: Guidance | null): Guidance {
  const trust = live.stale ? 'stale' : live.fixed ? 'fixed' : 'float';
  return guide(target, toleranceM, { ...live, h: live.h ?? target.origin.h }, trust, last);
}

/** Follows the pole toward a target without drawing again, and pulses the phone on arrival. */
export function useGuidance({ kind, origin, azimuthDeg }: Target, toleranceM: number): LiveGuidance {
  const { pulse } = useAccount().survey;
  const store = useStore();
  const [positionAtom] = useState(() => atom<LivePosition | null>(null));
  useOnPosition((position) => store.set(positionAtom, position));

  const live = useMemo(
    () =>
      selectAtom<LivePosition | null, Guidance | null>(
        positionAtom,
        (position, last = null) =>
          position && guidanceAt(position, { kind, origin, azimuthDeg }, toleranceM, last),
      ),
    [positionAtom, kind, origin, azimuthDeg, toleranceM],
  );

  const focused = useIsFocused();
  const arrived = useLiveValue(live, (guidance) => focused && guidance.arrived);
  useEffect(() => {
    if (arrived) pulse();
  }, [arrived, pulse]);

  return live;
}
