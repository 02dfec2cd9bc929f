import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShelfBook } from '@/src/hooks/classics/useCatalogue';
import { useBookHits, type FollowedHit } from '@/src/hooks/classics/useHits';
import type { Search } from '@/src/hooks/useSearchTerm';
import { PagedList } from '../ui/List';
import { SearchBar } from '../ui/SearchBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { HitRow } from './HitRow';
import { NoHits, SearchHint } from './SearchStates';

interface BookHitsProps {
  book: ShelfBook;
  onOpen(hit: FollowedHit): void;
}

export function BookHits({ book, phrase, onOpen }: BookHitsProps & { phrase: string }): ReactNode {
  const { t } = useTranslation('classics');
  const query = useBookHits(book, phrase);
  const [first] = query.items;
  return (
    <PagedList
      key={phrase}
      query={query}
      empty={<NoHits />}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        first && (
          <Text variant="small" ink="secondary" className="pb-2">
            {t('search.hits', { count: first.count })}
          </Text>
        )
      }
      renderItem={({ item }) => (
        <HitRow hit={item} onPress={() => onOpen(item)} className="rounded-lg border bg-surface" />
      )}
    />
  );
}

export function SearchSheet({
  search,
  onClose,
  ...hits
}: BookHitsProps & { search: Search; onClose(): void }): ReactNode {
  const { t } = useTranslation('classics');
  return (
    <Sheet fixed title={hits.book.title} onClose={onClose}>
      <SearchBar
        autoFocus={!search.text}
        label={t('search.book')}
        value={search.text}
        onChange={search.setText}
        className="mx-4 mb-2"
      />
      {search.term ? <BookHits {...hits} phrase={search.term} /> : <SearchHint />}
    </Sheet>
  );
}
