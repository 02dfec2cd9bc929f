import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Book } from '@/src/contract/classics';
import { Facts, type Fact } from '../ui/Facts';

export function BookFacts({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation('classics');
  const shown = (['edition', 'source', 'licence'] as const).filter(
    (name) => name !== 'edition' || book.edition,
  );
  return <Facts facts={shown.map((name): Fact => [t(`book.${name}`), book[name] || t('book.not_stated')])} />;
}
