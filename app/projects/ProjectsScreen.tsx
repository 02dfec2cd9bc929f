import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProjectForm } from '@/src/components/projects/ProjectForm';
import { ProjectList } from '@/src/components/projects/ProjectList';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { SplitView } from '@/src/components/ui/SplitView';
import { useProjects } from '@/src/hooks/projects/useProjects';
import { useRecentlyDeleted } from '@/src/hooks/projects/useRecentlyDeleted';
import { useIsWide } from '@/src/hooks/useTheme';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ProjectDetail } from './ProjectDetail';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useAppNavigation();
  const wide = useIsWide();
  const projects = useProjects();
  const { deleted } = useRecentlyDeleted();
  const [making, setMaking] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const selected = projects.find(({ id }) => id === selectedId) ?? projects[0];

  function open(projectId: string): void {
    setMaking(false);
    if (wide) setSelectedId(projectId);
    else navigation.navigate('Project', { projectId });
  }

  const deletedLink = (
    <Button
      variant="quiet"
      icon="trash-outline"
      label={t('deleted.title')}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
  const list = (
    <ProjectList
      selectedId={wide ? selected?.id : undefined}
      footer={deletedLink}
      onOpen={open}
      onNew={() => setMaking(true)}
    />
  );

  return (
    <Screen title={t('title')} tabIcon="folder" fixed={!!selected} fullWidth={wide && !!selected}>
      {!selected && (
        <EmptyState icon="folder-open" title={t('empty.title')} hint={t('empty.hint')}>
          <Button icon="add" label={t('project.new')} onPress={() => setMaking(true)} />
          {deleted.length > 0 && deletedLink}
        </EmptyState>
      )}
      {selected && !wide && list}
      {selected && wide && (
        <SplitView list={list} detail={<ProjectDetail key={selected.id} project={selected} named />} />
      )}
      {making && <ProjectForm onSaved={open} onClose={() => setMaking(false)} />}
    </Screen>
  );
}
