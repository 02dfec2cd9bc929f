import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhoneEntry } from '@/src/contract/auth';
import { useContractForm } from '@/src/hooks/useContractForm';
import { Button } from '../ui/Button';
import { FormText } from '../ui/FormFields';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';

interface PhoneFormProps {
  initial?: PhoneEntry;
  hint: string;
  onSend(entry: PhoneEntry): Promise<void>;
}

export function PhoneForm({
  initial = { countryCode: '+86', phone: '' },
  hint,
  onSend,
}: PhoneFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const { control, submit } = useContractForm({
    schema: (contract) => contract.phoneEntrySchema,
    initial,
    onValid: onSend,
    failuresAt: 'phone',
  });

  return (
    <View className="gap-3">
      <Wrap>
        <FormText
          control={control}
          name="countryCode"
          label={t('country_code')}
          inputMode="tel"
          className="w-[6.5rem]"
        />
        <FormText
          control={control}
          name="phone"
          label={t('phone')}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={() => submit.run()}
          className="min-w-[8rem] flex-1"
        />
      </Wrap>
      <Button label={t('send_code')} icon="chatbox-ellipses" busy={submit.busy} onPress={submit.run} />
      <Text variant="caption" ink="secondary" className="text-center">
        {hint}
      </Text>
    </View>
  );
}
