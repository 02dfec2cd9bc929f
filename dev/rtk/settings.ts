import { useSyncExternalStore } from 'react';

export interface Settings<Values> {
  get(): Values;
  set(changes: Partial<Values>): void;
  subscribe(onChange: () => void): () => void;
}

/** The knobs of a simulated device, turned by its panel and by tests. */
export function createSettings<Values>(initial: Values): Settings<Values> {
  const listeners = new Set<() => void>();
  let values = initial;
  return {
    get: () => values,
    set(changes) {
      values = { ...values, ...changes };
      for (const listener of listeners) listener();
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

export function useSettings<Values>({ subscribe, get }: Settings<Values>): Values {
  return useSyncExternalStore(subscribe, get);
}
