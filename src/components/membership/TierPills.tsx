import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tierFor, type PaidFeature, type Tier } from '@/src/domain/membership/tiers';
import { useGate } from '@/src/hooks/membership/useGate';
import { Pill } from '../ui/Pill';

export function TierPill({ tier }: { tier: Tier }): ReactNode {
  const { t } = useTranslation('membership');
  const label = t(`tiers.${tier}`);
  return tier === 'none' ? <Pill tone="neutral" label={label} /> : <Pill icon="diamond" label={label} />;
}

/** Names the tier that a feature needs, for as long as the user lacks it. */
export function LockPill({ feature }: { feature: PaidFeature }): ReactNode {
  const { t } = useTranslation('membership');
  if (useGate().allows(feature)) return null;
  return <Pill tone="warning" icon="lock-closed" label={t(`tiers.${tierFor[feature]}`)} />;
}
