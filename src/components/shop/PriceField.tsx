import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HIGHEST_PRICE_CENTS } from '@/src/domain/shop/limits';
import { plainYuan } from '@/src/domain/shop/money';
import { FormNumber } from '../ui/FormFields';

interface PriceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  className?: string;
}

/** A price in yuan. */
export function PriceField<Values extends FieldValues, Output>(
  props: PriceFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation('shop');
  return (
    <FormNumber
      {...props}
      label={t('office.price')}
      unit={t('office.yuan')}
      min={0.01}
      max={HIGHEST_PRICE_CENTS / 100}
      prepare={plainYuan}
    />
  );
}
