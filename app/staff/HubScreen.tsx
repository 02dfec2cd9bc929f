import { useIsFocused } from '@react-navigation/native';
import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Wrap } from '@/src/components/ui/Section';
import { EntryRows } from '../navigation/EntryRows';
import type { AppFeature } from '../navigation/feature';
import { useFeatures } from '../navigation/registry';
import { StaffScreen } from './StaffScreen';

const placeOf = ({ entries }: AppFeature): number =>
  entries?.find(({ place }) => place === 'staff')?.order ?? 0;

export function HubScreen(): ReactNode {
  const { t } = useTranslation('staff');
  const features = [...useFeatures()].sort((a, b) => placeOf(a) - placeOf(b));
  const focused = useIsFocused();

  return (
    <StaffScreen title={t('title')} fullWidth={false}>
      {/* Mounting the tiles anew fetches their figures again after a visit to one of the lists. */}
      <Wrap key={String(focused)}>
        <Suspense>
          {features.map(({ StaffFigures }, at) => StaffFigures && <StaffFigures key={at} />)}
        </Suspense>
      </Wrap>
      <Section title={t('manage')}>
        <EntryRows place="staff" />
      </Section>
    </StaffScreen>
  );
}
