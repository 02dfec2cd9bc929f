import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Order, TrackingEvent } from '@/src/contract/shop';
import { stepsAhead } from '@/src/domain/shop/orderSteps';
import { formatMinute } from '@/src/domain/text/dates';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { statusIcons } from './Pills';

const icons: Record<TrackingEvent['kind'], IconName> = {
  ...statusIcons,
  pending: 'receipt',
  lapsed: 'time',
  note: 'navigate',
};

const looks = {
  past: { disc: 'bg-tint', icon: 'primary', line: 'bg-primary/40' },
  latest: { disc: 'bg-primary', icon: 'onPrimary', line: 'bg-border' },
  ahead: { disc: 'border border-dashed border-outline', icon: 'secondary', line: 'bg-border' },
} as const;

/** What has happened to an order, then the steps that are still to come. */
export function Timeline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('shop');
  const steps = [...order.trackingEvents, ...stepsAhead(order).map((kind) => ({ kind, text: '', at: null }))];
  const latest = order.trackingEvents.length - 1;

  return (
    <View role="list" aria-label={t('order.tracking')}>
      {steps.map(({ kind, text, at }, index) => {
        const look = looks[index === latest ? 'latest' : at ? 'past' : 'ahead'];
        const last = index === steps.length - 1;
        return (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <View className={`h-7 w-7 items-center justify-center rounded-full ${look.disc}`}>
                <Icon name={icons[kind]} size={14} ink={look.icon} />
              </View>
              {!last && <View className={`w-0.5 flex-1 ${look.line}`} />}
            </View>
            <View className={`flex-1 pt-1 ${last ? '' : 'pb-4'}`}>
              <Text
                variant="small"
                weight={index === latest ? 'semibold' : 'normal'}
                ink={at ? 'text' : 'secondary'}
              >
                {kind === 'note' ? text : t(`events.${kind}`)}
              </Text>
              {kind !== 'note' && !!text && <Text variant="small">{text}</Text>}
              <Text variant="caption" ink="secondary" numeric>
                {at ? formatMinute(at) : t('order.not_yet')}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
