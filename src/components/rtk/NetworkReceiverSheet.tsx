import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContractForm } from '@/src/hooks/useContractForm';
import type { Sighting } from '@/src/services/rtk/link';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { Text } from '../ui/Text';
import { EndpointFields, submitWithAddress } from './EndpointFields';

interface NetworkReceiverSheetProps {
  onAdd(receiver: Sighting): Promise<void>;
  onClose(): void;
}

export function NetworkReceiverSheet({ onAdd, onClose }: NetworkReceiverSheetProps): ReactNode {
  const { t } = useTranslation(['rtk', 'common']);
  const form = useContractForm({
    schema: (contract) => contract.networkReceiverFormSchema,
    initial: { host: '', name: '' },
    onValid: ({ name, host, port }) => onAdd({ name, address: `${host}:${port}` }).then(onClose),
  });
  return (
    <FormSheet
      title={t('devices.network_title')}
      submitLabel={t('devices.connect')}
      submit={submitWithAddress(form)}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <Text variant="small" ink="secondary">
        {t('devices.network_hint')}
      </Text>
      <EndpointFields form={form} />
      <FormText
        control={form.control}
        name="name"
        label={t('common:name')}
        placeholder={t('form.optional')}
      />
    </FormSheet>
  );
}
