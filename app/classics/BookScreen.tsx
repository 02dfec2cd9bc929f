import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '@/src/hooks/classics/useCatalogue';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { BookDetail } from './BookDetail';
import { UnlistedBook } from './UnlistedBook';

export function BookScreen({ route }: ScreenProps<'Book'>): ReactNode {
  const { t } = useTranslation('classics');
  const catalogue = useCatalogue();
  const book = catalogue.books.find(({ id }) => id === route.params.id);
  if (!book) return <UnlistedBook catalogue={catalogue} />;
  return (
    <Screen fixed title={t(`shelves.${book.category}`)}>
      <BookDetail book={book} />
    </Screen>
  );
}
