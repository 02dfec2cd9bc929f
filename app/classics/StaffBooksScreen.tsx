import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookFormSheet } from '@/src/components/classics/BookFormSheet';
import { StaffTable } from '@/src/components/staff/StaffTable';
import { TwoLines } from '@/src/components/staff/TwoLines';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Pill } from '@/src/components/ui/Pill';
import type { StaffBook } from '@/src/contract/classics';
import { usePagedQuery } from '@/src/hooks/useApi';
import { useSearchTerm } from '@/src/hooks/useSearchTerm';
import { StaffScreen } from '../staff/StaffScreen';

function AccessPill({ book }: { book: StaffBook }): ReactNode {
  const { t } = useTranslation('classics');
  if (book.withdrawn) return <Pill tone="neutral" label={t('staff.withdrawn')} />;
  return book.memberOnly ? (
    <Pill tone="warning" label={t('book.members')} />
  ) : (
    <Pill tone="success" label={t('staff.open')} />
  );
}

export function StaffBooksScreen(): ReactNode {
  const { t } = useTranslation('classics');
  const search = useSearchTerm();
  const query = usePagedQuery('GET /staff/books', { query: { search: search.term } });
  const [editing, edit] = useState<StaffBook>();

  return (
    <StaffScreen title={t('staff.title')}>
      <StaffTable
        label={t('staff.title')}
        query={query}
        search={{ ...search, label: t('staff.search') }}
        keyOf={({ id }) => id}
        onOpen={(book) => edit(book)}
        columns={[
          {
            title: t('book.title'),
            width: 180,
            cell: ({ title, author }) => <TwoLines main={title} detail={author} />,
          },
          { title: t('book.category'), width: 120, cell: ({ category }) => t(`shelves.${category}`) },
          { title: t('book.licence'), width: 160, cell: ({ licence }) => licence || t('book.not_stated') },
          { title: t('staff.access'), width: 110, cell: (book) => <AccessPill book={book} /> },
        ]}
        empty={<EmptyState icon="library" title={t('library.bare')} hint={t('staff.how_to_add')} />}
      />
      {editing && <BookFormSheet book={editing} onClose={() => edit(undefined)} />}
    </StaffScreen>
  );
}
