import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '@/src/contract/shop';
import { useContractForm } from '@/src/hooks/useContractForm';
import { Choices } from '../ui/Choices';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';

interface InvoiceSheetProps {
  initial: Invoice;
  onSend(invoice: Invoice): Promise<void>;
  onClose(): void;
}

export function InvoiceSheet({ initial, onSend, onClose }: InvoiceSheetProps): ReactNode {
  const { t } = useTranslation('shop');
  const { control, submit, formState } = useContractForm({
    schema: (contract) => contract.invoiceRequestSchema,
    initial,
    onValid: onSend,
  });
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;

  return (
    <FormSheet
      title={t('invoice.request')}
      submitLabel={t('invoice.send')}
      dirty={formState.isDirty}
      submit={submit}
      onClose={onClose}
    >
      <Choices
        label={t('invoice.for')}
        value={kind}
        onChange={setKind}
        options={[
          { value: 'person', label: t('invoice.person'), icon: 'person' },
          { value: 'company', label: t('invoice.company'), icon: 'business' },
        ]}
      />
      <FormText control={control} name="title" label={t(`invoice.name.${kind}`)} />
      {kind === 'company' && (
        <FormText
          control={control}
          name="taxId"
          label={t('invoice.tax_id')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormText
        control={control}
        name="email"
        label={t('invoice.email')}
        hint={t('invoice.email_hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
    </FormSheet>
  );
}
