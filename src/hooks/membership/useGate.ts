import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useMemo } from 'react';
import { unlocks, type PaidFeature, type Tier } from '@/src/domain/membership/tiers';
import { useAccount } from '../useServices';

/** The feature that the upsell sheet is open for. */
export const upsellAtom = atom<PaidFeature | null>(null);

export interface Gate {
  tier: Tier;
  allows(feature: PaidFeature): boolean;
  /** For a tap: like `allows`, but a refusal opens the upsell sheet. */
  admit(feature: PaidFeature): boolean;
}

export function useGate(): Gate {
  const tier = useAtomValue(useAccount().membership.tierAtom);
  const setUpsell = useSetAtom(upsellAtom);
  return useMemo(
    () => ({
      tier,
      allows: (feature) => unlocks(tier, feature),
      admit(feature) {
        const allowed = unlocks(tier, feature);
        if (!allowed) setUpsell(feature);
        return allowed;
      },
    }),
    [tier, setUpsell],
  );
}
