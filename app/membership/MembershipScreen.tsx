import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlanPicker } from '@/src/components/membership/PlanPicker';
import { StandingCard } from '@/src/components/membership/StandingCard';
import { TierComparison } from '@/src/components/membership/TierComparison';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import type { Plan } from '@/src/contract/membership';
import { planFor } from '@/src/domain/membership/plans';
import { formatMoney } from '@/src/domain/shop/money';
import { useEntitlements } from '@/src/hooks/membership/useEntitlements';
import { useGate } from '@/src/hooks/membership/useGate';
import { usePlans, useUnpaidOrder } from '@/src/hooks/membership/usePlans';
import { useErrorText } from '@/src/hooks/useWords';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { Payment } from '../shop/Payment';

export function MembershipScreen({ route, navigation }: ScreenProps<'Membership'>): ReactNode {
  const { t } = useTranslation(['membership', 'shop']);
  const errorText = useErrorText();
  const { tier } = useGate();
  const holdings = useEntitlements();
  const unpaid = useUnpaidOrder();
  const { plans, buy, restore, failure, ...query } = usePlans();
  const [picked, setPicked] = useState<Plan>();
  const plan = planFor(plans, picked ?? { tier: route.params?.tier ?? tier });

  const footer = (
    <>
      {!!failure && (
        <View className="w-full">
          <Notice tone="danger" text={errorText(failure)} />
        </View>
      )}
      <Button
        variant="secondary"
        label={t('restore')}
        busy={restore.busy}
        onPress={restore.run}
        className="grow"
      />
      {plan && !unpaid && (
        <Button
          label={t(plan.tier === tier ? 'renew' : 'buy', {
            tier: t(`tiers.${plan.tier}`),
            price: formatMoney(plan.priceCents),
          })}
          busy={buy.busy}
          onPress={() => buy.run(plan.id)}
          className="grow-[3]"
        />
      )}
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <StandingCard {...holdings} />
      {unpaid ? (
        <Payment order={unpaid}>
          <Button
            variant="secondary"
            icon="receipt"
            label={t('shop:order.view')}
            onPress={() => navigation.navigate('Order', { id: unpaid.id })}
            className="grow"
          />
        </Payment>
      ) : (
        <Section title={t('plans.title')}>
          <RetryBanner query={query} />
          {query.loading && <Loading />}
          {plan && <PlanPicker plans={plans} chosen={plan} onChoose={setPicked} />}
          {!plan && !query.loading && !query.error && <Notice tone="neutral" text={t('plans.none')} />}
        </Section>
      )}
      <Section title={t('compare.title')}>
        <TierComparison />
        <Text variant="caption" ink="secondary">
          {t('terms')}
        </Text>
      </Section>
    </Screen>
  );
}
