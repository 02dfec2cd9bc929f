import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorites } from '@/src/hooks/classics/useFavorites';
import { IconButton } from '../ui/Button';

export function FavoriteButton({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation('classics');
  const favorites = useFavorites();
  const favorite = favorites.has(bookId);
  return (
    <IconButton
      icon={favorite ? 'heart' : 'heart-outline'}
      label={t(favorite ? 'favorite.remove' : 'favorite.add')}
      onPress={() => favorites.toggle(bookId)}
    />
  );
}
