import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThreadRow } from '@/src/components/support/ThreadRow';
import { Choices } from '@/src/components/ui/Choices';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { PagedList } from '@/src/components/ui/List';
import { SearchBar } from '@/src/components/ui/SearchBar';
import { THREAD_STATES, type ThreadState } from '@/src/domain/support/rules';
import { useThreads } from '@/src/hooks/support/useConsole';
import { useSearchTerm } from '@/src/hooks/useSearchTerm';

interface ThreadListProps {
  selectedId: string | undefined;
  onOpen(userId: string): void;
}

export function ThreadList({ selectedId, onOpen }: ThreadListProps): ReactNode {
  const { t } = useTranslation(['support', 'staff']);
  const search = useSearchTerm();
  const [state, setState] = useState<ThreadState>('waiting');
  const threads = useThreads(state, search.term);
  const empty = search.term ? (
    <EmptyState icon="search" title={t('staff:table.no_match')} hint={t('staff:table.no_match_hint')} />
  ) : (
    <EmptyState icon="checkmark-done" title={t('console.empty')} hint={t(`console.empty_hints.${state}`)} />
  );

  return (
    <>
      <View className="gap-2 px-4 pb-2">
        <SearchBar label={t('console.search')} value={search.text} onChange={search.setText} />
        {!search.term && (
          <Choices
            bare
            label={t('console.show')}
            options={THREAD_STATES.map((value) => ({ value, label: t(`console.states.${value}`) }))}
            value={state}
            onChange={setState}
          />
        )}
      </View>
      <PagedList
        query={threads}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => (
          <ThreadRow
            thread={item}
            selected={item.user.id === selectedId}
            onPress={() => onOpen(item.user.id)}
          />
        )}
        empty={empty}
      />
    </>
  );
}
