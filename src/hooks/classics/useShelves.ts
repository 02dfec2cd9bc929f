import { categories } from '@/src/domain/classics/limits';
import type { ShelfBook } from './useCatalogue';
import { useFavorites } from './useFavorites';

export const shelves = ['favorites', 'downloads', 'all', ...categories] as const;
export type Shelf = (typeof shelves)[number];

export function useShelves(books: ShelfBook[]): (shelf: Shelf) => ShelfBook[] {
  const favorites = useFavorites();
  return (shelf) =>
    books.filter(({ id, downloaded, category }) => {
      if (shelf === 'favorites') return favorites.has(id);
      return shelf === 'downloads' ? downloaded : shelf === 'all' || shelf === category;
    });
}
