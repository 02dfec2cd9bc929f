import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface HeaderProps {
  title: string;
  /** Actions and the RTK chip, at the right. */
  children?: ReactNode;
}

/** A tab page has no bar, only an accent icon and title. */
export function PageTitle({ title, icon, children }: HeaderProps & { icon: IconName }): ReactNode {
  return (
    <View className="mx-4 mb-2 mt-3 min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-2">
      <Icon name={icon} size={30} />
      <Text role="heading" variant="page" ink="primary" className="max-w-[86%] grow">
        {title}
      </Text>
      <View className="flex-row items-center">{children}</View>
    </View>
  );
}

/** A pushed page has an inset strip with the way back. */
export function HeaderStrip({ title, onBack, children }: HeaderProps & { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mx-4 mb-2 mt-3 min-h-12 flex-row flex-wrap content-center items-center justify-end rounded-lg bg-surface pr-2">
      <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />
      <Text
        role="heading"
        variant="title"
        ink="primary"
        numberOfLines={2}
        className="min-w-[4.5rem] flex-1 pr-1"
      >
        {title}
      </Text>
      <View className="flex-row items-center">{children}</View>
    </View>
  );
}
