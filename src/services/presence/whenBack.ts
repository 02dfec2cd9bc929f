import type { AccountCore } from '../core';

/** Runs a task now, and again each time the app comes back to the front or the network returns. */
export function nowAndWhenBack(
  { state, onlineAtom, foregroundAtom, closed }: AccountCore,
  task: () => void,
): void {
  for (const presence of [onlineAtom, foregroundAtom]) {
    const stop = state.sub(presence, () => state.get(presence) && task());
    closed.addEventListener('abort', stop);
  }
  task();
}
