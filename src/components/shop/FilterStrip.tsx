import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Choices } from '../ui/Choices';

/** Chips on one line, which scrolls sideways so that the list below keeps its room. */
export function FilterStrip<Value>(props: ComponentProps<typeof Choices<Value>>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="grow"
    >
      <View className="grow">
        <Choices bare {...props} />
      </View>
    </ScrollView>
  );
}
