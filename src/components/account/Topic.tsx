import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc, type IconName } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';

interface TopicProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  children: ReactNode;
}

/** Explains an action above its button. */
export function Topic({ icon, tone, title, text, children }: TopicProps): ReactNode {
  return (
    <Panel className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconDisc name={icon} tone={tone} />
        <Text role="heading" weight="semibold" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="small" ink="secondary">
        {text}
      </Text>
      {children}
    </Panel>
  );
}
