import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanSheet } from '@/src/components/membership/PlanSheet';
import { SalePill } from '@/src/components/shop/Pills';
import { StaffTable } from '@/src/components/staff/StaffTable';
import { Button, IconButton } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Text } from '@/src/components/ui/Text';
import { formatMoney } from '@/src/domain/shop/money';
import { useTermText } from '@/src/hooks/membership/useTermText';
import { useShopCall } from '@/src/hooks/shop/useShopCall';
import { usePagedQuery } from '@/src/hooks/useApi';
import { useAccount } from '@/src/hooks/useServices';
import { StaffScreen } from '../../staff/StaffScreen';

export function PlansScreen(): ReactNode {
  const { t } = useTranslation(['membership', 'shop']);
  const { newId } = useAccount();
  const termText = useTermText();
  const call = useShopCall();
  const query = usePagedQuery('GET /staff/plans', {});
  const [editedId, setEditedId] = useState<string>();
  const add = { icon: 'add', label: t('office.add'), onPress: () => setEditedId(newId()) } as const;
  const close = (): void => setEditedId(undefined);

  return (
    <StaffScreen title={t('office.title')} fullWidth={false} actions={<IconButton {...add} />}>
      <StaffTable
        label={t('office.title')}
        query={query}
        filters={
          <Text variant="small" ink="secondary">
            {t('office.help')}
          </Text>
        }
        keyOf={({ id }) => id}
        onOpen={({ id }) => setEditedId(id)}
        columns={[
          { title: t('office.plan'), width: 180, cell: (plan) => termText(plan) },
          { title: t('shop:office.status'), width: 110, cell: ({ onSale }) => <SalePill onSale={onSale} /> },
          {
            title: t('shop:office.price'),
            width: 100,
            numeric: true,
            cell: ({ priceCents }) => formatMoney(priceCents),
          },
        ]}
        empty={
          <EmptyState icon="diamond" title={t('office.empty')} hint={t('office.empty_hint')}>
            <Button {...add} />
          </EmptyState>
        }
      />
      {editedId && (
        <PlanSheet
          plan={query.items.find(({ id }) => id === editedId)}
          onSave={(body) => call('PUT /staff/plans/:id', { params: { id: editedId }, body }).then(close)}
          onClose={close}
        />
      )}
    </StaffScreen>
  );
}
