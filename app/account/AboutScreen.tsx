import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Points } from '@/src/components/account/Points';
import { Masthead } from '@/src/components/auth/Masthead';
import { ListRow } from '@/src/components/ui/ListRow';
import { Pill } from '@/src/components/ui/Pill';
import { Section } from '@/src/components/ui/Section';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';

const kept = [
  ['server', 'cloud-outline'],
  ['device', 'phone-portrait-outline'],
  ['others', 'people-outline'],
  ['position', 'location-outline'],
  ['never', 'eye-off-outline'],
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();

  return (
    <Screen title={t('about.title')}>
      <View className="items-center pt-4">
        <Masthead />
        <Pill tone="neutral" label={t('about.version', { version: Constants.expoConfig?.version })} />
      </View>
      <Section title={t('kept.title')}>
        <Points
          points={kept.map(([name, icon]) => ({
            icon,
            title: t(`kept.${name}`),
            text: t(`kept.${name}_text`),
          }))}
        />
      </Section>
      <ListRow
        icon="document-text"
        title={t('licences.title')}
        detail={t('licences.hint')}
        onPress={() => navigation.navigate('Licences')}
      />
    </Screen>
  );
}
