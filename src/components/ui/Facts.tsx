import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export type Fact = [label: string, value: ReactNode];

/** Ruled lines of a label and its value. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <View>
      {facts.map(([label, value], at) => (
        <View
          key={label}
          role="group"
          aria-label={label}
          className={`flex-row flex-wrap justify-between gap-x-4 border-border py-2 ${at > 0 ? 'border-t' : ''}`}
        >
          <Text variant="small" ink="secondary" className="shrink">
            {label}
          </Text>
          <Text variant="small" weight="medium" numeric selectable className="max-w-full shrink">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
