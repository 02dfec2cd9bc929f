import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShelfBook } from '@/src/hooks/classics/useCatalogue';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { Wrap } from '../ui/Section';
import { Cover } from './Cover';

export function BookPills({ book, favorite }: { book: ShelfBook; favorite?: boolean }): ReactNode {
  const { t } = useTranslation('classics');
  if (!book.memberOnly && !book.downloaded && !favorite) return null;
  return (
    <Wrap className="pt-1">
      {book.memberOnly && (
        <Pill tone="warning" icon={book.locked ? 'lock-closed' : 'diamond'} label={t('book.members')} />
      )}
      {book.downloaded && <Pill tone="success" icon="checkmark-circle" label={t('download.done')} />}
      {favorite && <Pill icon="heart" label={t('favorite.is')} />}
    </Wrap>
  );
}

interface BookRowProps {
  book: ShelfBook;
  /** In place of the author and length. */
  detail?: string;
  favorite?: boolean;
  selected?: boolean;
  onPress(): void;
}

export function BookRow({ book, detail, favorite, ...row }: BookRowProps): ReactNode {
  const { t } = useTranslation('classics');
  const about = [book.author, t('book.characters', { count: book.length })].filter(Boolean).join(' · ');
  return (
    <ListRow {...row} title={book.title} detail={detail ?? about} leading={<Cover title={book.title} />}>
      <BookPills book={book} favorite={favorite} />
    </ListRow>
  );
}
