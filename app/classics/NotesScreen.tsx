import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteList } from '@/src/components/classics/NoteList';
import { useCatalogue } from '@/src/hooks/classics/useCatalogue';
import { useRows } from '@/src/hooks/useRows';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';

/** Every note, newest first. Those on a locked or withdrawn book stay readable here. */
export function NotesScreen({ navigation }: ScreenProps<'BookNotes'>): ReactNode {
  const { t } = useTranslation('classics');
  const { books } = useCatalogue();
  const isWithdrawn = (bookId: string): boolean => books.length > 0 && !books.some(({ id }) => id === bookId);
  const notes = useRows()
    .list('annotation')
    .map((note) => ({ ...note, place: isWithdrawn(note.bookId) ? null : undefined }))
    .reverse();
  return (
    <Screen fixed title={t('notes.title')}>
      <NoteList
        notes={notes}
        onOpen={({ bookId, id }) => navigation.push('Reader', { id: bookId, note: id })}
      />
    </Screen>
  );
}
