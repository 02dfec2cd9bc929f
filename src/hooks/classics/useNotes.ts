import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Annotation } from '@/src/contract/classics';
import type { Row } from '@/src/contract/rows';
import type { Span } from '@/src/domain/classics/passages';
import { useAction, type Action } from '../useAction';
import { useConfirm } from '../useConfirm';
import { useContractForm, type ContractForm } from '../useContractForm';
import { useRows } from '../useRows';
import { useAccount } from '../useServices';
import type { ShelfBook } from './useCatalogue';
import { useLibraryQuery } from './useLibraryQuery';

export interface PlacedNote extends Row<'annotation'> {
  /** Where it lies in the text on this device: null if its words are gone, undefined until that is known. */
  place?: Span | null;
}

/** A note that has been saved has an id. */
export type NoteDraft = Annotation & { id?: string };

/** A book's notes, in the order of the text. */
export function useNotes(book: ShelfBook): { notes: PlacedNote[]; placing: boolean } {
  const { id, version } = book;
  const all = useRows().list('annotation');
  const notes = useMemo(() => all.filter(({ bookId }) => bookId === id), [all, id]);
  const moved = notes.filter((note) => note.version !== version);
  const { data: places, loading } = useLibraryQuery(
    ['classics.places', version, moved.map((note) => note.id)],
    (library) => library.placeNotes(book, moved),
    { enabled: moved.length > 0 && !book.locked },
  );
  const placed = useMemo(
    () =>
      notes
        .map((note) => ({ ...note, place: note.version === version ? note : places?.[note.id] }))
        .sort((a, b) => (a.place ?? a).start - (b.place ?? b).start),
    [notes, places, version],
  );
  return { notes: placed, placing: loading };
}

type NoteText = Pick<Annotation, 'note'>;

export interface NoteEditor {
  form: ContractForm<NoteText, NoteText>;
  remove: Action<[id: string]>;
}

export function useNoteEditor({ id, ...fields }: NoteDraft, onDone: () => void): NoteEditor {
  const { t } = useTranslation(['classics', 'common']);
  const { store } = useAccount();
  const confirm = useConfirm();
  const form = useContractForm({
    schema: ({ annotationSchema }) => annotationSchema.pick({ note: true }),
    initial: { note: fields.note },
    async onValid(text) {
      await (id ? store.update('annotation', id, text) : store.create('annotation', { ...fields, ...text }));
      onDone();
    },
  });
  const remove = useAction(async (noteId: string) => {
    const agreed = await confirm({
      title: t('notes.delete_title'),
      message: t('notes.delete_message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!agreed) return;
    await store.remove('annotation', noteId);
    onDone();
  });
  return { form, remove };
}
