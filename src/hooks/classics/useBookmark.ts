import { useEffect, useEffectEvent } from 'react';
import { bookmarksSlot, type Bookmark } from '@/src/services/classics/slots';
import { useSaved } from '../useSaved';

const SETTLE_MS = 600;

export function useBookmarks(): Record<string, Bookmark> {
  return useSaved(bookmarksSlot)[0];
}

/** Remembers the place once scrolling settles, and on leaving. There is none until the text has loaded. */
export function useKeepPlace(bookId: string, place: Omit<Bookmark, 'readAt'> | null): void {
  const [, save] = useSaved(bookmarksSlot);
  const keep = useEffectEvent(() => {
    if (place) save((all) => ({ ...all, [bookId]: { ...place, readAt: Date.now() } }));
  });
  useEffect(() => {
    const timer = setTimeout(() => keep(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [place?.offset]);
  useEffect(() => () => keep(), []);
}
