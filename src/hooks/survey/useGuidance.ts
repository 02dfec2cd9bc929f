import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { guide, type Guidance, type Target } from '@/src/domain/survey/guidance';
import { useLivePosition, type LivePosition } from '../rtk/useLive';
import { useAccount } from '../useServices';

function guidanceAt(
  live: LivePosition | null,
  target: Target,
  toleranceM: number,
  last: Guidance | null,
): Guidance | null {
  if (!live) return null;
  const trust = live.stale ? 'stale' : live.fixed ? 'fixed' : 'float';
  return guide(target, toleranceM, { ...live, h: live.h ?? target.origin.h }, trust, last);
}

/** Where the pole stands from a target, at every epoch; null with no position. The phone pulses on arrival. */
export function useGuidance(target: Target, toleranceM: number): Guidance | null {
  const { pulse } = useAccount().survey;
  const [last, setLast] = useState<Guidance | null>(null);
  const guidance = guidanceAt(useLivePosition(), target, toleranceM, last);
  if (guidance?.ringM !== last?.ringM || guidance?.arrived !== last?.arrived) setLast(guidance);

  const arrived = useIsFocused() && guidance?.arrived;
  useEffect(() => {
    if (arrived) pulse();
  }, [arrived, pulse]);

  return guidance;
}
