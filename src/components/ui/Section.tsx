import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" weight="semibold" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

/** A row that wraps: for buttons, pills and figures. */
export function Wrap({ className = '', ...props }: ViewProps): ReactNode {
  return <View {...props} className={`flex-row flex-wrap gap-2 ${className}`} />;
}
