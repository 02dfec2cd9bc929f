import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shipment } from '@/src/contract/shop';
import type { RemarkKind } from '@/src/hooks/shop/useOrderDesk';
import { useContractForm } from '@/src/hooks/useContractForm';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';

interface ShipSheetProps {
  lastCarrier: string;
  onShip(shipment: Shipment): Promise<void>;
  onClose(): void;
}

export function ShipSheet({ lastCarrier, onShip, onClose }: ShipSheetProps): ReactNode {
  const { t } = useTranslation('shop');
  const { control, submit, formState } = useContractForm({
    schema: (contract) => contract.shipmentSchema,
    initial: { carrier: lastCarrier, trackingNumber: '' },
    onValid: onShip,
  });
  return (
    <FormSheet
      title={t('office.ship.title')}
      submitLabel={t('office.ship.confirm')}
      dirty={formState.isDirty}
      submit={submit}
      onClose={onClose}
    >
      <FormText control={control} name="carrier" label={t('office.ship.carrier')} />
      <FormText
        control={control}
        name="trackingNumber"
        label={t('office.ship.number')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => submit.run()}
      />
    </FormSheet>
  );
}

interface RemarkSheetProps {
  kind: RemarkKind;
  onSend(remark: { text: string }): Promise<void>;
  onClose(): void;
}

export function RemarkSheet({ kind, onSend, onClose }: RemarkSheetProps): ReactNode {
  const { t } = useTranslation('shop');
  const { control, submit, formState } = useContractForm({
    schema: (contract) => contract.remarkSchema,
    initial: { text: '' },
    onValid: onSend,
  });
  return (
    <FormSheet
      title={t(`office.${kind}.title`)}
      submitLabel={t(`office.${kind}.confirm`)}
      dirty={formState.isDirty}
      submit={submit}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="text"
        label={t(`office.${kind}.label`)}
        hint={t(`office.${kind}.hint`)}
        onSubmitEditing={() => submit.run()}
      />
    </FormSheet>
  );
}
