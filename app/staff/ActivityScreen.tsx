import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffTable } from '@/src/components/staff/StaffTable';
import { TwoLines } from '@/src/components/staff/TwoLines';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { formatMinute } from '@/src/domain/text/dates';
import { useActionText } from '@/src/hooks/staff/useActionText';
import { usePagedQuery } from '@/src/hooks/useApi';
import { useSearchTerm } from '@/src/hooks/useSearchTerm';
import { StaffScreen } from './StaffScreen';

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation('staff');
  const actionText = useActionText();
  const search = useSearchTerm();
  const query = usePagedQuery('GET /staff/actions', { query: { search: search.term } });

  return (
    <StaffScreen title={t('log.title')}>
      <StaffTable
        label={t('log.title')}
        query={query}
        search={{ ...search, label: t('log.search') }}
        keyOf={({ id }) => String(id)}
        columns={[
          {
            title: t('log.what'),
            width: 200,
            cell: (entry) => <TwoLines main={actionText(entry)} detail={entry.subject} />,
          },
          { title: t('log.detail'), width: 180, cell: ({ detail }) => detail },
          {
            title: t('log.who'),
            width: 130,
            cell: (entry) => <TwoLines main={entry.staffName} detail={entry.staffPhone} />,
          },
          { title: t('log.when'), width: 135, numeric: true, cell: ({ at }) => formatMinute(at) },
        ]}
        empty={<EmptyState icon="time" title={t('log.empty')} hint={t('log.empty_hint')} />}
      />
    </StaffScreen>
  );
}
