import { useAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { UpsellSheet } from '@/src/components/membership/UpsellSheet';
import { tierFor } from '@/src/domain/membership/tiers';
import { upsellAtom, useGate } from '@/src/hooks/membership/useGate';
import { useAccount } from '@/src/hooks/useServices';
import { useOpenRoute } from '../navigation/useAppNavigation';

/** iOS cannot dismiss a sheet underneath until this one has faded. */
const CLOSING_MS = Platform.OS === 'ios' ? 550 : 0;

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
    setTimeout(() => open('Membership', { tier: tierFor[feature] }), CLOSING_MS);
  };

  return <UpsellSheet feature={feature} onPlans={showPlans} onClose={() => setFeature(null)} />;
}
