import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AvatarButton } from '@/src/components/account/AvatarButton';
import { NicknameSheet } from '@/src/components/account/NicknameSheet';
import { PickSheet } from '@/src/components/images/PickSheet';
import { ListRow } from '@/src/components/ui/ListRow';
import { Text } from '@/src/components/ui/Text';
import { phoneText } from '@/src/domain/account/phones';
import { formatDay } from '@/src/domain/text/dates';
import { useProfile } from '@/src/hooks/account/useProfile';
import { useUser } from '@/src/hooks/auth/useUser';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const navigation = useAppNavigation();
  const user = useUser();
  const { rename, setAvatar } = useProfile();
  const [editing, setEditing] = useState<'avatar' | 'nickname'>();
  const close = (): void => setEditing(undefined);

  function removeAvatar(): void {
    close();
    setAvatar.run(null);
  }

  return (
    <Screen title={t('profile.title')}>
      <AvatarButton user={user} busy={setAvatar.busy} onPress={() => setEditing('avatar')} />
      <ListRow
        icon="person"
        title={t('profile.nickname')}
        detail={user.nickname}
        onPress={() => setEditing('nickname')}
      />
      <ListRow
        icon="call"
        title={t('auth:phone')}
        detail={phoneText(user.phone)}
        onPress={() => navigation.navigate('ChangePhone')}
      />
      <ListRow icon="calendar" title={t('profile.joined')} detail={formatDay(user.createdAt)} />
      <Text variant="small" ink="secondary" className="px-1 pt-1">
        {t('profile.seen')}
      </Text>

      {editing === 'nickname' && <NicknameSheet nickname={user.nickname} onSave={rename} onClose={close} />}
      {editing === 'avatar' && (
        <PickSheet
          title={t('profile.change_avatar')}
          use="avatar"
          onPicked={([image]) => image && setAvatar.run(image)}
          onClose={close}
        >
          {user.avatar && (
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t('profile.remove_avatar')}
              onPress={removeAvatar}
            />
          )}
        </PickSheet>
      )}
    </Screen>
  );
}
