import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Introduction } from '@/src/components/auth/Introduction';
import { Masthead } from '@/src/components/auth/Masthead';
import { NumberProof } from '@/src/components/auth/NumberProof';
import { ScreenFrame } from '@/src/components/navigation/ScreenFrame';
import { Choices } from '@/src/components/ui/Choices';
import { Notice } from '@/src/components/ui/Notice';
import { useAction } from '@/src/hooks/useAction';
import { useSetting } from '@/src/hooks/useSaved';
import { useServices } from '@/src/hooks/useServices';
import { useLanguage } from '@/src/hooks/useWords';
import { languageNames, languages } from '@/src/services/language/languages';
import { introducedSetting } from '@/src/services/settings';

/** A shorter window has no room for the masthead above the introduction. */
const TALL_FROM = 780;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { session, chooseLanguage } = useServices();
  const ending = useAtomValue(session.endingAtom);
  const language = useLanguage();
  const choose = useAction(chooseLanguage);
  const [introduced, setIntroduced] = useSetting(introducedSetting);
  const signingIn = introduced || ending !== null;
  const tall = useWindowDimensions().height >= TALL_FROM;

  return (
    <ScreenFrame>
      <View className="w-full max-w-[400px] grow gap-4 self-center">
        <View className="grow justify-center gap-4 pb-4 pt-8">
          {(signingIn || tall) && <Masthead />}
          {ending && <Notice tone="warning" text={t(ending)} />}
          {signingIn ? (
            <NumberProof
              hint={t('new_number')}
              submitLabel={t('sign_in')}
              onSend={session.requestCode}
              onProof={session.signIn}
            />
          ) : (
            <Introduction onEnd={() => setIntroduced(true)} />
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
