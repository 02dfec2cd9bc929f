import { useStore, type Atom } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';

export type Plain = string | number | boolean | null;

/** One plain value of an atom that ticks. The component draws again only when that value changes. */
export function useLiveValue<Whole, Value extends Plain>(
  live: Atom<Whole | null>,
  pick: (whole: Whole) => Value,
): Value | null {
  const store = useStore();
  const subscribe = useCallback((onChange: () => void) => store.sub(live, onChange), [store, live]);
  return useSyncExternalStore(subscribe, () => {
    const whole = store.get(live);
    return whole === null ? null : pick(whole);
  });
}
