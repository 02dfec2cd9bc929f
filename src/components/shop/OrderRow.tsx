import type { ReactNode } from 'react';
import type { Order } from '@/src/contract/shop';
import { formatMoney } from '@/src/domain/shop/money';
import { formatDay } from '@/src/domain/text/dates';
import { useOrderText } from '@/src/hooks/shop/useOrderText';
import { ListRow } from '../ui/ListRow';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { StatusPill } from './Pills';
import { OrderPicture } from './ProductPicture';

export function OrderRow({ order, onPress }: { order: Order; onPress(): void }): ReactNode {
  const orderText = useOrderText();
  return (
    <ListRow
      leading={<OrderPicture order={order} />}
      title={orderText(order)}
      detail={`#${order.number} · ${formatDay(order.createdAt)}`}
      onPress={onPress}
    >
      <Wrap className="items-center justify-between pt-1">
        <StatusPill status={order.status} />
        <Text weight="bold" ink="primary" numeric>
          {formatMoney(order.totalCents)}
        </Text>
      </Wrap>
    </ListRow>
  );
}
