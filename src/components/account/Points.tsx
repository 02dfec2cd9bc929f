import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface Point {
  icon: IconName;
  title?: string;
  text: string;
}

/** Ruled statements, each beside an icon. */
export function Points({ points }: { points: Point[] }): ReactNode {
  return (
    <Panel role="list" className="px-4">
      {points.map(({ icon, title, text }, at) => (
        <View
          key={icon}
          role="listitem"
          className={`flex-row gap-3 border-border py-3 ${at > 0 ? 'border-t' : ''}`}
        >
          <Icon name={icon} />
          <View className="flex-1 gap-0.5">
            {!!title && (
              <Text variant="small" weight="semibold">
                {title}
              </Text>
            )}
            <Text variant="small" ink={title ? 'secondary' : 'text'}>
              {text}
            </Text>
          </View>
        </View>
      ))}
    </Panel>
  );
}
