import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Order } from '@/src/contract/shop';
import { useTermText } from '@/src/hooks/membership/useTermText';
import { useIsWide } from '@/src/hooks/useTheme';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { Copyable } from './Copyable';
import { StatusPill } from './Pills';
import { Timeline } from './Timeline';
import { ItemLine, Total } from './Totals';

/** An order as both its shopper and the staff see it. `children` are further sections. */
export function OrderDetails({ order, children }: { order: Order; children: ReactNode }): ReactNode {
  const { t } = useTranslation('shop');
  const termText = useTermText();
  const { status, items, term, totalCents, shipment, recipient } = order;
  const wide = useIsWide();
  const column = wide ? 'flex-1 gap-2' : 'gap-2';

  return (
    <View className={wide ? 'flex-row gap-4' : 'gap-2'}>
      <View className={column}>
        <Section title={t('order.tracking')} action={<StatusPill status={status} />}>
          <Panel className="gap-3 p-4">
            <Timeline order={order} />
            {shipment && (
              <Copyable
                label={t('order.parcel', { carrier: shipment.carrier })}
                text={shipment.trackingNumber}
              />
            )}
            {recipient && (
              <Copyable
                label={t('checkout.deliver_to')}
                text={`${recipient.name}  ${recipient.phone}\n${recipient.address}`}
              />
            )}
          </Panel>
        </Section>
      </View>
      <View className={column}>
        <Section title={t('order.items')}>
          <Panel className="gap-3 p-4">
            {term && (
              <ItemLine icon="diamond" item={{ name: termText(term), priceCents: totalCents, quantity: 1 }} />
            )}
            {items.map((item) => (
              <ItemLine key={item.productId} item={item} />
            ))}
            <Total cents={totalCents} className="justify-between border-t border-border pt-3" />
          </Panel>
        </Section>
        {children}
      </View>
    </View>
  );
}
