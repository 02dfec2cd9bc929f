import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { toRadians } from '@/src/domain/geodesy/angles';
import type { Motion } from '@/src/hooks/compass/useMotion';
import { useTheme } from '@/src/hooks/useTheme';

const LEVEL_WITHIN = Math.sin(toRadians(2));
const AT_THE_RIM = Math.sin(toRadians(10));
const TRAVEL = 14;

export function BubbleLevel({ motion: { raisedRight, raisedTop } }: { motion: Motion }): ReactNode {
  const { t } = useTranslation('compass');
  const { success, warning } = useTheme().colours;
  const floating = useAnimatedStyle(() => {
    const tilt = Math.hypot(raisedRight.get(), raisedTop.get());
    const reach = TRAVEL / Math.max(tilt, AT_THE_RIM);
    return {
      backgroundColor: tilt < LEVEL_WITHIN ? success : warning,
      transform: [{ translateX: raisedRight.get() * reach }, { translateY: -raisedTop.get() * reach }],
    };
  });

  return (
    <View
      role="img"
      aria-label={t('level')}
      className="h-11 w-11 items-center justify-center rounded-full border border-border bg-surface"
    >
      <View className="absolute h-px w-full bg-border" />
      <View className="absolute h-full w-px bg-border" />
      <View className="absolute h-5 w-5 rounded-full border border-outline" />
      <Animated.View style={[{ width: 12, height: 12, borderRadius: 6 }, floating]} />
    </View>
  );
}
