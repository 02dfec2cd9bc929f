import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Wrap } from './Section';
import { Text } from './Text';
import { tones, type Tone } from './tones';

const icons: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  /** Buttons, under the text. */
  children?: ReactNode;
}

export function Notice({ tone = 'primary', icon, title, text, children }: NoticeProps): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <View
      role={tone === 'warning' || tone === 'danger' ? 'alert' : undefined}
      className={`gap-2 rounded-lg p-3 ${fill}`}
    >
      <View className="flex-row gap-2">
        <Icon name={icon ?? icons[tone]} ink={ink} />
        <View className="flex-1 gap-0.5">
          {!!title && (
            <Text variant="small" weight="semibold" ink={ink}>
              {title}
            </Text>
          )}
          {!!text && <Text variant="small">{text}</Text>}
        </View>
      </View>
      {children && <Wrap>{children}</Wrap>}
    </View>
  );
}
