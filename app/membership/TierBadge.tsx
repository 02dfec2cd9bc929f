import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/src/components/ui/Pill';
import { liveOn } from '@/src/domain/membership/entitlements';
import { useEntitlements } from '@/src/hooks/membership/useEntitlements';

export function TierBadge(): ReactNode {
  const { t } = useTranslation('membership');
  const { entitlements, today } = useEntitlements();
  const [current] = liveOn(entitlements, today);
  if (!current) return null;
  return <Pill label={t('standing.last_day', { day: current.expiresAt })} />;
}
