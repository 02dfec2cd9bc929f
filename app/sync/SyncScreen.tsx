import { useAtomValue } from 'jotai';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusPanel } from '@/src/components/sync/StatusPanel';
import { UnsentRow } from '@/src/components/sync/UnsentRow';
import { Button } from '@/src/components/ui/Button';
import { List } from '@/src/components/ui/List';
import { Notice } from '@/src/components/ui/Notice';
import { Section } from '@/src/components/ui/Section';
import { agendaOf, type AgendaItem } from '@/src/domain/sync/agenda';
import { useBacklog, useSyncStatus } from '@/src/hooks/sync/useSyncStatus';
import { useAction } from '@/src/hooks/useAction';
import { useAccount } from '@/src/hooks/useServices';
import { useErrorText } from '@/src/hooks/useWords';
import { Screen } from '../navigation/Screen';
import { ConflictItem } from './ConflictItem';
import { RefusedItem } from './RefusedItem';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const errorText = useErrorText();
  const { sync, images } = useAccount();
  const status = useSyncStatus();
  const backlog = useBacklog();
  const uploads = useAtomValue(images.backlogAtom);
  const agenda = useMemo(() => agendaOf(backlog), [backlog]);
  const syncNow = useAction(() => {
    images.retry();
    return sync.now();
  });

  function renderItem({ item }: { item: AgendaItem }): ReactElement {
    if (item.type === 'heading') return <Section title={t(`sections.${item.key}`)} />;
    if (item.type === 'refused') return <RefusedItem refused={item.refused} />;
    if (item.type === 'conflict') return <ConflictItem conflict={item.conflict} />;
    return <UnsentRow edit={item.edit} />;
  }

  return (
    <Screen
      fixed
      title={t('title')}
      footer={
        <Button
          icon="sync"
          label={t('now')}
          busy={syncNow.busy || status.syncing}
          onPress={syncNow.run}
          className="grow"
        />
      }
    >
      <List
        data={agenda}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            <StatusPanel
              status={status}
              edits={backlog.queue.length}
              images={backlog.unsentImageIds.length}
            />
            {uploads.refusal && (
              <Notice
                tone="danger"
                title={t('refused.images', { count: uploads.refused })}
                text={errorText(uploads.refusal)}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}
