import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const MAIN_CARD_PICTURE = 104;

interface MainCardProps {
  title: string;
  picture: ReactNode;
  /** The live figure. */
  value: ReactNode;
  detail: string;
  onPress(): void;
}

export function MainCard({ title, picture, value, detail, onPress }: MainCardProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className="flex-row flex-wrap items-center gap-4 rounded-lg border border-border bg-surface py-3.5 pl-4 pr-3"
    >
      {picture}
      <View className="min-w-[7rem] flex-1 flex-row items-center">
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="heading" ink="primary" numeric>
            {value}
          </Text>
          <Text variant="caption" ink="secondary">
            {detail}
          </Text>
        </View>
        <Icon name="chevron-forward" ink="secondary" />
      </View>
    </Touchable>
  );
}
