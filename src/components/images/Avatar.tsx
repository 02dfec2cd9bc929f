import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImageRef } from '@/src/contract/images';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Picture } from './Picture';

interface AvatarProps {
  image: ImageRef | null | undefined;
  name: string;
  size?: number;
}

/** A person's picture, or the first letter of their name. It is decoration: the name stands beside it. */
export function Avatar({ image, name, size = 40 }: AvatarProps): ReactNode {
  const letter = /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase();
  const initial = (
    <View className="absolute inset-0 items-center justify-center bg-tint">
      {letter ? (
        <Text
          ink="primary"
          weight="semibold"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {letter}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} />
      )}
    </View>
  );
  return (
    <View aria-hidden className="overflow-hidden rounded-full" style={{ width: size, height: size }}>
      {image ? <Picture image={image} fallback={initial} className="flex-1" /> : initial}
    </View>
  );
}
