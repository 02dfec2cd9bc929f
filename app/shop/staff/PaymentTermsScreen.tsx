import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormText } from '@/src/components/ui/FormFields';
import type { PaymentTerms } from '@/src/contract/shop';
import { LONGEST_WAIT_HOURS } from '@/src/domain/shop/limits';
import { useShopCall } from '@/src/hooks/shop/useShopCall';
import { useFirstAnswer } from '@/src/hooks/staff/useFirstAnswer';
import { useApiQuery } from '@/src/hooks/useApi';
import { useContractForm } from '@/src/hooks/useContractForm';
import { PendingStaffForm, StaffForm } from '../../staff/StaffForm';

function TermsForm({ initial }: { initial: PaymentTerms }): ReactNode {
  const { t } = useTranslation('shop');
  const call = useShopCall();
  const form = useContractForm({
    schema: (contract) => contract.paymentTermsSchema,
    initial,
    onValid: (body) => call('PUT /staff/payment-terms', { body }),
  });

  return (
    <StaffForm title={t('office.terms.title')} form={form}>
      <FormText
        control={form.control}
        name="instructions"
        label={t('payment.how')}
        hint={t('office.terms.instructions_hint')}
        multiline
        numberOfLines={7}
      />
      <FormNumber
        control={form.control}
        name="payWithinHours"
        label={t('office.terms.hours')}
        hint={t('office.terms.hours_hint')}
        whole
        min={1}
        max={LONGEST_WAIT_HOURS}
        className="pt-2"
      />
    </StaffForm>
  );
}

export function PaymentTermsScreen(): ReactNode {
  const { t } = useTranslation('shop');
  const query = useApiQuery('GET /payment-terms', {});
  const terms = useFirstAnswer(query);
  return terms ? (
    <TermsForm initial={terms} />
  ) : (
    <PendingStaffForm title={t('office.terms.title')} query={query} />
  );
}
