import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Shelf } from '@/src/hooks/classics/useShelves';
import { IconDisc, type IconName } from '../ui/Icon';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const shelfIcons: Record<Shelf, IconName> = {
  all: 'library',
  favorites: 'heart',
  downloads: 'cloud-done',
  changes: 'reorder-three',
  dwellings: 'home',
  landform: 'image',
  compass: 'compass',
  dates: 'calendar',
  building: 'hammer',
  surveying: 'analytics',
  other: 'book',
};

export interface Tile {
  icon: IconName;
  title: string;
  detail: string;
  onPress(): void;
}

/** Two to a row, or one when the text is large. */
export function Tiles({ tiles }: { tiles: Tile[] }): ReactNode {
  return (
    <Wrap>
      {tiles.map(({ icon, title, detail, onPress }) => (
        <Touchable
          key={title}
          onPress={() => onPress()}
          className="min-h-16 min-w-[8.5rem] grow basis-[45%] flex-row items-center gap-2.5 rounded-lg border border-border bg-surface p-2.5"
        >
          <IconDisc name={icon} size={36} />
          <View className="flex-1">
            <Text variant="small" weight="semibold">
              {title}
            </Text>
            <Text variant="caption" ink="secondary">
              {detail}
            </Text>
          </View>
        </Touchable>
      ))}
    </Wrap>
  );
}
