import { useMemo } from 'react';
import type { Book, Chapter } from '@/src/contract/classics';
import { categories } from '@/src/domain/classics/limits';
import { catalogueSlot, downloadsSlot, type Edition } from '@/src/services/classics/slots';
import { useGate } from '../membership/useGate';
import type { ApiQuery, QueryStatus } from '../useApi';
import { useSaved } from '../useSaved';
import { useLibraryQuery } from './useLibraryQuery';

/** A book as this device reads it: its version and length are those of the download, if there is one. */
export interface ShelfBook extends Book {
  downloaded: boolean;
  locked: boolean;
  latest: Edition;
}

export interface Catalogue extends QueryStatus {
  /** By category. Offline, they are the ones last seen. */
  books: ShelfBook[];
}

export function useCatalogue(): Catalogue {
  const query = useLibraryQuery(['GET /books'], (library) => library.refreshCatalogue().then(() => null));
  const [listed] = useSaved(catalogueSlot);
  const [downloads] = useSaved(downloadsSlot);
  const member = useGate().allows('memberBooks');
  const books = useMemo(
    () =>
      categories
        .flatMap((category) => listed.filter((book) => book.category === category))
        .map((book) => {
          const copy = downloads.find(({ id }) => id === book.id);
          return { ...book, ...copy, latest: book, downloaded: !!copy, locked: book.memberOnly && !member };
        }),
    [listed, downloads, member],
  );
  return { ...query, books };
}

export function useContents(book: Edition): ApiQuery<Chapter[]> {
  return useLibraryQuery(['classics.contents', book.version], (library) => library.contents(book), {
    staleTime: Infinity,
  });
}
