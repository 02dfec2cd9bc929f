import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { User } from '@/src/contract/auth';
import { phoneText } from '@/src/domain/account/phones';
import type { Tier } from '@/src/domain/membership/tiers';
import { Avatar } from '../images/Avatar';
import { TierPill } from '../membership/TierPills';
import { Icon } from '../ui/Icon';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ProfileHeaderProps {
  user: User;
  tier: Tier;
  onPress(): void;
}

export function ProfileHeader({ user, tier, onPress }: ProfileHeaderProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      className="mb-2 flex-row items-center gap-4 rounded-lg border border-border bg-surface p-4"
    >
      <Avatar image={user.avatar} name={user.nickname} size={72} />
      <View className="flex-1 gap-1">
        <Text variant="heading" numberOfLines={2}>
          {user.nickname}
        </Text>
        <Text variant="small" ink="secondary" numeric>
          {phoneText(user.phone)}
        </Text>
        <Wrap>
          <TierPill tier={tier} />
        </Wrap>
      </View>
      <Icon name="chevron-forward" ink="secondary" />
    </Touchable>
  );
}
