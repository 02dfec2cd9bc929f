import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeForm } from '@/src/components/auth/CodeForm';
import { Masthead } from '@/src/components/auth/Masthead';
import { PhoneForm } from '@/src/components/auth/PhoneForm';
import { ScreenFrame } from '@/src/components/navigation/ScreenFrame';
import { Button } from '@/src/components/ui/Button';
import { Choices } from '@/src/components/ui/Choices';
import { Notice } from '@/src/components/ui/Notice';
import type { Challenge, PhoneEntry } from '@/src/contract/auth';
import { useAction } from '@/src/hooks/useAction';
import { useServices } from '@/src/hooks/useServices';
import { useLanguage } from '@/src/hooks/useWords';
import { languageNames, languages } from '@/src/services/language/languages';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { session, chooseLanguage } = useServices();
  const expired = useAtomValue(session.expiredAtom);
  const language = useLanguage();
  const choose = useAction(chooseLanguage);
  const [entry, setEntry] = useState<PhoneEntry>();
  const [challenge, setChallenge] = useState<Challenge>();

  async function send(to: PhoneEntry): Promise<void> {
    setEntry(to);
    setChallenge(await session.requestCode(to));
  }

  return (
    <ScreenFrame>
      <View className="w-full max-w-[400px] grow gap-4 self-center">
        <View className="grow justify-center gap-4 py-8">
          <Masthead />
          {expired && <Notice tone="warning" text={t('expired')} />}
          {entry && challenge ? (
            <>
              <CodeForm
                key={challenge.challengeId}
                challenge={challenge}
                submitLabel={t('sign_in')}
                onProof={session.signIn}
                onResend={() => send(entry)}
              />
              <Button variant="quiet" label={t('other_number')} onPress={() => setChallenge(undefined)} />
            </>
          ) : (
            <PhoneForm initial={entry} hint={t('new_number')} onSend={send} />
          )}
        </View>
        <Choices
          bare
          label={t('common:language')}
          value={language}
          onChange={choose.run}
          options={languages.map((value) => ({ value, label: languageNames[value] }))}
        />
      </View>
    </ScreenFrame>
  );
}
