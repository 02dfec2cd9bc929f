import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { User } from '@/src/contract/auth';
import { useTheme } from '@/src/hooks/useTheme';
import { Avatar } from '../images/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface AvatarButtonProps {
  user: User;
  busy: boolean;
  onPress(): void;
}

export function AvatarButton({ user, busy, onPress }: AvatarButtonProps): ReactNode {
  const { t } = useTranslation('account');
  const { colours } = useTheme();
  return (
    <Touchable
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      className="items-center gap-2 self-center p-4"
    >
      <View className="rounded-full border-4 border-surface">
        <Avatar image={user.avatar} name={user.nickname} size={120} />
        <View className="absolute -bottom-1 -right-1 h-10 w-10 items-center justify-center rounded-full border-2 border-surface bg-primary">
          {busy ? (
            <ActivityIndicator aria-hidden color={colours.onPrimary} />
          ) : (
            <Icon name="camera" size={18} ink="onPrimary" />
          )}
        </View>
      </View>
      <Text ink="primary" weight="medium">
        {t('profile.change_avatar')}
      </Text>
    </Touchable>
  );
}
