import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/ui/Notice';
import { useAccount } from '@/src/hooks/useServices';
import { byOrder, useFeatures } from '../navigation/registry';
import { Screen } from '../navigation/Screen';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { store, saved } = useAccount();
  const unreadable = store.unreadableCount() + saved.unreadableCount();
  const parts = useFeatures()
    .flatMap((feature) => feature.homePart ?? [])
    .sort(byOrder);

  return (
    <Screen title={t('app_name')} tabIcon="compass">
      {unreadable > 0 && <Notice tone="danger" text={t('unreadable', { count: unreadable })} />}
      {parts.map(({ order, Part }) => (
        <Part key={order} />
      ))}
    </Screen>
  );
}
