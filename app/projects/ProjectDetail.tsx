import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingRow } from '@/src/components/projects/BuildingRow';
import { NewBuildingForm } from '@/src/components/projects/NewBuildingForm';
import { ProjectFacts } from '@/src/components/projects/ProjectFacts';
import { ProjectForm } from '@/src/components/projects/ProjectForm';
import { RowSections, type RowSection } from '@/src/components/projects/RowSections';
import { SitePlan } from '@/src/components/projects/SitePlans';
import { Starters } from '@/src/components/projects/Starters';
import { SyncPill } from '@/src/components/sync/SyncPill';
import { IconButton } from '@/src/components/ui/Button';
import { ListRow } from '@/src/components/ui/ListRow';
import { Wrap } from '@/src/components/ui/Section';
import type { Row } from '@/src/contract/rows';
import { useProjectStanding } from '@/src/hooks/sync/useSyncStatus';
import { useRows } from '@/src/hooks/useRows';
import { EntryGrid } from '../navigation/EntryGrid';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { DeleteButton } from './DeleteButton';
import { useRowSections } from './useRowSections';

interface ProjectDetailProps {
  project: Row<'project'>;
  /** Shows the project's name, for a pane that has no header. */
  named?: boolean;
  onLeave?(): void;
}

export function ProjectDetail({ project, named, onLeave }: ProjectDetailProps): ReactNode {
  const { t } = useTranslation('projects');
  const { id: projectId, name } = project;
  const navigation = useAppNavigation();
  const { filled, empty } = useRowSections('project', projectId);
  const { attention } = useProjectStanding(projectId);
  const [sheet, setSheet] = useState<'project' | 'building'>();
  const close = (): void => setSheet(undefined);
  const address = project.address || t('project.no_address');

  function openBuilding(buildingId: string): void {
    close();
    navigation.navigate('Building', { buildingId });
  }

  const buildings: RowSection = {
    title: t('project.buildings'),
    rows: useRows().list('building', projectId),
    Row: BuildingRow,
    addLabel: t('building.new'),
    onOpen: openBuilding,
    onAdd: () => setSheet('building'),
  };
  const header = (
    <>
      <ListRow
        icon={named ? 'folder' : 'location'}
        title={named ? name : address}
        detail={named ? address : undefined}
        actions={<IconButton icon="create" label={t('project.edit')} onPress={() => setSheet('project')} />}
      >
        <Wrap>
          <SyncPill projectId={projectId} />
        </Wrap>
      </ListRow>
      {attention > 0 && (
        <ListRow
          icon="alert-circle"
          tone="warning"
          title={t('project.review')}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      <SitePlan project={project} onPress={() => navigation.navigate('Map', { projectId })} />
      <EntryGrid place="project" params={{ projectId }} />
    </>
  );
  const footer = (
    <>
      <Starters title={t('project.add')} starters={empty} />
      <ProjectFacts project={project} />
      <DeleteButton kind="project" row={project} onLeave={onLeave} />
    </>
  );

  return (
    <>
      <RowSections header={header} sections={[buildings, ...filled]} footer={footer} />
      {sheet === 'project' && <ProjectForm project={project} onSaved={close} onClose={close} />}
      {sheet === 'building' && <NewBuildingForm project={project} onSaved={openBuilding} onClose={close} />}
    </>
  );
}
