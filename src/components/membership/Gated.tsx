import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tierFor, type PaidFeature } from '@/src/domain/membership/tiers';
import { useGate } from '@/src/hooks/membership/useGate';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

function Locked({ feature }: { feature: PaidFeature }): ReactNode {
  const { t } = useTranslation('membership');
  const { admit } = useGate();
  const focused = useIsFocused();
  const offer = useEffectEvent((wanted: PaidFeature) => void (focused && admit(wanted)));
  useEffect(() => offer(feature), [feature]);

  return (
    <EmptyState
      icon="lock-closed"
      title={t(`features.${feature}.name`)}
      hint={t('gate.locked', { tier: t(`tiers.${tierFor[feature]}`) })}
    >
      <Button icon="diamond" label={t('gate.unlock')} onPress={() => admit(feature)} />
    </EmptyState>
  );
}

/** For paid content that an address can reach. Without the tier it shows a lock and opens the upsell sheet. */
export function Gated({ feature, children }: { feature: PaidFeature; children: ReactNode }): ReactNode {
  return useGate().allows(feature) ? children : <Locked feature={feature} />;
}
