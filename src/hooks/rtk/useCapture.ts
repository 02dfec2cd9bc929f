import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect, useRef } from 'react';
import type { CapturedPoint } from '@/src/domain/gnss/capturedPoint';
import type { CaptureState } from '@/src/services/rtk/capture';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';
import { useRtkStatus, useSolutionValue } from './useLive';
import { poleQuestionAtom, usePoleHeight } from './usePoleHeight';

export interface Capture {
  state: CaptureState;
  running: boolean;
  /** Why a capture cannot start. A float solution is no obstacle: the check then says that it failed. */
  obstacle: 'disconnected' | 'connecting' | 'stale' | null;
  /** For the Capture button. */
  disabled: boolean;
  start(): void;
  keepTrying(): void;
  cancel(): void;
}

/** The three-second check for one screen. It ends when the screen is left, since the pole may be moved then. */
export function useCapture(onCaptured: (point: CapturedPoint) => unknown): Capture {
  const { capturer } = useAccount().rtk;
  const toast = useToast();
  const state = useAtomValue(capturer.stateAtom);
  const status = useRtkStatus();
  const stale = useSolutionValue((solution) => solution.stale);
  const { poleHeightM } = usePoleHeight();
  const askPoleHeight = useSetAtom(poleQuestionAtom);

  const deliver = useRef(onCaptured);
  useEffect(() => {
    deliver.current = onCaptured;
  });

  useFocusEffect(
    useCallback(
      () => () => {
        askPoleHeight(null);
        capturer.cancel();
      },
      [askPoleHeight, capturer],
    ),
  );

  function begin(keepTrying: boolean): void {
    const run = (heightM: number): void =>
      void capturer
        .run({ poleHeightM: heightM, keepTrying })
        .then((point) => point && deliver.current(point))
        .catch(toast.error);
    if (poleHeightM === null) askPoleHeight({ onSaved: run });
    else run(poleHeightM);
  }

  const running = state.phase === 'checking';
  const positioned = status === 'float' || status === 'fixed';
  const obstacle = positioned ? (stale ? 'stale' : null) : status;
  return {
    state,
    running,
    obstacle,
    disabled: running || obstacle !== null,
    start: () => begin(false),
    keepTrying: () => begin(true),
    cancel: capturer.cancel,
  };
}

/** From 0 to 1. */
export function useCaptureProgress(): number {
  return useAtomValue(useAccount().rtk.capturer.progressAtom);
}
