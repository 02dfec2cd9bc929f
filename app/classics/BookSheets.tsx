import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentsSheet } from '@/src/components/classics/ContentsSheet';
import { NoteList } from '@/src/components/classics/NoteList';
import { SearchSheet } from '@/src/components/classics/SearchSheet';
import { Sheet } from '@/src/components/ui/Sheet';
import type { ShelfBook } from '@/src/hooks/classics/useCatalogue';
import { useNotes } from '@/src/hooks/classics/useNotes';
import { pointAt } from '@/src/hooks/classics/useReadingPlace';
import { useSearchTerm } from '@/src/hooks/useSearchTerm';
import type { Opening } from './openings';

export type BookSheet = 'contents' | 'search' | 'notes';

interface BookSheetsProps {
  book: ShelfBook;
  open: BookSheet | undefined;
  /** Where the reader is, and what was last searched for. */
  offset?: number;
  phrase?: string;
  onPick(opening: Opening): void;
  onClose(): void;
}

/** The three ways to a place in a book. The search is kept from one opening to the next. */
export function BookSheets({ book, open, offset, phrase, onPick, onClose }: BookSheetsProps): ReactNode {
  const { t } = useTranslation('classics');
  const search = useSearchTerm(phrase);
  const { notes } = useNotes(book);

  function pick(opening: Opening): void {
    onClose();
    onPick(opening);
  }

  switch (open) {
    case 'contents':
      return (
        <ContentsSheet book={book} offset={offset} onOpen={(at) => pick(pointAt(at))} onClose={onClose} />
      );
    case 'search':
      return <SearchSheet book={book} search={search} onOpen={pick} onClose={onClose} />;
    case 'notes':
      return (
        <Sheet fixed title={t('notes.title')} onClose={onClose}>
          <NoteList notes={notes} onOpen={(note) => pick(note.place ?? note)} />
        </Sheet>
      );
    default:
      return null;
  }
}
