import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Annotation } from '@/src/contract/classics';
import { legible } from '@/src/domain/classics/rareForms';
import { Text } from '../ui/Text';
import { bookFace } from './typeface';

export function Quote({ note: { quote, citation }, lines }: { note: Annotation; lines: number }): ReactNode {
  return (
    <View className="gap-1 border-l-2 border-warning pl-3">
      <Text numberOfLines={lines} style={{ fontFamily: bookFace }}>
        {legible(quote)}
      </Text>
      <Text variant="caption" ink="secondary">
        {citation}
      </Text>
    </View>
  );
}
