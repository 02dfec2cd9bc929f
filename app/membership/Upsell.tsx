import { useAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { UpsellSheet } from '@/src/components/membership/UpsellSheet';
import { tierFor } from '@/src/domain/membership/tiers';
import { upsellAtom, useGate } from '@/src/hooks/membership/useGate';
import { useAccount } from '@/src/hooks/useServices';
import { useOpenRoute } from '../navigation/useAppNavigation';

export function Upsell(): ReactNode {
  const [feature, setFeature] = useAtom(upsellAtom);
  const { membership } = useAccount();
  const { allows } = useGate();
  const open = useOpenRoute();

  // A payment may have been settled since the app last asked. The sheet then closes by itself.
  useEffect(() => {
    if (!feature) return;
    if (allows(feature)) setFeature(null);
    else void membership.refresh();
  }, [feature, allows, membership, setFeature]);

  if (!feature) return null;

  const showPlans = (): void => {
    setFeature(null);
    open('Membership', { tier: tierFor[feature] });
  };

  return <UpsellSheet feature={feature} onPlans={showPlans} onClose={() => setFeature(null)} />;
}
