import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui/Text';

const HIGHEST_SHOWN = 99;

export function UnreadCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('support');
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('unread', { count })}
      className="min-w-[1.25rem] items-center rounded-full bg-danger px-1.5 py-0.5"
    >
      <Text variant="caption" weight="bold" ink="onPrimary" numeric>
        {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
