import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CommentCard } from '@/src/components/community/CommentCard';
import { Composer } from '@/src/components/community/Composer';
import { PostCard } from '@/src/components/community/PostCard';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { PagedList } from '@/src/components/ui/List';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import type { Comment } from '@/src/contract/community';
import { useDiscussion } from '@/src/hooks/community/useDiscussion';
import type { Draft } from '@/src/hooks/community/useDraft';
import { commentDraft, usePublishing } from '@/src/hooks/community/usePublishing';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { WritingMenu, type MenuSubject } from './WritingMenu';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>): ReactNode {
  const { t } = useTranslation('community');
  const { id } = route.params;
  const { post, comments, gone } = useDiscussion(id);
  const publishing = usePublishing();
  const list = useRef<FlashListRef<Comment>>(null);
  const [menu, setMenu] = useState<MenuSubject | null>(null);
  const [sentId, setSentId] = useState<string>();

  const showsSent = !!sentId && comments.items[0]?.id === sentId;
  useEffect(() => {
    if (showsSent) void list.current?.scrollToIndex({ index: 0, viewPosition: 0.5, animated: true });
  }, [showsSent]);

  function comment(draft: Draft): Promise<void> {
    setSentId(draft.id);
    return publishing.comment(id, draft);
  }

  if (gone) {
    return (
      <Screen title={t('post.title')}>
        <EmptyState icon="eye-off" title={t('post.gone')} hint={t('post.gone_hint')}>
          <Button
            icon="people"
            label={t('post.to_feed')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Community' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const header = post && (
    <View className="gap-2 pb-2">
      <PostCard post={post} onMenu={() => setMenu({ ...post, kind: 'post' })} />
      <Section title={t('comments.title')} />
    </View>
  );

  return (
    <Screen title={t('post.title')} fixed>
      <PagedList
        ref={list}
        query={comments}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <CommentCard comment={item} onMenu={() => setMenu({ ...item, kind: 'comment' })} />
        )}
        empty={
          <Text variant="small" ink="secondary">
            {t('comments.empty')}
          </Text>
        }
      />
      {post?.status === 'visible' && (
        <Composer spec={commentDraft(id)} label={t('comments.write')} onSend={comment} />
      )}
      {menu && (
        <WritingMenu
          subject={menu}
          onClose={() => setMenu(null)}
          onGone={menu.kind === 'post' ? navigation.goBack : undefined}
        />
      )}
    </Screen>
  );
}
