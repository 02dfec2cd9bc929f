import type { ReactNode } from 'react';
import { FavoriteButton } from '@/src/components/classics/FavoriteButton';
import { Gated } from '@/src/components/membership/Gated';
import { Loading } from '@/src/components/ui/Progress';
import { useCatalogue, type ShelfBook } from '@/src/hooks/classics/useCatalogue';
import { useNotes } from '@/src/hooks/classics/useNotes';
import type { ReaderParams } from '.';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { openingFrom } from './openings';
import { Reader } from './Reader';
import { UnlistedBook } from './UnlistedBook';

function OpenBook({ book, params }: { book: ShelfBook; params: ReaderParams }): ReactNode {
  const { notes, placing } = useNotes(book);
  const note = notes.find(({ id }) => id === params.note);
  if (note && note.place === undefined && placing) return <Loading />;
  const opening = note ? (note.place ?? note) : openingFrom(params);
  return <Reader key={JSON.stringify([book.version, params])} book={book} notes={notes} opening={opening} />;
}

export function ReaderScreen({ route: { params } }: ScreenProps<'Reader'>): ReactNode {
  const catalogue = useCatalogue();
  const book = catalogue.books.find(({ id }) => id === params.id);
  if (!book) return <UnlistedBook catalogue={catalogue} />;
  const text = <OpenBook book={book} params={params} />;
  return (
    <Screen fixed title={book.title} actions={<FavoriteButton bookId={book.id} />}>
      {book.memberOnly ? <Gated feature="memberBooks">{text}</Gated> : text}
    </Screen>
  );
}
