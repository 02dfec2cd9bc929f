import { atom, type PrimitiveAtom } from 'jotai';
import { useState } from 'react';
import { passagesIn, type Span } from '@/src/domain/classics/passages';
import { bookmarksSlot, type Edition } from '@/src/services/classics/slots';
import { useAccount } from '../useServices';
import { usePassages, type Stretch } from './usePassages';

export interface ReadingPlace {
  stretch: Stretch;
  /** Where the stretch was opened. */
  origin: number;
  /** What should be in view. An empty span goes to the top of the page, and any other a little way down it. */
  target: Span;
  /** The offset at the top of the page. It has an atom so that scrolling redraws only the running line. */
  topAtom: PrimitiveAtom<number>;
  top(): number;
  goTo(target: Span): void;
}

export const pointAt = (offset: number): Span => ({ start: offset, end: offset });

/** Opens a book at `opening`, or else where it was left. */
export function useReadingPlace(book: Edition, opening?: Span): ReadingPlace {
  const { saved, state } = useAccount();
  const [target, setTarget] = useState(() => {
    const wanted = opening ?? pointAt(saved.get(bookmarksSlot)[book.id]?.offset ?? 0);
    return wanted.start < book.length ? wanted : pointAt(book.length - 1);
  });
  const [origin, setOrigin] = useState(target.start);
  const [topAtom] = useState(() => atom(origin));
  const stretch = usePassages(book, origin);

  function goTo({ start, end }: Span): void {
    setTarget({ start, end });
    if (passagesIn(stretch.passages, { start, end: start + 1 }).length > 0) return;
    state.set(topAtom, start);
    setOrigin(start);
  }

  return { stretch, origin, target, topAtom, goTo, top: () => state.get(topAtom) };
}
