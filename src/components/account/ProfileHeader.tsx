import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { User } from '@/src/contract/auth';
import type { Tier } from '@/src/domain/membership/tiers';
import { Avatar } from '../images/Avatar';
import { TierPill } from '../membership/TierPills';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';

interface ProfileHeaderProps {
  user: User;
  tier: Tier;
}

export function ProfileHeader({ user, tier }: ProfileHeaderProps): ReactNode {
  return (
    <View className="mb-2 flex-row items-center gap-4 rounded-lg border border-border bg-surface p-4">
      <Avatar image={user.avatar} name={user.nickname} size={72} />
      <View className="flex-1 gap-1">
        <Text variant="heading" numberOfLines={2}>
          {user.nickname}
        </Text>
        <Wrap className="items-center">
          <Text variant="small" ink="secondary" numeric className="max-w-full">
            {user.phone}
          </Text>
          <TierPill tier={tier} />
        </Wrap>
      </View>
    </View>
  );
}
