import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useChosenProject } from '@/src/hooks/projects/useChosen';
import { useRows } from '@/src/hooks/useRows';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen, Screen } from '../navigation/Screen';
import { ExportForm } from './ExportForm';

export function ExportScreen({ route: { params }, navigation }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation('export');
  const { project } = useChosenProject(params);
  const building = useRows().get('building', params?.buildingId);

  if (project) return <ExportForm scope={{ project, building }} onScope={navigation.replaceParams} />;
  if (params?.projectId || params?.buildingId) return <MissingScreen />;
  return (
    <Screen title={t('title')}>
      <EmptyState icon="share" title={t('empty.title')} hint={t('empty.hint')}>
        <Button
          icon="folder"
          label={t('empty.action')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Projects' })}
        />
      </EmptyState>
    </Screen>
  );
}
