import { useStore, type Atom } from 'jotai';
import { startTransition, useEffect, useReducer, type ReactNode } from 'react';

const TWO_FRAMES_MS = 33;

interface LiveProps<Value> {
  of: Atom<Value>;
  /** The parts of one screen take turns, two frames apart, so that no frame has to draw them all. */
  turn?: 0 | 1 | 2;
  children(value: Value): ReactNode;
}

/** Draws a fast-changing value again without the screen around it, and between the dial's frames. */
export function Live<Value>({ of, turn = 0, children }: LiveProps<Value>): ReactNode {
  const store = useStore();
  const [, redraw] = useReducer((draws: number) => draws + 1, 0);
  useEffect(() => {
    const redrawInTurn = (): void => void setTimeout(() => startTransition(redraw), turn * TWO_FRAMES_MS);
    redraw();
    return store.sub(of, redrawInTurn);
  }, [store, of, turn]);
  return children(store.get(of));
}
