import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickSource } from '@/src/services/images/sources';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const sources: [PickSource, IconName][] = [
  ['camera', 'camera-outline'],
  ['library', 'images-outline'],
  ['files', 'folder-open-outline'],
];

export function SourceRows({ onPress }: { onPress(source: PickSource): void }): ReactNode {
  const { t } = useTranslation('images');
  return sources.map(([source, icon]) => (
    <ListRow key={source} icon={icon} title={t(`source.${source}`)} onPress={() => onPress(source)} />
  ));
}
