import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tools, type Tool } from '@/src/domain/floorplan/marking';
import { Icon, type IconName } from '../ui/Icon';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const toolIcons: Record<Tool, IconName> = { wall: 'home', arrow: 'navigate', outline: 'locate' };

export function ToolRow({ onPress }: { onPress(tool: Tool): void }): ReactNode {
  const { t } = useTranslation('floorplan');
  return (
    <Wrap>
      {tools.map((tool) => (
        <Touchable
          key={tool}
          onPress={() => onPress(tool)}
          className="min-w-[5rem] flex-1 items-center gap-0.5 rounded-lg border border-border bg-surface px-1 py-2"
        >
          <Icon name={toolIcons[tool]} />
          <Text variant="caption" weight="medium" className="text-center">
            {t(`${tool}.tool`)}
          </Text>
        </Touchable>
      ))}
    </Wrap>
  );
}
