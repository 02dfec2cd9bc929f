import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/src/components/ui/Figure';
import { Pill } from '@/src/components/ui/Pill';
import { useApiQuery } from '@/src/hooks/useApi';

export function ReviewFigure(): ReactNode {
  const { t } = useTranslation('community');
  const { data } = useApiQuery('GET /staff/report-counts', {});
  return <Figure perRow={3} label={t('review.figure')} value={data ? data.hidden + data.visible : '–'} />;
}

export function ReviewBadge(): ReactNode {
  const { t } = useTranslation('community');
  const count = useApiQuery('GET /staff/report-counts', {}).data?.hidden;
  return !!count && <Pill tone="warning" label={t('review.badge', { count })} />;
}
