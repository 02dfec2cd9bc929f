import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Site } from '@/src/domain/survey/site';
import { Choices } from '../ui/Choices';

interface BuildingFilterProps {
  site: Site;
  value: string | undefined;
  onChange(buildingId: string | undefined): void;
}

export function BuildingFilter({ site, value, onChange }: BuildingFilterProps): ReactNode {
  const { t } = useTranslation('map');
  if (site.buildings.length < 2) return null;
  const buildings = site.buildings.map(({ building }) => ({ value: building.id, label: building.name }));
  return (
    <View>
      <ScrollView horizontal contentContainerClassName="px-4 pb-2">
        <Choices
          bare
          label={t('filter')}
          options={[{ value: undefined, label: t('all') }, ...buildings]}
          value={value}
          onChange={onChange}
        />
      </ScrollView>
    </View>
  );
}
