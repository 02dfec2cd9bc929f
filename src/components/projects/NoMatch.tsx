import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

export function NoMatch(): ReactNode {
  const { t } = useTranslation('projects');
  return <EmptyState icon="search" title={t('no_match.title')} hint={t('no_match.hint')} />;
}
