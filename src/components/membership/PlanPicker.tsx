import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '@/src/contract/membership';
import { liveOn, paidTiers, withTerm } from '@/src/domain/membership/entitlements';
import { planFor } from '@/src/domain/membership/plans';
import { useEntitlements } from '@/src/hooks/membership/useEntitlements';
import { Choices } from '../ui/Choices';
import { Text } from '../ui/Text';
import { PlanTiles } from './PlanTiles';

interface PlanPickerProps {
  plans: Plan[];
  chosen: Plan;
  onChoose(plan: Plan | undefined): void;
}

/** A tier and a length, with the dates that buying them would give. */
export function PlanPicker({ plans, chosen, onChoose }: PlanPickerProps): ReactNode {
  const { t } = useTranslation('membership');
  const { entitlements, today } = useEntitlements();
  const outcome = liveOn(withTerm(entitlements, chosen, today), today).map(({ tier, expiresAt }, at) =>
    t(at === 0 ? 'plans.outcome' : 'standing.then', { tier: t(`tiers.${tier}`), day: expiresAt }),
  );
  const offered = paidTiers.filter((tier) => plans.some((plan) => plan.tier === tier));

  return (
    <>
      <Choices
        bare
        label={t('plans.tier')}
        value={chosen.tier}
        onChange={(tier) => onChoose(planFor(plans, { ...chosen, tier }))}
        options={offered.map((value) => ({ value, label: t(`tiers.${value}`) }))}
      />
      <PlanTiles
        plans={plans.filter(({ tier }) => tier === chosen.tier)}
        chosen={chosen}
        onChoose={onChoose}
      />
      <Text variant="small" ink="secondary" numeric>
        {outcome.join('\n')}
      </Text>
    </>
  );
}
