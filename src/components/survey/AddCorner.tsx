import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Measurement } from '@/src/contract/survey';
import type { Revision } from '@/src/domain/survey/revisions';
import { isCaptured } from '@/src/domain/survey/savedPoints';
import { AddRow } from '../ui/ListRow';
import { ConstructSheet } from './ConstructSheet';

interface AddCornerProps {
  measurement: Measurement;
  onRevise(revision: Revision): Promise<unknown>;
}

/** The way to a constructed corner. It shows once two points have been captured. */
export function AddCorner(props: AddCornerProps): ReactNode {
  const { t } = useTranslation('survey');
  const [open, setOpen] = useState(false);
  const [from, to] = props.measurement.points.filter(isCaptured).slice(-2);
  if (!from || !to) return null;
  return (
    <>
      <AddRow label={t('construct.title')} onPress={() => setOpen(true)} />
      {open && <ConstructSheet {...props} base={[from, to]} onClose={() => setOpen(false)} />}
    </>
  );
}
