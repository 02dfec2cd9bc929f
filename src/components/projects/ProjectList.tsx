import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProjects } from '@/src/hooks/projects/useProjects';
import { IconButton } from '../ui/Button';
import { List } from '../ui/List';
import { SearchBar } from '../ui/SearchBar';
import { NoMatch } from './NoMatch';
import { ProjectRow } from './ProjectRow';
import { SiteThumbnail } from './SitePlans';

interface ProjectListProps {
  selectedId: string | undefined;
  footer: ReactNode;
  onOpen(projectId: string): void;
  onNew(): void;
}

export function ProjectList({ selectedId, footer, onOpen, onNew }: ProjectListProps): ReactNode {
  const { t } = useTranslation('projects');
  const [query, setQuery] = useState('');
  const projects = useProjects(query);
  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pb-2">
        <SearchBar label={t('search')} value={query} onChange={setQuery} className="flex-1" />
        <IconButton
          icon="add"
          ink="onPrimary"
          label={t('project.new')}
          onPress={onNew}
          className="rounded-lg bg-primary"
        />
      </View>
      <List
        data={projects}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ProjectRow
            project={item}
            detail={item.address}
            leading={<SiteThumbnail project={item} />}
            selected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
          />
        )}
        ListEmptyComponent={NoMatch}
        ListFooterComponent={<View className="items-center pt-2">{footer}</View>}
      />
    </>
  );
}
