import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import glyphs from '@/assets/fonts/ZiwuIcons.json';
import { useTheme } from '@/src/hooks/useTheme';
import type { Ink } from './Text';
import { tones, type Tone } from './tones';

/** Only the Ionicons in use ship. For another, write its name and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

const Ionicons = createIconSet(glyphs, 'ZiwuIcons', require('@/assets/fonts/ZiwuIcons.ttf'));

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
}

/** Decoration only: the control around an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 20, ink = 'primary' }: IconProps): ReactNode {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={ink === 'white' ? 'white' : colours[ink]} />;
});

interface IconDiscProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconDisc({ name, size = 44, tone = 'primary' }: IconDiscProps): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <View
      className={`items-center justify-center rounded-full ${fill}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={size / 2} ink={ink} />
    </View>
  );
}
