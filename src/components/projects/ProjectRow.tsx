import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Row } from '@/src/contract/rows';
import { contentsOf } from '@/src/domain/projects/contents';
import { useCountWords } from '@/src/hooks/projects/useCountWords';
import { useRows } from '@/src/hooks/useRows';
import { SyncPill } from '../sync/SyncPill';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface ProjectRowProps extends Pick<ListRowProps, 'leading' | 'detail' | 'selected' | 'onPress'> {
  project: Row<'project'>;
}

export function ProjectRow({ project, ...row }: ProjectRowProps): ReactNode {
  const { t } = useTranslation('projects');
  const counts = useCountWords()(contentsOf(useRows(), 'project', project.id));
  return (
    <ListRow icon="folder" title={project.name} {...row}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
        <Text variant="caption" ink="secondary" className="shrink">
          {counts.slice(0, 2).join(' · ') || t('project.no_buildings')}
        </Text>
        <SyncPill projectId={project.id} />
      </View>
    </ListRow>
  );
}
