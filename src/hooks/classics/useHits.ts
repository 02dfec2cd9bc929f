import { useInfiniteQuery } from '@tanstack/react-query';
import type { BookHits, Hit, SearchRequest } from '@/src/contract/classics';
import { HITS_PER_PAGE } from '@/src/domain/classics/limits';
import type { PagedQuery, QueryStatus } from '../useApi';
import { useAccount } from '../useServices';
import type { ShelfBook } from './useCatalogue';
import { statusOf, useLibrary, useLibraryQuery } from './useLibraryQuery';

const HITS_IN_PREVIEW = 3;

/** One hit as the reader follows it: where it lies, and which it is of how many. */
export interface FollowedHit extends Pick<Hit, 'start' | 'end'> {
  phrase: string;
  ordinal: number;
  count: number;
}

export type ListedHit = Hit & FollowedHit;

function listed(found: BookHits | undefined, { phrase, skip }: SearchRequest): ListedHit[] {
  return found?.hits.map((hit, at) => ({ ...hit, phrase, ordinal: skip + at, count: found.count })) ?? [];
}

/** A downloaded book is always searched on the device, so its hits belong to the version that will open. */
export function useFindHits(book: ShelfBook): (request: SearchRequest) => Promise<ListedHit[]> {
  const ask = useLibrary();
  return async (request) => {
    const [found] = await ask((library) =>
      book.downloaded
        ? library.searchDevice([book], request)
        : library.searchServer({ ...request, bookId: book.id }),
    );
    return listed(found, request);
  };
}

export function useBookHits(book: ShelfBook, phrase: string): PagedQuery<ListedHit> {
  const find = useFindHits(book);
  const query = useInfiniteQuery(
    {
      queryKey: ['classics.hits', book.version, phrase],
      staleTime: Infinity,
      initialPageParam: 0,
      queryFn: ({ pageParam: skip }) => find({ phrase, skip, take: HITS_PER_PAGE }),
      getNextPageParam: ([first], _pages, skip) =>
        first && skip + HITS_PER_PAGE < first.count ? skip + HITS_PER_PAGE : null,
    },
    useAccount().queries,
  );
  return {
    ...statusOf(query),
    items: query.data?.pages.flat() ?? [],
    hasMore: query.hasNextPage,
    loadMore: () => void (query.error ?? query.fetchNextPage({ cancelRefetch: false })),
  };
}

export interface LibraryHits {
  /** Books with no hits are there for their title or author. */
  groups: { book: ShelfBook; hits: ListedHit[] }[];
  device: QueryStatus;
  server: QueryStatus;
}

/** The device's results show at once, whatever becomes of the server's. */
export function useLibraryHits(books: ShelfBook[], phrase: string): LibraryHits {
  const request = { phrase, skip: 0, take: HITS_IN_PREVIEW };
  const open = books.filter(({ locked }) => !locked);
  const [here, away] = [open.filter((book) => book.downloaded), open.filter((book) => !book.downloaded)];
  const keyOf = (place: string, among: ShelfBook[]): unknown[] => [
    place,
    phrase,
    among.map(({ version }) => version),
  ];

  const titles = useLibraryQuery(keyOf('classics.titles', books), (library) =>
    library.searchTitles(books, phrase),
  );
  const device = useLibraryQuery(keyOf('classics.device', here), (library) =>
    library.searchDevice(here, request),
  );
  const server = useLibraryQuery(keyOf('GET /books/hits', away), (library) => library.searchServer(request), {
    enabled: away.length > 0,
  });

  const groups = books
    .map((book) => {
      const found = (book.downloaded ? device : server).data?.find(({ bookId }) => bookId === book.id);
      return { book, hits: book.locked ? [] : listed(found, request) };
    })
    .filter(({ book, hits }) => hits.length > 0 || titles.data?.includes(book.id));
  return { groups, device, server };
}
