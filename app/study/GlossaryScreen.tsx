import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Terms } from '@/src/components/study/Terms';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { SearchBar } from '@/src/components/ui/SearchBar';
import { searchTerms } from '@/src/services/study/glossary';
import { Screen } from '../navigation/Screen';

export function GlossaryScreen(): ReactNode {
  const { t } = useTranslation('study');
  const [query, setQuery] = useState('');
  const terms = searchTerms(query, t);
  return (
    <Screen title={t('glossary.title')}>
      <SearchBar label={t('glossary.search')} value={query} onChange={setQuery} />
      <Terms terms={terms} />
      {terms.length === 0 && (
        <EmptyState icon="search" title={t('glossary.no_match')} hint={t('glossary.no_match_hint')} />
      )}
    </Screen>
  );
}
