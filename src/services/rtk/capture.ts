import { atom, type Atom } from 'jotai/vanilla';
import {
  failureOf,
  startCaptureCheck,
  type CaptureFailure,
  type CapturePass,
  type CaptureResult,
} from '@/src/domain/gnss/captureCheck';
import { sourceOf, toCapturedPoint, type CapturedPoint } from '@/src/domain/gnss/capturedPoint';
import { SILENT_AFTER_MS } from '@/src/domain/gnss/solution';
import type { RtkContext } from './context';
import { createAlarm, onAbort, within } from './lifetime';

export type CaptureState =
  | { phase: 'idle' | 'passed' }
  /** `failure` is why the last round did not pass, when the check is being repeated. */
  | { phase: 'checking'; failure: CaptureFailure | null }
  | { phase: 'failed'; failure: CaptureFailure };

interface CaptureRequest {
  poleHeightM: number;
  /** Repeats the check until it passes or is cancelled. */
  keepTrying: boolean;
}

export interface Capturer {
  stateAtom: Atom<CaptureState>;
  /** From 0 to 1. */
  progressAtom: Atom<number>;
  /** Resolves to null if the check fails or is cancelled. */
  run(request: CaptureRequest): Promise<CapturedPoint | null>;
  cancel(): void;
}

export function createCapturer({ state, live, foregroundAtom, closed }: RtkContext): Capturer {
  const stateAtom = atom<CaptureState>({ phase: 'idle' });
  const progressAtom = atom(0);
  let running: AbortController | undefined;

  function end(outcome: CaptureState): void {
    running?.abort();
    state.set(stateAtom, outcome);
  }

  const cancel = (): void => end({ phase: 'idle' });

  function watch(signal: AbortSignal, keepTrying: boolean, onPass: (pass: CapturePass) => void): void {
    const silence = createAlarm(signal);
    const expectEpoch = (): void => silence.set(SILENT_AFTER_MS, () => conclude(check.giveUp()));
    let check = startCaptureCheck();

    function beginRound(failure: CaptureFailure | null): void {
      check = startCaptureCheck();
      state.set(progressAtom, 0);
      state.set(stateAtom, { phase: 'checking', failure });
      expectEpoch();
    }

    function conclude(result: CaptureResult): void {
      if (result.ok) onPass(result);
      else if (keepTrying) beginRound(result);
      else end({ phase: 'failed', failure: result });
    }

    function onSolution(): void {
      const solution = state.get(live.solution);
      if (!solution) return;
      if (solution.timeMs !== null) expectEpoch();
      const result = check.add(solution);
      if (result) conclude(result);
      else state.set(progressAtom, check.progress());
    }

    const subscriptions = [
      state.sub(live.solution, onSolution),
      state.sub(foregroundAtom, () => end({ phase: 'failed', failure: failureOf('background') })),
      // One point never mixes two receivers, pole heights or casters.
      state.sub(live.device, cancel),
      state.sub(live.profile, cancel),
    ];
    for (const unsubscribe of subscriptions) onAbort(signal, unsubscribe);
    beginRound(null);
  }

  function run({ poleHeightM, keepTrying }: CaptureRequest): Promise<CapturedPoint | null> {
    running?.abort();
    running = within(closed);
    const { signal } = running;
    const corrections = sourceOf(state.get(live.profile));
    return new Promise((resolve) => {
      onAbort(signal, () => resolve(null));
      watch(signal, keepTrying, (pass) => {
        resolve(toCapturedPoint(pass, { poleHeightM, corrections, capturedAt: new Date().toISOString() }));
        end({ phase: 'passed' });
      });
    });
  }

  return { stateAtom, progressAtom, run, cancel };
}
