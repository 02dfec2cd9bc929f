import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { plainEastPositive } from '@/src/domain/bearings/typedAngles';
import { NumberField, type NumberFieldProps } from '../ui/NumberField';

export function DeclinationField(props: Omit<NumberFieldProps, 'label' | 'min' | 'max'>): ReactNode {
  const { t } = useTranslation('bearings');
  return (
    <NumberField
      label={t('declination.label')}
      hint={t('declination.hint')}
      unit="°"
      min={-180}
      max={180}
      prepare={plainEastPositive}
      {...props}
    />
  );
}
