import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Challenge } from '@/src/contract/auth';
import { phoneText } from '@/src/domain/account/phones';
import { useAction } from '@/src/hooks/useAction';
import { CodeForm, type CodeFormProps } from '../auth/CodeForm';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface OwnNumberProofProps extends Omit<CodeFormProps, 'challenge' | 'onResend'> {
  phone: string;
  onSend(): Promise<Challenge>;
}

/** Sends a code to the account's own number when asked, and then takes it. */
export function OwnNumberProof({ phone, onSend, ...codeForm }: OwnNumberProofProps): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const [challenge, setChallenge] = useState<Challenge>();
  const ask = (): Promise<void> => onSend().then(setChallenge);
  const send = useAction(ask);

  if (challenge)
    return <CodeForm key={challenge.challengeId} {...codeForm} challenge={challenge} onResend={ask} />;
  return (
    <View className="gap-3">
      <Text variant="small" ink="secondary">
        {t('will_send', { phone: phoneText(phone) })}
      </Text>
      <Button label={t('auth:send_code')} icon="chatbox-ellipses" busy={send.busy} onPress={send.run} />
    </View>
  );
}
