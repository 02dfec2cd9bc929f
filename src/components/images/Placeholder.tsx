import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Loading } from '../ui/Progress';
import { Text } from '../ui/Text';

const icons = { absent: 'hourglass-outline', failed: 'cloud-offline-outline' } as const;

interface PlaceholderProps {
  state: 'loading' | keyof typeof icons;
  /** Whether there is room for more than an icon. */
  worded: boolean;
}

/** Fills a picture's frame for as long as the picture cannot. */
export function Placeholder({ state, worded }: PlaceholderProps): ReactNode {
  const { t } = useTranslation('images');
  if (state === 'loading') return <View className="absolute inset-0 bg-tint">{worded && <Loading />}</View>;
  return (
    <View
      accessible
      role="img"
      aria-label={t(state)}
      className="absolute inset-0 items-center justify-center gap-2 bg-tint p-2"
    >
      <Icon name={icons[state]} size={worded ? 32 : 22} ink="secondary" />
      {worded && (
        <Text variant="small" className="text-center">
          {t(state)}
        </Text>
      )}
    </View>
  );
}
