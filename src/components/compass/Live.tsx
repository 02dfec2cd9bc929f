import { useAtomValue, type Atom } from 'jotai';
import { useDeferredValue, useMemo, type ReactNode } from 'react';

interface LiveProps<Value> {
  of: Atom<Value>;
  children(value: Value): ReactNode;
}

/** Draws a fast-changing value again without the screen around it, and between the dial's frames. */
export function Live<Value>({ of, children }: LiveProps<Value>): ReactNode {
  const value = useDeferredValue(useAtomValue(of) as Value);
  return useMemo(() => children(value), [children, value]);
}
