import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { contentsOf } from '@/src/domain/projects/contents';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useCountWords } from '@/src/hooks/projects/useCountWords';
import { useRows } from '@/src/hooks/useRows';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { buildingIcons } from './KindChoices';

export function BuildingRow({ id, onPress }: { id: string; onPress(): void }): ReactNode {
  const { t } = useTranslation('projects');
  const rows = useRows();
  const bearingText = useBearingText();
  const counts = useCountWords()(contentsOf(rows, 'building', id));
  const building = rows.get('building', id);
  if (!building) return null;
  const { name, kind, facing } = building;
  return (
    <ListRow
      icon={buildingIcons[kind]}
      title={name}
      detail={facing ? bearingText.summary(facing) : undefined}
      onPress={onPress}
    >
      <Text variant="caption" ink="secondary">
        {[t(`building.${kind}`), ...counts.slice(0, 2)].join(' · ')}
      </Text>
    </ListRow>
  );
}
