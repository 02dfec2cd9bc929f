import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-10">
      <View className="mb-3 rounded-full bg-primary/5 p-5">
        <IconDisc name={icon} size={96} />
      </View>
      <Text role="heading" variant="title" className="max-w-full text-center">
        {title}
      </Text>
      <Text variant="small" ink="secondary" className="w-full max-w-[340px] text-center">
        {hint}
      </Text>
      {children && <View className="mt-5 max-w-full gap-2">{children}</View>}
    </View>
  );
}
