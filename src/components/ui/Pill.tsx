import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Pill({ label, tone = 'primary', icon, className = '' }: PillProps): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${fill} ${className}`}>
      {icon && <Icon name={icon} size={12} ink={ink} />}
      <Text variant="caption" weight="semibold" ink={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}
