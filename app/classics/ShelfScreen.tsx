import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookRow } from '@/src/components/classics/BookRow';
import { shelfIcons } from '@/src/components/classics/Tiles';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { List } from '@/src/components/ui/List';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { SplitView } from '@/src/components/ui/SplitView';
import { useCatalogue, type Catalogue } from '@/src/hooks/classics/useCatalogue';
import { useFavorites } from '@/src/hooks/classics/useFavorites';
import { shelves, useShelves, type Shelf } from '@/src/hooks/classics/useShelves';
import { useIsWide } from '@/src/hooks/useTheme';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen, Screen } from '../navigation/Screen';
import { BookDetail } from './BookDetail';

function BareShelf({ shelf, catalogue }: { shelf: Shelf; catalogue: Catalogue }): ReactNode {
  const { t } = useTranslation('classics');
  if (catalogue.books.length === 0 && catalogue.loading) return <Loading />;
  if (catalogue.books.length === 0 && catalogue.error) return <RetryBanner query={catalogue} />;
  const reason = shelf === 'favorites' || shelf === 'downloads' ? shelf : 'category';
  return <EmptyState icon={shelfIcons[shelf]} title={t('library.bare')} hint={t(`library.bare_${reason}`)} />;
}

export function ShelfScreen({ navigation, route }: ScreenProps<'BookShelf'>): ReactNode {
  const { t } = useTranslation('classics');
  const catalogue = useCatalogue();
  const booksOn = useShelves(catalogue.books);
  const favorites = useFavorites();
  const wide = useIsWide();
  const [chosenId, choose] = useState<string>();

  const shelf = shelves.find((known) => known === route.params.shelf);
  if (!shelf) return <MissingScreen />;
  const books = booksOn(shelf);
  const beside = wide ? (books.find(({ id }) => id === chosenId) ?? books[0]) : undefined;

  const list = (
    <List
      data={books}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={<BareShelf shelf={shelf} catalogue={catalogue} />}
      renderItem={({ item }) => (
        <BookRow
          book={item}
          favorite={favorites.has(item.id)}
          selected={item === beside}
          onPress={() => (wide ? choose(item.id) : navigation.navigate('Book', { id: item.id }))}
        />
      )}
    />
  );
  return (
    <Screen fixed fullWidth={!!beside} title={t(`shelves.${shelf}`)}>
      {beside ? <SplitView list={list} detail={<BookDetail key={beside.id} book={beside} />} /> : list}
    </Screen>
  );
}
