import { phrase } from '@/src/services/language/translator';
import type { AppFeature } from '../navigation/feature';
import { part, staffPart } from '../navigation/parts';

export interface ReaderParams {
  id: string;
  /** Offsets into the text. With neither these nor a note, the book opens where it was left. */
  at?: string;
  to?: string;
  /** A phrase that was searched for, and which of how many hits this is. */
  q?: string;
  hit?: string;
  of?: string;
  note?: string;
}

export type ClassicsParams = {
  Classics: { q?: string } | undefined;
  BookShelf: { shelf: string };
  BookNotes: undefined;
  Book: { id: string };
  Reader: ReaderParams;
  StaffBooks: undefined;
};

const entry = { icon: 'book', label: phrase('classics', 'title'), route: 'Classics' } as const;

export const classics: AppFeature<ClassicsParams> = {
  screens: {
    Classics: { path: 'classics', component: part('LibraryScreen') },
    BookShelf: { path: 'classics/shelves/:shelf', component: part('ShelfScreen') },
    BookNotes: { path: 'classics/notes', component: part('NotesScreen') },
    Book: { path: 'classics/books/:id', component: part('BookScreen') },
    Reader: { path: 'classics/books/:id/read', component: part('ReaderScreen') },
    StaffBooks: { path: 'staff/books', component: staffPart('StaffBooksScreen') },
  },
  entries: [
    { ...entry, place: 'home', order: 30 },
    { ...entry, place: 'study', order: 30, hint: phrase('classics', 'hint') },
    {
      place: 'staff',
      order: 70,
      icon: 'library',
      label: phrase('classics', 'staff.title'),
      hint: phrase('classics', 'staff.hint'),
      route: 'StaffBooks',
    },
  ],
};
