import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Row } from '@/src/contract/rows';
import { IconButton } from '../ui/Button';
import { IconDisc } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { buildingIcons } from './KindChoices';

interface BuildingCardProps {
  building: Row<'building'>;
  projectName: string;
  onEdit(): void;
}

export function BuildingCard({ building, projectName, onEdit }: BuildingCardProps): ReactNode {
  const { t } = useTranslation('projects');
  const { kind, completedOn, notes } = building;
  return (
    <Panel>
      <View className="flex-row items-center gap-3 p-3 pr-2">
        <IconDisc name={buildingIcons[kind]} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{t(`building.${kind}`)}</Text>
          <Text variant="small" ink="secondary">
            {t('building.in_project', { name: projectName })}
          </Text>
          {!!completedOn && (
            <Text variant="small" ink="secondary">
              {t(`building.dated_${kind}`, { day: completedOn })}
            </Text>
          )}
        </View>
        <IconButton icon="create" label={t('building.edit')} onPress={onEdit} />
      </View>
      {!!notes && (
        <View className="border-t border-border p-3">
          <Text variant="small" selectable>
            {notes}
          </Text>
        </View>
      )}
    </Panel>
  );
}
