import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Text } from '../ui/Text';

export function Masthead(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 pb-4">
      <Image aria-hidden source={require('@/assets/icons/splash.png')} style={{ width: 104, height: 104 }} />
      <Text role="heading" variant="page" ink="primary" className="pt-3">
        {t('app_name')}
      </Text>
      <Text ink="secondary" className="max-w-full text-center">
        {t('tagline')}
      </Text>
    </View>
  );
}
