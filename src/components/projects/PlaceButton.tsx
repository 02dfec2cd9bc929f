import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PlaceButtonProps {
  project: { name: string } | undefined;
  building?: { name: string };
  detail?: string;
  disabled?: boolean;
  onPress(): void;
}

/** The line that says where a screen's work goes, and opens a picker. */
export function PlaceButton({ project, building, detail, disabled, onPress }: PlaceButtonProps): ReactNode {
  const { t } = useTranslation('projects');
  const place = [project?.name, building?.name].filter(Boolean).join(' › ');
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-11 max-w-full shrink flex-row items-center gap-1.5"
    >
      <Icon name="folder" size={16} />
      <Text variant="small" ink="secondary" numberOfLines={2} className="shrink">
        <Text variant="small" weight="medium" ink={place ? 'text' : 'primary'}>
          {place || t('building.choose')}
        </Text>
        {!!detail && ` · ${detail}`}
      </Text>
      <Icon name="chevron-down" size={16} ink="secondary" />
    </Touchable>
  );
}
