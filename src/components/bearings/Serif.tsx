import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';
import { useSerif } from '@/src/hooks/compass/useSerif';

/**
 * Sets a mountain, a division or a wording in the dial's typeface, inside a `Text`. The face is bold
 * already, and Android would swap it for the system's if asked for a bolder one.
 */
export const Serif = memo(function Serif({ children }: { children: string }): ReactNode {
  return <Text style={{ fontFamily: useSerif(), fontWeight: 'normal' }}>{children}</Text>;
});
