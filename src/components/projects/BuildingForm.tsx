import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Row } from '@/src/contract/rows';
import { useBuildingForm } from '@/src/hooks/projects/useProjectForms';
import { DateField } from '../ui/DateField';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { KindChoices } from './KindChoices';

export function BuildingForm({
  building,
  onClose,
}: {
  building: Row<'building'>;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('projects');
  const { control, submit, formState } = useBuildingForm(building, onClose);
  const kind = useWatch({ control, name: 'kind' });
  return (
    <FormSheet title={t('building.edit')} submit={submit} dirty={formState.isDirty} onClose={onClose}>
      <FormText control={control} name="name" label={t('building.name')} />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => <KindChoices value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="completedOn"
        render={({ field, fieldState }) => (
          <DateField
            label={t(`building.date_${kind}`)}
            hint={t('building.date_hint')}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormText control={control} name="notes" label={t('building.notes')} multiline />
    </FormSheet>
  );
}
