import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
}

/** A list beside its detail, for wide windows. */
export function SplitView({ list, detail }: SplitViewProps): ReactNode {
  return (
    <View className="flex-1 flex-row">
      <View className="w-2/5 min-w-[320px] max-w-[420px]">{list}</View>
      <View className="flex-1 border-l border-border">{detail}</View>
    </View>
  );
}
