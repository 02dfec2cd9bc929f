import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type DimensionValue,
  type ViewStyle,
} from 'react-native';
import { Panel } from './Panel';
import { Text } from './Text';

export interface Column<Item> {
  title: string;
  /** The least width in px at the usual text size. Spare room is shared in the same proportion. */
  width: number;
  numeric?: boolean;
  cell(item: Item, index: number): ReactNode;
}

interface TableProps<Item> {
  label: string;
  columns: Column<Item>[];
  items: readonly Item[];
  keyOf(item: Item): string;
  /** A shortcut for pointers. One of the cells must hold a button that does the same. */
  onRowPress?(item: Item): void;
}

function Row({ onPress, children }: { onPress?(): void; children: ReactNode }): ReactNode {
  const ruled = 'flex-row items-center border-t border-border px-1.5';
  return onPress ? (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className={`${ruled} active:bg-tint web:hover:bg-primary/5`}
    >
      {children}
    </Pressable>
  ) : (
    <View role="row" className={ruled}>
      {children}
    </View>
  );
}

const aligned = ({ numeric }: { numeric?: boolean }): string => `max-w-full ${numeric ? 'text-right' : ''}`;

/** For tens of rows. It scrolls sideways when its columns do not fit. */
export function Table<Item>({ label, columns, items, keyOf, onRowPress }: TableProps<Item>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const withText = (px: number): DimensionValue =>
    Platform.OS === 'web' ? (`${px / 16}rem` as DimensionValue) : px * fontScale;
  const sized = ({ width, numeric }: Column<Item>): ViewStyle => ({
    flex: width,
    alignItems: numeric ? 'flex-end' : 'flex-start',
  });
  const leastWidth = withText(columns.reduce((sum, column) => sum + column.width, 0));

  return (
    <Panel>
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        <View role="table" aria-label={label} className="grow" style={{ width: leastWidth }}>
          <View role="row" className="flex-row items-center bg-tint px-1.5">
            {columns.map((column) => (
              <View key={column.title} role="columnheader" className="px-1.5 py-2" style={sized(column)}>
                <Text variant="small" weight="semibold" ink="primary" className={aligned(column)}>
                  {column.title}
                </Text>
              </View>
            ))}
          </View>
          {items.map((item, index) => (
            <Row key={keyOf(item)} onPress={onRowPress && (() => onRowPress(item))}>
              {columns.map((column) => {
                const cell = column.cell(item, index);
                return (
                  <View key={column.title} role="cell" className="px-1.5 py-2" style={sized(column)}>
                    {typeof cell === 'object' ? (
                      cell
                    ) : (
                      <Text variant="small" numeric={column.numeric} className={aligned(column)}>
                        {cell}
                      </Text>
                    )}
                  </View>
                );
              })}
            </Row>
          ))}
        </View>
      </ScrollView>
    </Panel>
  );
}
