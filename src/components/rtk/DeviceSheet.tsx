import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RtkDevice } from '@/src/contract/rtk';
import { useContractForm } from '@/src/hooks/useContractForm';
import { Button } from '../ui/Button';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';

interface DeviceSheetProps {
  device: RtkDevice;
  onRename(name: string): Promise<void>;
  onForget(): void;
  onClose(): void;
}

export function DeviceSheet({ device, onRename, onForget, onClose }: DeviceSheetProps): ReactNode {
  const { t } = useTranslation(['rtk', 'common']);
  const { control, submit, formState } = useContractForm({
    schema: (contract) => contract.rtkDeviceSchema.pick({ name: true }),
    initial: { name: device.name },
    onValid: ({ name }) => onRename(name).then(onClose),
  });
  return (
    <FormSheet title={t('devices.edit')} submit={submit} dirty={formState.isDirty} onClose={onClose}>
      <FormText
        control={control}
        name="name"
        label={t('common:name')}
        hint={`${t(`devices.type.${device.type}`)} · ${device.address}`}
      />
      <Button variant="danger" icon="trash" label={t('devices.forget')} onPress={onForget} />
    </FormSheet>
  );
}
