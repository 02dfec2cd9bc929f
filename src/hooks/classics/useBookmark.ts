import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { bookmarksSlot, type Bookmark } from '@/src/services/classics/slots';
import { useSaved } from '../useSaved';
import { useAccount } from '../useServices';

const SETTLE_MS = 600;

export function useBookmarks(): Record<string, Bookmark> {
  return useAtomValue(useAccount().saved.atomOf(bookmarksSlot));
}

/** Remembers the place once scrolling settles, and on leaving. */
export function useKeepPlace(bookId: string, offset: number, juan: string): void {
  const [, save] = useSaved(bookmarksSlot);
  const keep = useEffectEvent(() =>
    save((all) => ({ ...all, [bookId]: { offset, juan, readAt: Date.now() } })),
  );
  useEffect(() => {
    const timer = setTimeout(() => keep(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [offset]);
  useEffect(() => () => keep(), []);
}
