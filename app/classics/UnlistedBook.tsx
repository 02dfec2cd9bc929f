import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import type { Catalogue } from '@/src/hooks/classics/useCatalogue';
import { MissingScreen, Screen } from '../navigation/Screen';

/** Stands in for a book that is not in the catalogue, or not yet. */
export function UnlistedBook({ catalogue }: { catalogue: Catalogue }): ReactNode {
  const { t } = useTranslation('classics');
  if (!catalogue.fetching && !catalogue.error) return <MissingScreen />;
  return (
    <Screen title={t('title')}>{catalogue.error ? <RetryBanner query={catalogue} /> : <Loading />}</Screen>
  );
}
