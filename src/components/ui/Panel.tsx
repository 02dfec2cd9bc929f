import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A bordered surface with no padding of its own. */
export function Panel({ className = '', ...props }: ViewProps): ReactNode {
  return (
    <View {...props} className={`overflow-hidden rounded-lg border border-border bg-surface ${className}`} />
  );
}

interface CardProps {
  title: string;
  icon: IconName;
  /** Sits at the right of the band. */
  badge?: ReactNode;
  children: ReactNode;
  className?: string;
}

/** A panel under an accent band. */
export function Card({ title, icon, badge, children, className }: CardProps): ReactNode {
  return (
    <Panel className={className}>
      <View className="flex-row flex-wrap items-center gap-2 bg-primary p-2">
        <View className="h-8 w-8 items-center justify-center rounded-full bg-onPrimary/20">
          <Icon name={icon} size={16} ink="onPrimary" />
        </View>
        <Text role="heading" ink="onPrimary" weight="semibold" className="min-w-24 flex-1">
          {title}
        </Text>
        {badge}
      </View>
      <View className="gap-3 p-4">{children}</View>
    </Panel>
  );
}
