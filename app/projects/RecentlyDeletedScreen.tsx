import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletedItem } from '@/src/components/projects/DeletedItem';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { List } from '@/src/components/ui/List';
import { Text } from '@/src/components/ui/Text';
import { KEEP_DELETED_DAYS } from '@/src/domain/sync/limits';
import { useRecentlyDeleted } from '@/src/hooks/projects/useRecentlyDeleted';
import { Screen } from '../navigation/Screen';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation('projects');
  const { deleted, restore } = useRecentlyDeleted();
  const hint = t('deleted.hint', { days: KEEP_DELETED_DAYS });
  return (
    <Screen title={t('deleted.title')} fixed={deleted.length > 0}>
      {deleted.length === 0 ? (
        <EmptyState icon="trash" title={t('deleted.empty')} hint={hint} />
      ) : (
        <List
          data={deleted}
          keyExtractor={({ row }) => row.id}
          renderItem={({ item }) => <DeletedItem item={item} onRestore={() => restore(item)} />}
          ListHeaderComponent={
            <Text variant="small" ink="secondary" className="pb-3">
              {hint}
            </Text>
          }
        />
      )}
    </Screen>
  );
}
