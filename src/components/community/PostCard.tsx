import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/src/contract/community';
import { COMMENTS_COUNTED } from '@/src/domain/community/rules';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Byline, StatusNotice } from './Byline';
import { Pictures } from './Pictures';

const LINES_IN_FEED = 6;

function CommentsLink({ count, onPress }: { count: number; onPress(): void }): ReactNode {
  const { t } = useTranslation('community');
  const shown = count < COMMENTS_COUNTED ? count : `${COMMENTS_COUNTED - 1}+`;
  return (
    <Touchable
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1.5 border-t border-border px-3"
    >
      <Icon name="chatbubble-outline" size={18} />
      <Text variant="small" weight="medium" ink="primary" className="flex-1">
        {count > 0 ? t('comments.count', { count, shown }) : t('comments.title')}
      </Text>
      <Icon name="chevron-forward" size={18} ink="secondary" />
    </Touchable>
  );
}

interface PostCardProps {
  post: Post;
  onMenu(): void;
  /** Given in the feed, where a card is cut short and leads to the whole post. */
  onOpen?(): void;
}

export function PostCard({ post, onMenu, onOpen }: PostCardProps): ReactNode {
  const { t } = useTranslation('community');
  const text = onOpen ? (
    <Touchable onPress={onOpen} className="-my-2.5 py-2.5">
      <Text numberOfLines={LINES_IN_FEED}>{post.text}</Text>
    </Touchable>
  ) : (
    <Text selectable>{post.text}</Text>
  );

  return (
    <Panel role="article">
      <View className="gap-2.5 p-3">
        <Byline writing={post} menu={{ label: t('menu.post'), onPress: onMenu }} />
        <StatusNotice status={post.status} />
        {!!post.text && text}
        <Pictures images={post.images} />
      </View>
      {onOpen && <CommentsLink count={post.commentCount} onPress={onOpen} />}
    </Panel>
  );
}
