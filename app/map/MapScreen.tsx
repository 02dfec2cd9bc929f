import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceButton } from '@/src/components/projects/PlaceButton';
import { ProjectPicker } from '@/src/components/projects/ProjectPicker';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useChosenProject } from '@/src/hooks/projects/useChosen';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { ProjectMap } from './ProjectMap';

export function MapScreen({ route, navigation }: ScreenProps<'Map'>): ReactNode {
  const { t } = useTranslation(['map', 'projects']);
  const { project } = useChosenProject(route.params);
  const [picking, setPicking] = useState(false);
  const show = (projectId: string, buildingId?: string): void =>
    navigation.setParams({ projectId, buildingId });

  return (
    <Screen title={t('title')} fixed={!!project} fullWidth>
      {project ? (
        <>
          <View className="-mt-2 items-start px-4">
            <PlaceButton project={project} onPress={() => setPicking(true)} />
          </View>
          <ProjectMap
            key={project.id}
            project={project}
            buildingId={route.params?.buildingId}
            onFilter={(buildingId) => show(project.id, buildingId)}
          />
        </>
      ) : (
        <EmptyState icon="map" title={t('no_project.title')} hint={t('no_project.hint')}>
          <Button icon="folder" label={t('projects:project.choose')} onPress={() => setPicking(true)} />
        </EmptyState>
      )}
      {picking && <ProjectPicker value={project?.id} onPick={show} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
