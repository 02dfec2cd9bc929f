import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NICKNAME_LENGTH } from '@/src/domain/account/limits';
import { useContractForm } from '@/src/hooks/useContractForm';
import { FormText } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';

interface NicknameSheetProps {
  nickname: string;
  onSave(nickname: string): Promise<void>;
  onClose(): void;
}

export function NicknameSheet({ nickname, onSave, onClose }: NicknameSheetProps): ReactNode {
  const { t } = useTranslation('account');
  const { control, submit, formState } = useContractForm({
    schema: (contract) => contract.nicknameFormSchema,
    initial: { nickname },
    onValid: (form) => onSave(form.nickname).then(onClose),
    failuresAt: 'nickname',
  });

  return (
    <FormSheet
      title={t('profile.change_nickname')}
      submit={submit}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="nickname"
        label={t('profile.nickname')}
        hint={t('profile.nickname_hint', { limit: NICKNAME_LENGTH })}
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
    </FormSheet>
  );
}
