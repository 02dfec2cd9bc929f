import { useAtomValue, type Atom } from 'jotai';
import type { ReactNode } from 'react';

interface LiveProps<Value> {
  of: Atom<Value>;
  children(value: Value): ReactNode;
}

/** Draws a fast-changing value again without the screen around it. */
export function Live<Value>({ of, children }: LiveProps<Value>): ReactNode {
  return children(useAtomValue(of) as Value);
}
