import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Challenge, Proof } from '@/src/contract/auth';
import { phoneText } from '@/src/domain/account/phones';
import { useAction } from '@/src/hooks/useAction';
import { useContractForm } from '@/src/hooks/useContractForm';
import { useCountdown } from '@/src/hooks/useCountdown';
import { Button } from '../ui/Button';
import { FormText } from '../ui/FormFields';

export interface CodeFormProps {
  /** Key the form by its id, so that a new code starts it afresh. */
  challenge: Challenge;
  submitLabel: string;
  destructive?: boolean;
  onProof(proof: Proof): Promise<unknown>;
  onResend(): Promise<unknown>;
}

export function CodeForm({
  challenge,
  submitLabel,
  destructive,
  onProof,
  onResend,
}: CodeFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const [resendAt] = useState(() => Date.now() + challenge.resendAfterS * 1000);
  const seconds = useCountdown(resendAt);
  const resend = useAction(onResend);
  const { control, submit } = useContractForm({
    schema: (contract) => contract.proofSchema,
    initial: { challengeId: challenge.challengeId, code: '' },
    onValid: onProof,
    failuresAt: 'code',
  });

  return (
    <View className="gap-3">
      <FormText
        control={control}
        name="code"
        label={t('code')}
        hint={t('code_sent', { phone: phoneText(challenge.phone) })}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={submitLabel}
        busy={submit.busy}
        onPress={submit.run}
      />
      <Button
        variant="secondary"
        label={seconds > 0 ? t('resend_in', { seconds }) : t('resend')}
        disabled={seconds > 0}
        busy={resend.busy}
        onPress={resend.run}
      />
    </View>
  );
}
