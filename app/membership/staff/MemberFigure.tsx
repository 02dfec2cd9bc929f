import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/src/components/ui/Figure';
import { useApiQuery } from '@/src/hooks/useApi';

export function MemberFigure(): ReactNode {
  const { t } = useTranslation('membership');
  const { data } = useApiQuery('GET /staff/member-count', {});
  return <Figure perRow={3} label={t('office.members')} value={data?.count ?? '–'} />;
}
