import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/src/components/ui/Figure';
import { Pill } from '@/src/components/ui/Pill';
import { useApiQuery } from '@/src/hooks/useApi';

const useWaitingCount = (): number | undefined => useApiQuery('GET /staff/waiting-count', {}).data?.count;

export function WaitingFigure(): ReactNode {
  const { t } = useTranslation('support');
  return <Figure perRow={3} label={t('console.figure')} value={useWaitingCount() ?? '–'} />;
}

export function WaitingBadge(): ReactNode {
  const { t } = useTranslation('support');
  const count = useWaitingCount();
  return !!count && <Pill tone="warning" label={t('console.badge', { count })} />;
}
