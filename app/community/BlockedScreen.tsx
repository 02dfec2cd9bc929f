import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/src/components/images/Avatar';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { PagedList } from '@/src/components/ui/List';
import { ListRow } from '@/src/components/ui/ListRow';
import { useModeration } from '@/src/hooks/community/useModeration';
import { useAction } from '@/src/hooks/useAction';
import { usePagedQuery } from '@/src/hooks/useApi';
import { Screen } from '../navigation/Screen';

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation('community');
  const blocked = usePagedQuery('GET /blocks', { query: {} });
  const unblock = useAction(useModeration().unblock);

  return (
    <Screen title={t('blocked.title')} fixed>
      <PagedList
        query={blocked}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar image={item.avatar} name={item.nickname} />}
            title={item.nickname}
            actions={
              <Button
                variant="quiet"
                label={t('blocked.undo')}
                disabled={unblock.busy}
                onPress={() => unblock.run(item)}
              />
            }
          />
        )}
        empty={<EmptyState icon="ban" title={t('blocked.empty')} hint={t('blocked.empty_hint')} />}
      />
    </Screen>
  );
}
