import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { retyped, withDeclination, withStance, type Measured } from '@/src/domain/compass/corrections';
import type { Observation } from '@/src/domain/compass/reading';
import { useContractForm } from '@/src/hooks/useContractForm';
import { BearingField } from '../bearings/BearingField';
import { DeclinationField } from '../bearings/DeclinationField';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';
import { Notice } from '../ui/Notice';
import { StanceChoices } from './StanceChoices';

interface EditReadingSheetProps {
  reading: Observation;
  onSave(fields: Partial<Observation>): Promise<void>;
  onClose(): void;
}

export function EditReadingSheet({ reading, onSave, onClose }: EditReadingSheetProps): ReactNode {
  const { t } = useTranslation(['compass', 'common']);
  const [corrected, setCorrected] = useState<Measured | null>(null);
  const [lacksFacing, setLacksFacing] = useState(false);
  const [wrongDeclination, setWrongDeclination] = useState(false);
  const draft = corrected ?? reading;
  const form = useContractForm({
    schema: (contract) => contract.compassReadingSchema.pick({ note: true }),
    initial: { note: reading.note },
    onValid: ({ note }) => onSave({ ...corrected, note }).then(onClose),
  });

  return (
    <FormSheet
      title={t('reading.edit')}
      submit={form.submit}
      incomplete={lacksFacing || wrongDeclination}
      dirty={form.formState.isDirty || corrected !== null}
      onClose={onClose}
    >
      <BearingField
        label={t('facing')}
        site={reading.place}
        value={lacksFacing ? null : draft.facing}
        error={lacksFacing ? t('common:errors.empty') : undefined}
        onChange={(typed) => {
          setLacksFacing(!typed);
          if (typed) setCorrected(retyped(draft, typed));
        }}
      />
      {draft.source !== 'typed' && (
        <StanceChoices
          value={draft.facing.stance}
          onChange={(stance) => setCorrected(withStance(draft, stance))}
        />
      )}
      <DeclinationField
        value={draft.facing.declinationDeg}
        onChange={(typed, blank) => {
          setWrongDeclination(typed === null && !(blank && draft.facing.declinationDeg === null));
          if (typed !== null) setCorrected(withDeclination(draft, typed));
        }}
        error={wrongDeclination ? t('common:errors.empty') : undefined}
      />
      <FormText control={form.control} name="note" label={t('reading.note')} multiline />
      {reading.image && corrected && <Notice text={t('photo.unchanged')} />}
    </FormSheet>
  );
}
