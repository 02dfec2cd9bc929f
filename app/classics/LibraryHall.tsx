import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookRow } from '@/src/components/classics/BookRow';
import { shelfIcons, Tiles, type Tile } from '@/src/components/classics/Tiles';
import { ScrollBody } from '@/src/components/navigation/ScreenFrame';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { Section } from '@/src/components/ui/Section';
import { categories } from '@/src/domain/classics/limits';
import { percentOf } from '@/src/domain/classics/passages';
import { useBookmarks } from '@/src/hooks/classics/useBookmark';
import type { Catalogue } from '@/src/hooks/classics/useCatalogue';
import { useShelves, type Shelf } from '@/src/hooks/classics/useShelves';
import { useRows } from '@/src/hooks/useRows';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useOpenReader } from './openings';

const RECENT_BOOKS = 2;

/** The library before anything is searched for: the books last read, the categories, and the user's own shelves. */
export function LibraryHall({ catalogue }: { catalogue: Catalogue }): ReactNode {
  const { t } = useTranslation('classics');
  const navigation = useAppNavigation();
  const openReader = useOpenReader();
  const booksOn = useShelves(catalogue.books);
  const bookmarks = useBookmarks();
  const noteCount = useRows().list('annotation').length;

  const recent = Object.entries(bookmarks)
    .flatMap(([id, mark]) =>
      catalogue.books.filter((book) => book.id === id).map((book) => ({ ...mark, book })),
    )
    .sort((a, b) => b.readAt - a.readAt)
    .slice(0, RECENT_BOOKS);
  const tileOf = (shelf: Shelf): Tile => ({
    icon: shelfIcons[shelf],
    title: t(`shelves.${shelf}`),
    detail: t('library.books', { count: booksOn(shelf).length }),
    onPress: () => navigation.navigate('BookShelf', { shelf }),
  });
  const notes: Tile = {
    icon: 'create',
    title: t('notes.title'),
    detail: t('notes.count', { count: noteCount }),
    onPress: () => navigation.navigate('BookNotes'),
  };
  const stocked = ([...categories, 'all'] as const).filter((shelf) => booksOn(shelf).length > 0);

  if (catalogue.loading && stocked.length === 0) return <Loading />;
  return (
    <ScrollBody>
      <RetryBanner query={catalogue} />
      {recent.length > 0 && (
        <Section title={t('book.continue')}>
          {recent.map(({ book, juan, offset }) => (
            <BookRow
              key={book.id}
              book={book}
              detail={[juan !== book.title && juan, percentOf(offset, book)].filter(Boolean).join(' · ')}
              onPress={() => openReader(book.id)}
            />
          ))}
        </Section>
      )}
      {stocked.length > 0 && (
        <Section title={t('library.categories')}>
          <Tiles tiles={stocked.map(tileOf)} />
        </Section>
      )}
      <Section title={t('library.mine')}>
        <Tiles tiles={[tileOf('favorites'), tileOf('downloads'), notes]} />
      </Section>
    </ScrollBody>
  );
}
