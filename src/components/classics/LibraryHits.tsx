import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasCode } from '@/src/domain/errors';
import type { ShelfBook } from '@/src/hooks/classics/useCatalogue';
import { useLibraryHits, type FollowedHit, type ListedHit } from '@/src/hooks/classics/useHits';
import { useErrorText } from '@/src/hooks/useWords';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Loading } from '../ui/Progress';
import { RetryBanner } from '../ui/RetryBanner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { HitRow } from './HitRow';
import { NoHits } from './SearchStates';

interface Ways {
  onOpenBook(book: ShelfBook): void;
  onOpenHit(book: ShelfBook, hit: FollowedHit): void;
  onShowAll(book: ShelfBook): void;
}

function BookGroup({
  book,
  hits,
  onOpenBook,
  onOpenHit,
  onShowAll,
}: Ways & { book: ShelfBook; hits: ListedHit[] }): ReactNode {
  const { t } = useTranslation('classics');
  const count = hits[0]?.count ?? 0;
  return (
    <Panel role="group" aria-label={book.title}>
      <Touchable
        onPress={() => onOpenBook(book)}
        className="min-h-12 flex-row flex-wrap content-center items-center gap-2 px-3 py-2"
      >
        <Icon name={book.locked ? 'lock-closed' : 'book'} />
        <Text weight="semibold" className="min-w-[5rem] flex-1">
          {book.title}
        </Text>
        <Pill label={count > 0 ? t('search.hits', { count }) : t('search.by_title')} />
      </Touchable>
      {hits.map((hit) => (
        <HitRow key={hit.ordinal} hit={hit} onPress={() => onOpenHit(book, hit)} className="border-t" />
      ))}
      {count > hits.length && (
        <View className="border-t border-border">
          <Button
            variant="quiet"
            label={t('search.show_all', { total: count })}
            onPress={() => onShowAll(book)}
          />
        </View>
      )}
    </Panel>
  );
}

/** The hits in the whole library, book by book. */
export function LibraryHits({
  books,
  phrase,
  ...ways
}: Ways & { books: ShelfBook[]; phrase: string }): ReactNode {
  const { t } = useTranslation('classics');
  const errorText = useErrorText();
  const { groups, device, server } = useLibraryHits(books, phrase);
  const loading = device.loading || server.loading;
  const total = groups.reduce((sum, { hits }) => sum + (hits[0]?.count ?? 0), 0);
  const locked = books.filter((book) => book.locked).length;
  const remarks = [
    total > 0 && t('search.hits', { count: total }),
    hasCode(server.error, 'common.offline')
      ? t('search.offline')
      : locked > 0 && t('search.locked', { count: locked }),
  ].filter(Boolean);

  const header = (
    <View className="gap-2 pb-2">
      {device.error ? (
        <Notice tone="warning" text={errorText(device.error)} />
      ) : (
        <RetryBanner query={server} />
      )}
      {remarks.length > 0 && (
        <Text variant="small" ink="secondary">
          {remarks.join(' · ')}
        </Text>
      )}
    </View>
  );
  return (
    <List
      key={phrase}
      data={groups}
      keyExtractor={({ book }) => book.id}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <BookGroup {...item} {...ways} />}
      ListHeaderComponent={header}
      ListEmptyComponent={loading || device.error || server.error ? null : <NoHits />}
      ListFooterComponent={loading ? <Loading /> : null}
    />
  );
}
