import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bearing, Place } from '@/src/contract/common';
import type { Facing } from '@/src/contract/projects';
import { useAction } from '@/src/hooks/useAction';
import { BearingField } from '../bearings/BearingField';
import { FormSheet } from '../ui/FormSheet';
import { Notice } from '../ui/Notice';

interface FacingFormProps {
  facing: Facing | null;
  site: Place | null;
  onSave(facing: Facing | null): Promise<void>;
  onClose(): void;
}

/** An emptied field clears the facing. An untouched one leaves it as it was measured. */
export function FacingForm({ facing, site, onSave, onClose }: FacingFormProps): ReactNode {
  const { t } = useTranslation('projects');
  const [typed, setTyped] = useState<{ bearing: Bearing | null; blank: boolean }>();
  const submit = useAction(async () => {
    if (typed) await onSave(typed.bearing && { ...typed.bearing, source: 'typed', uncertaintyDeg: null });
    onClose();
  });

  return (
    <FormSheet
      title={t('facing.title')}
      submit={submit}
      dirty={!!typed}
      incomplete={typed && !typed.bearing && !typed.blank}
      onClose={onClose}
    >
      <BearingField
        label={t('facing.title')}
        value={typed ? typed.bearing : facing}
        site={site}
        onChange={(bearing, blank) => setTyped({ bearing, blank })}
      />
      {typed && facing && facing.source !== 'typed' && <Notice tone="warning" text={t('facing.replaces')} />}
    </FormSheet>
  );
}
