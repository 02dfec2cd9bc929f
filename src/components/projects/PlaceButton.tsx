import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PlaceButtonProps {
  project: { name: string } | undefined;
  building?: { name: string };
  disabled?: boolean;
  onPress(): void;
}

/** The line that says where a screen's work goes, and opens a picker. The project's name is shortened first. */
export function PlaceButton({ project, building, disabled, onPress }: PlaceButtonProps): ReactNode {
  const { t } = useTranslation('projects');
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-11 max-w-full shrink flex-row items-center gap-1.5"
    >
      <Icon name="folder" size={16} />
      {project && building && (
        <>
          <Text variant="small" ink="secondary" numberOfLines={1} className="min-w-[2rem] shrink-[100000]">
            {project.name}
          </Text>
          <Text variant="small" ink="secondary">
            ›
          </Text>
        </>
      )}
      <Text
        variant="small"
        weight="medium"
        ink={project ? 'text' : 'primary'}
        numberOfLines={1}
        className="shrink"
      >
        {(building ?? project)?.name ?? t('building.choose')}
      </Text>
      <Icon name="chevron-down" size={16} ink="secondary" />
    </Touchable>
  );
}
