import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Writing } from '@/src/contract/community';
import { useAgeText } from '@/src/hooks/community/useAgeText';
import { Avatar } from '../images/Avatar';
import { IconButton } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

interface BylineProps {
  writing: Writing;
  avatarSize?: number;
  menu?: { label: string; onPress(): void };
}

/** Who wrote a post or comment, and when. */
export function Byline({ writing: { author, createdAt }, avatarSize, menu }: BylineProps): ReactNode {
  const { t } = useTranslation('community');
  const ageText = useAgeText();
  return (
    <View className="flex-row items-center gap-2.5">
      <Avatar image={author.avatar} name={author.nickname} size={avatarSize} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semibold" numberOfLines={1} className="max-w-full">
            {author.nickname}
          </Text>
          {author.staff && <Pill icon="shield-checkmark" label={t('staff')} />}
        </View>
        <Text variant="caption" ink="secondary">
          {ageText(createdAt)}
        </Text>
      </View>
      {menu && <IconButton icon="ellipsis-horizontal" ink="secondary" className="-mr-1.5" {...menu} />}
    </View>
  );
}

/** Tells an author that others cannot see what they wrote. */
export function StatusNotice({ status }: Pick<Writing, 'status'>): ReactNode {
  const { t } = useTranslation('community');
  if (status === 'visible') return null;
  return (
    <Notice
      tone={status === 'hidden' ? 'warning' : 'danger'}
      icon="eye-off"
      title={t(`status.${status}`)}
      text={t(`status.${status}_hint`)}
    />
  );
}
