import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '@/src/contract/common';
import { plainEastPositive, plainNorthPositive } from '@/src/domain/bearings/typedAngles';
import { useContractForm } from '@/src/hooks/useContractForm';
import { FormNumber } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { Text } from '../ui/Text';

interface CoordinatesSheetProps {
  onDone(place: Place): void;
  onClose(): void;
}

export function CoordinatesSheet({ onDone, onClose }: CoordinatesSheetProps): ReactNode {
  const { t } = useTranslation('compass');
  const { control, formState, submit } = useContractForm({
    schema: (contract) => contract.placeSchema,
    initial: {},
    async onValid(place) {
      onDone(place);
      onClose();
    },
  });
  return (
    <FormSheet title={t('place.typed')} submit={submit} dirty={formState.isDirty} onClose={onClose}>
      <Text variant="small" ink="secondary">
        {t('place.hint')}
      </Text>
      <FormNumber
        control={control}
        name="lat"
        label={t('place.latitude')}
        unit="°"
        min={-90}
        max={90}
        prepare={plainNorthPositive}
      />
      <FormNumber
        control={control}
        name="lon"
        label={t('place.longitude')}
        unit="°"
        min={-180}
        max={180}
        prepare={plainEastPositive}
      />
    </FormSheet>
  );
}
