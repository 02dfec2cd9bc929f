import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '@/src/contract/membership';
import { formatMoney } from '@/src/domain/shop/money';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PlanTilesProps {
  plans: Plan[];
  chosen: Plan;
  onChoose(plan: Plan): void;
}

export function PlanTiles({ plans, chosen, onChoose }: PlanTilesProps): ReactNode {
  const { t } = useTranslation('membership');
  return (
    <Wrap role="radiogroup" aria-label={t('plans.length')}>
      {plans.map((plan) => (
        <Touchable
          key={plan.id}
          role="radio"
          aria-checked={plan === chosen}
          onPress={() => onChoose(plan)}
          className={`min-w-[5.5rem] grow basis-[28%] items-center gap-0.5 rounded-lg ${plan === chosen ? 'border-2 border-primary bg-tint py-[11px]' : 'border border-border bg-surface py-3'}`}
        >
          <Text variant="small" weight="medium">
            {t('days', { count: plan.days })}
          </Text>
          <Text variant="heading" ink="primary" numeric>
            {formatMoney(plan.priceCents)}
          </Text>
          <Text variant="caption" ink="secondary" numeric>
            {t('plans.per_day', { price: formatMoney(Math.ceil(plan.priceCents / plan.days)) })}
          </Text>
        </Touchable>
      ))}
    </Wrap>
  );
}
