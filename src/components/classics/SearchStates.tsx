import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

export function NoHits(): ReactNode {
  const { t } = useTranslation('classics');
  return <EmptyState icon="search" title={t('search.none')} hint={t('search.none_hint')} />;
}

export function SearchHint(): ReactNode {
  const { t } = useTranslation('classics');
  return <EmptyState icon="search" title={t('search.prompt')} hint={t('search.prompt_hint')} />;
}
