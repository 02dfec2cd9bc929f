import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FollowedHit } from '@/src/hooks/classics/useHits';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { Dock } from './Dock';

interface HitBarProps {
  hit: FollowedHit;
  onStep(by: number): void;
  onClose(): void;
}

export function HitBar({ hit: { phrase, ordinal, count }, onStep, onClose }: HitBarProps): ReactNode {
  const { t } = useTranslation('classics');
  return (
    <Dock active label={t('search.title')}>
      <View className="min-h-14 min-w-[5rem] flex-1 justify-center pl-3">
        <Text weight="semibold" numberOfLines={1}>
          {phrase}
        </Text>
        <Text aria-live="polite" variant="caption" ink="secondary" numeric>
          {t('search.position', { number: ordinal + 1, total: count })}
        </Text>
      </View>
      <IconButton icon="chevron-up" label={t('search.previous')} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-down" label={t('search.next')} onPress={() => onStep(1)} />
      <IconButton icon="close" ink="secondary" label={t('search.end')} onPress={onClose} />
    </Dock>
  );
}
