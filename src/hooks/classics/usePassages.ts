import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Passage } from '@/src/contract/classics';
import { openingParts, partOf, type PartRange } from '@/src/domain/classics/passages';
import type { Edition } from '@/src/services/classics/slots';
import type { QueryStatus } from '../useApi';
import { useAccount } from '../useServices';
import { statusOf, useLibrary } from './useLibraryQuery';

/** The stretch of a book around the place where it was opened. It grows as the reader nears either end. */
export interface Stretch extends QueryStatus {
  passages: Passage[];
  reachesEnd: boolean;
  loadEarlier(): void;
  loadLater(): void;
}

const only = (part: number): PartRange => ({ first: part, last: part });

export function usePassages(book: Edition, origin: number): Stretch {
  const ask = useLibrary();
  const opening = openingParts(origin);
  const query = useInfiniteQuery(
    {
      queryKey: ['classics.passages', book.version, opening],
      staleTime: Infinity,
      gcTime: 0,
      structuralSharing: false,
      initialPageParam: opening,
      queryFn: ({ pageParam }) => ask((library) => library.passages(book, pageParam)),
      getPreviousPageParam: (_page, _pages, { first }) => (first > 0 ? only(first - 1) : null),
      getNextPageParam: (_page, _pages, { last }) => (last < partOf(book.length - 1) ? only(last + 1) : null),
    },
    useAccount().queries,
  );
  const idle = !query.isFetching && !query.error;

  function retry(): Promise<unknown> {
    if (query.isFetchNextPageError) return query.fetchNextPage();
    return query.isFetchPreviousPageError ? query.fetchPreviousPage() : query.refetch();
  }

  return {
    ...statusOf(query),
    retry,
    passages: useMemo(() => query.data?.pages.flat() ?? [], [query.data]),
    reachesEnd: !query.hasNextPage,
    loadEarlier: () => void (idle && query.hasPreviousPage && query.fetchPreviousPage()),
    loadLater: () => void (idle && query.hasNextPage && query.fetchNextPage()),
  };
}
