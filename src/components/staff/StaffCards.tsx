import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Wrap } from '../ui/Section';
import type { Column } from '../ui/Table';
import { Text, type TextProps } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface StaffRows<Item> {
  /** On a phone the first is a card's title, and the others are its lines. */
  columns: Column<Item>[];
  keyOf(item: Item): string;
  onOpen?(item: Item): void;
  /** A row's own buttons, and the width in px that they take in the table. */
  actions?: { width: number; of(item: Item): ReactNode };
}

function Cell({ children, ...text }: TextProps): ReactNode {
  return typeof children === 'object' ? children : <Text {...text}>{children}</Text>;
}

/** The staff table's rows where the window is too narrow for columns. */
export function StaffCards<Item>({
  items,
  columns: [first, ...rest],
  keyOf,
  onOpen,
  actions,
}: StaffRows<Item> & { items: Item[] }): ReactNode {
  return items.map((item, at) => {
    const lines = rest
      .map(({ title, cell }) => ({ title, value: cell(item, at) }))
      .filter(({ value }) => value || value === 0);
    const buttons = actions?.of(item);
    const content = (
      <View className="gap-1.5 p-3">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 items-start">
            <Cell weight="semibold" className="max-w-full">
              {first?.cell(item, at)}
            </Cell>
          </View>
          {onOpen && <Icon name="chevron-forward" ink="secondary" />}
        </View>
        {lines.map(({ title, value }) => (
          <View key={title} className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="small" ink="secondary" className="w-[5rem]">
              {title}
            </Text>
            <View className="min-w-[7rem] flex-1 items-start">
              <Cell variant="small" className="max-w-full">
                {value}
              </Cell>
            </View>
          </View>
        ))}
      </View>
    );
    return (
      <Panel key={keyOf(item)}>
        {onOpen ? <Touchable onPress={() => onOpen(item)}>{content}</Touchable> : content}
        {!!buttons && <Wrap className="justify-end border-t border-border p-2">{buttons}</Wrap>}
      </Panel>
    );
  });
}
