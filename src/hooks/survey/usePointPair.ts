import { useState } from 'react';
import type { SurveyPoint } from '@/src/contract/survey';

export interface PointPair<Side> {
  from: SurveyPoint;
  to: SurveyPoint;
  /** Null until the user chooses, and again for a new pair: a guessed side would look just as precise. */
  side: Side | null;
  setFrom(point: SurveyPoint): void;
  setTo(point: SurveyPoint): void;
  setSide(side: Side): void;
}

/** Two different points and a side of their line. Choosing one end's point for the other end swaps them. */
export function usePointPair<Side>([first, second]: [SurveyPoint, SurveyPoint]): PointPair<Side> {
  const [pair, setPair] = useState({ from: first, to: second, side: null as Side | null });
  const { from, to } = pair;
  return {
    ...pair,
    setFrom: (point) => setPair({ from: point, to: point.id === to.id ? from : to, side: null }),
    setTo: (point) => setPair({ from: point.id === from.id ? to : from, to: point, side: null }),
    setSide: (side) => setPair({ from, to, side }),
  };
}
