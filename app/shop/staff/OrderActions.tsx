import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemarkSheet, ShipSheet } from '@/src/components/shop/OfficeSheets';
import { Button, type ButtonProps } from '@/src/components/ui/Button';
import { Wrap } from '@/src/components/ui/Section';
import type { StaffOrder } from '@/src/contract/shop';
import { awaitsInvoice, stepsFrom, takesLatePayment } from '@/src/domain/shop/orderSteps';
import { useOrderDesk, type RemarkKind } from '@/src/hooks/shop/useOrderDesk';

type SheetKind = RemarkKind | 'ship';

/** A button for each thing that the order's state allows. */
export function OrderActions({ order }: { order: StaffOrder }): ReactNode {
  const { t } = useTranslation('shop');
  const { step, lastCarrier, ship, remark } = useOrderDesk(order);
  const [sheet, setSheet] = useState<SheetKind>();
  const steps = stepsFrom(order);
  const close = (): void => setSheet(undefined);

  const propsFor = (kind: SheetKind | 'settle' | 'deliver'): ButtonProps => ({
    label: t(`office.${kind}.title`),
    disabled: step.busy,
    className: 'grow',
    onPress: () => (kind === 'settle' || kind === 'deliver' ? step.run(kind) : setSheet(kind)),
  });

  return (
    <Wrap>
      {steps.includes('cancelled') && <Button variant="danger" {...propsFor('cancel')} />}
      {awaitsInvoice(order) && <Button variant="secondary" icon="document-text" {...propsFor('invoice')} />}
      {order.status === 'shipped' && <Button variant="secondary" icon="navigate" {...propsFor('track')} />}
      {(steps.includes('paid') || takesLatePayment(order)) && <Button icon="card" {...propsFor('settle')} />}
      {steps.includes('shipped') && <Button icon="cube" {...propsFor('ship')} />}
      {steps.includes('delivered') && <Button icon="checkmark" {...propsFor('deliver')} />}
      {sheet === 'ship' ? (
        <ShipSheet
          lastCarrier={lastCarrier}
          onShip={(shipment) => ship(shipment).then(close)}
          onClose={close}
        />
      ) : (
        sheet && (
          <RemarkSheet kind={sheet} onSend={(body) => remark(sheet, body).then(close)} onClose={close} />
        )
      )}
    </Wrap>
  );
}
