import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import type { BaseLayer, LayerChoice } from '@/src/domain/map/layers';
import type { Slot } from '@/src/services/storage/savedValues';
import { useSetting } from '../useSaved';
import { useAccount } from '../useServices';

/** Null takes the first base map that there is. */
const choiceSetting: Slot<LayerChoice | null> = { key: 'map.layer', initial: null };

/** Without Google's services, Android's map reports no failure. It just never loads. */
const LOAD_LIMIT_MS = 12_000;

type Phase = 'loading' | 'loaded' | 'failed';

export interface BaseLayerState {
  choices: LayerChoice[];
  /** Undefined when the plan is chosen, or is all that there is. */
  layer: BaseLayer | undefined;
  phase: Phase;
  choose(choice: LayerChoice): void;
  setPhase(phase: Phase): void;
}

export function useBaseLayer(): BaseLayerState {
  const { map } = useAccount();
  const layers = useAtomValue(map.layersAtom);
  const [choice, choose] = useSetting(choiceSetting);
  const layer = choice === 'plan' ? undefined : (layers.find(({ kind }) => kind === choice) ?? layers[0]);
  const [attempt, setAttempt] = useState({ layer, phase: 'loading' as Phase });
  if (attempt.layer !== layer) setAttempt({ layer, phase: 'loading' });

  // Out of the API's reach, the layers that it last named are still worth trying.
  useEffect(() => void map.refresh().catch(() => undefined), [map]);

  useEffect(() => {
    if (!attempt.layer || attempt.phase !== 'loading') return;
    const timer = setTimeout(() => setAttempt({ ...attempt, phase: 'failed' }), LOAD_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [attempt]);

  return {
    choices: ['plan', ...layers.map(({ kind }) => kind)],
    layer,
    phase: attempt.phase,
    choose,
    setPhase: (phase) => setAttempt({ layer, phase }),
  };
}
