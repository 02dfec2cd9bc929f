import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { bookFace } from './typeface';

const STITCHES = ['14%', '38%', '62%', '86%'] as const;
const SLIP_LENGTH = 5;

/** A thread-bound volume, with its title on a slip. */
export function Cover({ title, width = 48 }: { title: string; width?: number }): ReactNode {
  const characters = Array.from(title.replace(/^欽定|[\s（(].*/g, '')).slice(0, SLIP_LENGTH);
  const size = Math.floor(width * Math.min(0.29, 1.05 / characters.length));
  return (
    <View
      aria-hidden
      className="items-start rounded-sm bg-primary"
      style={{ width, height: width * 1.42, padding: width * 0.09 }}
    >
      <View className="items-center bg-surface" style={{ padding: width * 0.05 }}>
        {characters.map((character, at) => (
          <Text
            key={at}
            allowFontScaling={false}
            className="font-semibold text-text"
            style={{ fontFamily: bookFace, fontSize: size, lineHeight: size * 1.1 }}
          >
            {character}
          </Text>
        ))}
      </View>
      <View className="absolute inset-y-0 right-0 w-[15%] border-l border-onPrimary/50">
        {STITCHES.map((top) => (
          <View key={top} className="absolute inset-x-0 h-px bg-onPrimary/50" style={{ top }} />
        ))}
      </View>
    </View>
  );
}
