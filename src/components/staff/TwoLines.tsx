import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

interface TwoLinesProps {
  main: string;
  detail?: string | null;
  /** An avatar or a small picture. */
  leading?: ReactNode;
}

/** A table cell with a quieter second line. */
export function TwoLines({ main, detail, leading }: TwoLinesProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-3">
      {leading}
      <View className="shrink">
        <Text variant="small" weight="semibold" numberOfLines={2}>
          {main}
        </Text>
        {!!detail && (
          <Text variant="caption" ink="secondary" numeric numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}
