import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileHeader } from '@/src/components/account/ProfileHeader';
import { Button } from '@/src/components/ui/Button';
import { useSignOut } from '@/src/hooks/account/useLeaving';
import { useUser } from '@/src/hooks/auth/useUser';
import { useGate } from '@/src/hooks/membership/useGate';
import { EntryRows } from '../navigation/EntryRows';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function MeScreen(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const user = useUser();
  const { tier } = useGate();
  const signOut = useSignOut();

  return (
    <Screen title={t('me')} tabIcon="person">
      <ProfileHeader user={user} tier={tier} onPress={() => navigation.navigate('Profile')} />
      <EntryRows place="me" />
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('sign_out.action')}
        onPress={signOut.run}
        className="mt-2"
      />
    </Screen>
  );
}
