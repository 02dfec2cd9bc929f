import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/src/hooks/useAction';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  submit: Action<[]>;
  submitLabel?: string;
  /** Keeps the submit button off, for a form with no `useContractForm` to say why. */
  incomplete?: boolean;
}

/** A sheet that ends in Cancel and Save. */
export function FormSheet({ submit, submitLabel, incomplete, ...sheet }: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button variant="secondary" label={t('cancel')} onPress={sheet.onClose} className="min-w-[40%] grow" />
      <Button
        label={submitLabel ?? t('save')}
        busy={submit.busy}
        disabled={incomplete}
        onPress={submit.run}
        className="min-w-[40%] grow"
      />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
