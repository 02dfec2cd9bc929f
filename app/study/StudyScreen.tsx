import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SchoolTiles } from '@/src/components/study/SchoolTiles';
import { Section } from '@/src/components/ui/Section';
import { EntryRows } from '../navigation/EntryRows';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function StudyScreen(): ReactNode {
  const { t } = useTranslation('study');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('title')} tabIcon="book">
      <EntryRows place="study" />
      <Section title={t('reference.schools')}>
        <SchoolTiles onChoose={(school) => navigation.navigate('Reference', { school })} />
      </Section>
    </Screen>
  );
}
