import type { Book } from '@/src/contract/classics';
import type { Slot } from '../storage/savedValues';

/** One version of one book's text. */
export type Edition = Pick<Book, 'id' | 'version' | 'length'>;

export interface Bookmark {
  offset: number;
  juan: string;
  readAt: number;
}

export interface ReadingType {
  size: number;
  leading: number;
}

/** The server's last word, which fills the library offline. */
export const catalogueSlot: Slot<Book[]> = { key: 'classics.catalogue', initial: [] };
export const downloadsSlot: Slot<Edition[]> = { key: 'classics.downloads', initial: [] };
export const bookmarksSlot: Slot<Record<string, Bookmark>> = { key: 'classics.bookmarks', initial: {} };

export const typeSetting: Slot<ReadingType> = { key: 'classics.type', initial: { size: 20, leading: 1.8 } };
export const speedSetting: Slot<number> = { key: 'classics.speed', initial: 1 };
export const tipSeenSetting: Slot<boolean> = { key: 'classics.tipSeen', initial: false };
