import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LibraryHits } from '@/src/components/classics/LibraryHits';
import { BookHits } from '@/src/components/classics/SearchSheet';
import { SearchBar } from '@/src/components/ui/SearchBar';
import { Sheet } from '@/src/components/ui/Sheet';
import { useCatalogue, type ShelfBook } from '@/src/hooks/classics/useCatalogue';
import type { FollowedHit } from '@/src/hooks/classics/useHits';
import { useSearchTerm } from '@/src/hooks/useSearchTerm';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { LibraryHall } from './LibraryHall';
import { useOpenReader } from './openings';

export function LibraryScreen({ navigation, route }: ScreenProps<'Classics'>): ReactNode {
  const { t } = useTranslation('classics');
  const catalogue = useCatalogue();
  const search = useSearchTerm(route.params?.q);
  const openReader = useOpenReader();
  const [unfolded, unfold] = useState<ShelfBook>();

  function openHit(book: ShelfBook, hit: FollowedHit): void {
    unfold(undefined);
    openReader(book.id, hit);
  }

  return (
    <Screen fixed title={t('title')}>
      <SearchBar
        label={t('search.library')}
        value={search.text}
        onChange={search.setText}
        className="mx-4 mb-2"
      />
      {search.term && catalogue.books.length > 0 ? (
        <LibraryHits
          books={catalogue.books}
          phrase={search.term}
          onOpenBook={({ id }) => navigation.navigate('Book', { id })}
          onOpenHit={openHit}
          onShowAll={unfold}
        />
      ) : (
        <LibraryHall catalogue={catalogue} />
      )}
      {unfolded && (
        <Sheet fixed title={unfolded.title} onClose={() => unfold(undefined)}>
          <BookHits book={unfolded} phrase={search.term} onOpen={(hit) => openHit(unfolded, hit)} />
        </Sheet>
      )}
    </Screen>
  );
}
