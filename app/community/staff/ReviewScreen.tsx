import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewSheet } from '@/src/components/community/ReviewSheet';
import { Picture } from '@/src/components/images/Picture';
import { StaffTable } from '@/src/components/staff/StaffTable';
import { TwoLines } from '@/src/components/staff/TwoLines';
import { Choices } from '@/src/components/ui/Choices';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { Reported, ReviewQueue, Ruling } from '@/src/contract/community';
import { formatMinute } from '@/src/domain/text/dates';
import { useModeration } from '@/src/hooks/community/useModeration';
import { useAction } from '@/src/hooks/useAction';
import { usePagedQuery } from '@/src/hooks/useApi';
import { StaffScreen } from '../../staff/StaffScreen';

const queues: ReviewQueue[] = ['hidden', 'visible'];

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation('community');
  const moderation = useModeration();
  const [status, setStatus] = useState<ReviewQueue>('hidden');
  const [opened, setOpened] = useState<Reported | null>(null);
  const query = usePagedQuery('GET /staff/reports', { query: { status } });
  const rule = useAction(async (ruling: Ruling) => {
    if (opened && (await moderation.rule(opened, ruling))) setOpened(null);
  });

  const content = ({ kind, text, author, images: [image] }: Reported): ReactNode => (
    <TwoLines
      main={text || t('review.no_text')}
      detail={t(`review.${kind}_by`, { name: author.nickname })}
      leading={image && <Picture image={image} className="h-11 w-11 rounded-lg" />}
    />
  );
  const reasons = ({ reports }: Reported): ReactNode => (
    <TwoLines
      main={t('review.reports', { count: reports.length })}
      detail={[...new Set(reports.map(({ reason }) => t(`reasons.${reason}`)))].join(' · ')}
    />
  );

  return (
    <StaffScreen title={t('review.title')}>
      <StaffTable<Reported>
        label={t('review.title')}
        query={query}
        keyOf={({ kind, id }) => `${kind}/${id}`}
        onOpen={setOpened}
        filters={
          <Choices
            bare
            label={t('feed.scope')}
            options={queues.map((value) => ({ value, label: t(`review.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        columns={[
          { title: t('review.content'), width: 280, cell: content },
          { title: t('report.reason'), width: 160, cell: reasons },
          {
            title: t('review.since'),
            width: 135,
            numeric: true,
            cell: ({ reportedAt }) => formatMinute(reportedAt),
          },
        ]}
        empty={
          <EmptyState icon="shield-checkmark" title={t('review.empty')} hint={t(`review.${status}_hint`)} />
        }
      />
      {opened && <ReviewSheet reported={opened} rule={rule} onClose={() => setOpened(null)} />}
    </StaffScreen>
  );
}
