import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Complaint } from '@/src/contract/community';
import { REPORT_REASONS } from '@/src/domain/community/rules';
import { useContractForm } from '@/src/hooks/useContractForm';
import { Choices } from '../ui/Choices';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';

interface ReportSheetProps {
  onReport(complaint: Complaint): Promise<unknown>;
  onClose(): void;
}

export function ReportSheet({ onReport, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation('community');
  const { control, submit, formState } = useContractForm({
    schema: ({ complaintSchema }) => complaintSchema,
    initial: { note: '' },
    onValid: onReport,
  });
  const { value: reason, onChange: setReason } = useController({ control, name: 'reason' }).field;

  return (
    <FormSheet
      title={t('report.title')}
      submit={submit}
      submitLabel={t('report.send')}
      incomplete={!reason}
      dirty={formState.dirtyFields.note}
      onClose={onClose}
    >
      <Choices
        label={t('report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <FormText multiline control={control} name="note" label={t('report.note')} hint={t('report.private')} />
    </FormSheet>
  );
}
