import type { ReactNode } from 'react';
import { useRows } from '@/src/hooks/useRows';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen, Screen } from '../navigation/Screen';
import { ProjectDetail } from './ProjectDetail';

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>): ReactNode {
  const project = useRows().get('project', route.params.projectId);
  if (!project) return <MissingScreen />;
  return (
    <Screen title={project.name} fixed>
      <ProjectDetail project={project} onLeave={navigation.goBack} />
    </Screen>
  );
}
