import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bearing, North } from '@/src/contract/common';
import { BearingField } from '../bearings/BearingField';
import { FormSheet } from '../ui/FormSheet';
import { Text } from '../ui/Text';

interface TypedBearingSheetProps {
  north: North;
  onDone(facing: Bearing): void;
  onClose(): void;
}

export function TypedBearingSheet({ north, onDone, onClose }: TypedBearingSheetProps): ReactNode {
  const { t } = useTranslation('compass');
  const [facing, setFacing] = useState<Bearing | null>(null);

  function run(): void {
    if (facing) onDone(facing);
    onClose();
  }

  return (
    <FormSheet
      title={t('typed.open')}
      submitLabel={t('typed.show')}
      submit={{ run, busy: false }}
      incomplete={!facing}
      dirty={!!facing}
      onClose={onClose}
    >
      <Text variant="small" ink="secondary">
        {t('typed.hint')}
      </Text>
      <BearingField label={t('facing')} defaultNorth={north} value={facing} onChange={setFacing} />
    </FormSheet>
  );
}
