import { useInfiniteQuery, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { EndpointKey, Reply, Sent } from '@/src/contract/api';
import type { Page } from '@/src/contract/common';
import { useAccount } from './useServices';

export interface QueryStatus {
  /** True until the first answer or failure. */
  loading: boolean;
  fetching: boolean;
  error: unknown;
  retry(): Promise<unknown>;
}

export interface ApiQuery<Data> extends QueryStatus {
  /** Stays at its last value when a later call fails. */
  data: Data | undefined;
}

export interface PagedQuery<Item> extends QueryStatus {
  items: Item[];
  hasMore: boolean;
  loadMore(): void;
}

type QueryOptions<Data = unknown> = Partial<Pick<UseQueryOptions, 'gcTime'>> & {
  enabled?: boolean;
  refetchInterval?: number | false | ((query: { state: { data: Data | undefined } }) => number | false);
  staleTime?: number;
};
type PagedKey = { [Key in EndpointKey]: Reply<Key> extends Page<unknown> ? Key : never }[EndpointKey];
type ItemOf<Key extends EndpointKey> = Reply<Key> extends Page<infer Item> ? Item : never;

/** Reads one endpoint. Its cache key is `[key, sent]`. */
export function useApiQuery<Key extends EndpointKey>(
  key: Key,
  sent: Sent<Key>,
  options?: QueryOptions<Reply<Key>>,
): ApiQuery<Reply<Key>> {
  const { api, queries } = useAccount();
  const query = useQuery({ ...options, queryKey: [key, sent], queryFn: () => api.call(key, sent) }, queries);
  return {
    data: query.data,
    loading: query.isLoading,
    fetching: query.isFetching,
    error: query.error,
    retry: () => query.refetch(),
  };
}

/** Reads an endpoint that answers in pages and takes a `cursor` in its query. */
export function usePagedQuery<Key extends PagedKey>(
  key: Key,
  sent: Sent<Key>,
  options?: QueryOptions,
): PagedQuery<ItemOf<Key>> {
  const { api, queries } = useAccount();
  const query = useInfiniteQuery(
    {
      ...options,
      queryKey: [key, sent],
      initialPageParam: undefined as string | undefined,
      queryFn: ({ pageParam: cursor }) =>
        api.call(key, { ...sent, query: { ...(sent as { query?: object }).query, cursor } }) as Promise<
          Page<ItemOf<Key>>
        >,
      getNextPageParam: (page) => page.next,
    },
    queries,
  );
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return {
    items,
    loading: query.isLoading,
    fetching: query.isFetching,
    error: query.error,
    hasMore: query.hasNextPage,
    loadMore: () => void (query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage()),
    retry: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}

/** After a write, fetches every query of these endpoints again. */
export function useRefresh(): (...keys: EndpointKey[]) => Promise<void> {
  const { queries } = useAccount();
  return useCallback(
    (...keys) =>
      queries.invalidateQueries({ predicate: ({ queryKey }) => keys.some((key) => key === queryKey[0]) }),
    [queries],
  );
}
