import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/src/components/ui/Section';
import { EntryGrid } from '../navigation/EntryGrid';

export function Tools(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('tools')}>
      <EntryGrid place="home" />
    </Section>
  );
}
