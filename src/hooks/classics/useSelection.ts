import { useMemo, useState } from 'react';
import type { Span } from '@/src/domain/classics/passages';
import { moveNearerEnd, spanBetween, takeEnd, type Selection } from '@/src/domain/classics/selection';

export interface Selector {
  begin(character: Span): void;
  grab(end: keyof Span): void;
  drag(character: Span): void;
  release(): void;
  /** Moves whichever end is nearer. */
  extend(character: Span): void;
  clear(): void;
}

export interface Selecting {
  selector: Selector;
  span: Span | undefined;
  /** The span when the finger last lifted. The grips stay there, since a view that moves rows loses its touch. */
  settled: Span | undefined;
}

type State = Selection & { settled?: Span };

const settle = (state: State): State => ({ ...state, settled: spanBetween(state) });

export function useSelection(): Selecting {
  const [state, setState] = useState<State>();
  const selector = useMemo((): Selector => {
    const change = (next: (current: State) => State): void => setState((current) => current && next(current));
    return {
      begin: (character) => setState({ anchor: character, focus: character }),
      grab: (end) => change((current) => ({ ...current, ...takeEnd(current, end) })),
      drag: (focus) =>
        change((current) => (focus.start === current.focus.start ? current : { ...current, focus })),
      release: () => change(settle),
      extend: (character) => change((current) => settle(moveNearerEnd(current, character))),
      clear: () => setState(undefined),
    };
  }, []);
  return { selector, span: useMemo(() => state && spanBetween(state), [state]), settled: state?.settled };
}
