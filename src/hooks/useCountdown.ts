import { useCallback, useSyncExternalStore } from 'react';

const CHECK_EVERY_MS = 250;

/** Whole seconds left until a time in epoch milliseconds; 0 from then on. */
export function useCountdown(endsAt: number): number {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        onTick();
        if (Date.now() > endsAt + CHECK_EVERY_MS) clearInterval(timer);
      }, CHECK_EVERY_MS);
      return () => clearInterval(timer);
    },
    [endsAt],
  );
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)));
}
