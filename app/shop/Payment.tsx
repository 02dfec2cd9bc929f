import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Copyable } from '@/src/components/shop/Copyable';
import { Notice } from '@/src/components/ui/Notice';
import { Card } from '@/src/components/ui/Panel';
import { Loading } from '@/src/components/ui/Progress';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { Wrap } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import type { Order } from '@/src/contract/shop';
import { formatMoney } from '@/src/domain/shop/money';
import { formatMinute } from '@/src/domain/text/dates';
import { useTermText } from '@/src/hooks/membership/useTermText';
import { useApiQuery } from '@/src/hooks/useApi';
import { AskSupport } from './AskSupport';

/** How and by when to pay for an order. `children` are buttons. */
export function Payment({ order, children }: { order: Order; children: ReactNode }): ReactNode {
  const { t } = useTranslation('shop');
  const termText = useTermText();
  const terms = useApiQuery('GET /payment-terms', {});
  const instructions = terms.data?.instructions;

  return (
    <Card icon="wallet" title={t('status.pending')}>
      <View className="gap-1">
        <Text variant="page" ink="primary" numeric>
          {formatMoney(order.totalCents)}
        </Text>
        {order.term && <Text variant="small">{t('payment.starts', { plan: termText(order.term) })}</Text>}
        <Text variant="small" ink="secondary">
          {t('payment.by', { time: formatMinute(order.payBy) })}
        </Text>
      </View>
      {terms.loading && <Loading />}
      {!terms.data && <RetryBanner query={terms} />}
      {instructions === '' && <Notice text={t('payment.ask')} />}
      {!!instructions && <Copyable label={t('payment.how')} text={instructions} />}
      <Copyable label={t('payment.reference')} text={String(order.number)} />
      <Wrap>
        <AskSupport className="grow" />
        {children}
      </Wrap>
    </Card>
  );
}
