import { useRef, useState } from 'react';
import { useToast } from './useToast';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  busy: boolean;
}

/** Wraps what a button does: a second tap while it runs is ignored, and a failure is shown as a toast. */
export function useAction<Args extends unknown[]>(task: (...args: Args) => Promise<unknown>): Action<Args> {
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(...args: Args): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void task(...args)
      .catch(toast.error)
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy };
}
