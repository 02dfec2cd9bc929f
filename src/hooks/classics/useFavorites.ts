import { favoriteId } from '@/src/domain/classics/ids';
import { useAction } from '../useAction';
import { useRows } from '../useRows';
import { useAccount } from '../useServices';

export interface Favorites {
  has(bookId: string): boolean;
  toggle(bookId: string): void;
}

export function useFavorites(): Favorites {
  const { store, userId } = useAccount();
  const rows = useRows();
  const has = (bookId: string): boolean => !!rows.get('favorite', favoriteId(userId, bookId));
  const toggle = useAction((bookId: string) => {
    const id = favoriteId(userId, bookId);
    return has(bookId)
      ? store.remove('favorite', id)
      : store.save({ op: 'create', kind: 'favorite', id, fields: { bookId } });
  });
  return { has, toggle: toggle.run };
}
