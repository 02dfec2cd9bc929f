import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { tones } from '../ui/tones';

const discs = {
  done: tones.success,
  current: { fill: 'bg-primary', ink: 'onPrimary' },
  later: tones.neutral,
} as const;

interface StepProps {
  number: number;
  title: string;
  state: keyof typeof discs;
  /** Shown only while this is the current step. */
  children: ReactNode;
}

export function Step({ number, title, state, children }: StepProps): ReactNode {
  const { fill, ink } = discs[state];
  return (
    <Panel className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className={`h-[2rem] w-[2rem] items-center justify-center rounded-full ${fill}`}>
          {state === 'done' ? (
            <Icon name="checkmark" ink={ink} />
          ) : (
            <Text variant="small" weight="bold" ink={ink}>
              {number}
            </Text>
          )}
        </View>
        <Text
          role="heading"
          weight="semibold"
          ink={state === 'current' ? 'text' : 'secondary'}
          className="flex-1"
        >
          {title}
        </Text>
      </View>
      {state === 'current' && children}
    </Panel>
  );
}
