import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/src/hooks/useApi';
import { Loading } from './Progress';
import { RetryBanner } from './RetryBanner';

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

const Gap = (): ReactNode => <View className="h-2" />;

/** A long list with the screen's margins, for a `Screen` that is `fixed`. */
export function List<Item>(props: ListProps<Item>): ReactNode {
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // Keeping the position would leave a row added at the top out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingBottom: 16,
        flexGrow: props.data?.length ? 0 : 1,
      }}
      {...props}
    />
  );
}

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  empty: ReactElement;
}

/** A list from the API, with its loading and empty states, pull to refresh, further pages and the retry banner. */
export function PagedList<Item>({ query, empty, ...list }: PagedListProps<Item>): ReactNode {
  const [pulled, setPulled] = useState(false);
  return (
    <>
      {!!query.error && (
        <View className="px-4 pb-2">
          <RetryBanner query={query} />
        </View>
      )}
      <List
        data={query.items}
        onEndReached={query.loadMore}
        refreshing={pulled}
        onRefresh={() => {
          setPulled(true);
          void query.retry().finally(() => setPulled(false));
        }}
        ListEmptyComponent={query.loading || query.error ? null : empty}
        ListFooterComponent={query.loading || (query.hasMore && query.fetching) ? <Loading /> : null}
        {...list}
      />
    </>
  );
}
