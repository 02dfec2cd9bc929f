import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContractForm } from '@/src/hooks/useContractForm';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';

interface CaptionFormProps {
  caption: string;
  onSave(caption: string): Promise<void>;
  onClose(): void;
}

export function CaptionForm({ caption, onSave, onClose }: CaptionFormProps): ReactNode {
  const { t } = useTranslation('projects');
  const { control, submit, formState } = useContractForm({
    schema: ({ sitePhotoSchema }) => sitePhotoSchema.pick({ caption: true }),
    initial: { caption },
    onValid: (values) => onSave(values.caption).then(onClose),
  });
  return (
    <FormSheet title={t('photos.describe')} submit={submit} dirty={formState.isDirty} onClose={onClose}>
      <FormText
        control={control}
        name="caption"
        label={t('photos.caption')}
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
    </FormSheet>
  );
}
