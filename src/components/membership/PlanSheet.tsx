import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Plan } from '@/src/contract/membership';
import { LONGEST_TERM_DAYS, paidTiers } from '@/src/domain/membership/entitlements';
import { useContractForm } from '@/src/hooks/useContractForm';
import { PriceField } from '../shop/PriceField';
import { Choices } from '../ui/Choices';
import { FormNumber } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { SwitchRow } from '../ui/SwitchRow';

interface PlanSheetProps {
  /** Missing for a new one. */
  plan?: Plan;
  onSave(fields: Omit<Plan, 'id'>): Promise<void>;
  onClose(): void;
}

export function PlanSheet({ plan, onSave, onClose }: PlanSheetProps): ReactNode {
  const { t } = useTranslation(['membership', 'shop']);
  const { control, submit, formState } = useContractForm({
    schema: ({ planFieldsSchema, yuanSchema }) =>
      planFieldsSchema.omit({ priceCents: true }).extend({ price: yuanSchema }),
    initial: plan ? { ...plan, price: plan.priceCents / 100 } : { tier: 'vip', days: 365, onSale: true },
    onValid: ({ price: priceCents, ...fields }) => onSave({ ...fields, priceCents }),
  });
  const { value: tier, onChange: setTier } = useController({ control, name: 'tier' }).field;
  const { value: onSale, onChange: setOnSale } = useController({ control, name: 'onSale' }).field;

  return (
    <FormSheet
      title={t(plan ? 'office.edit' : 'office.add')}
      dirty={formState.isDirty}
      submit={submit}
      onClose={onClose}
    >
      <Choices
        label={t('plans.tier')}
        value={tier}
        onChange={setTier}
        options={paidTiers.map((value) => ({ value, label: t(`tiers.${value}`) }))}
      />
      <FormNumber
        control={control}
        name="days"
        label={t('office.days')}
        whole
        min={1}
        max={LONGEST_TERM_DAYS}
      />
      <PriceField control={control} name="price" />
      <SwitchRow
        label={t('shop:office.on_sale')}
        detail={t('office.on_sale_hint')}
        value={onSale}
        onChange={setOnSale}
      />
    </FormSheet>
  );
}
