import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostCard } from '@/src/components/community/PostCard';
import { Button, IconButton } from '@/src/components/ui/Button';
import { Choices } from '@/src/components/ui/Choices';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { PagedList } from '@/src/components/ui/List';
import type { Post } from '@/src/contract/community';
import { useHasDraft } from '@/src/hooks/community/useDraft';
import { postDraft } from '@/src/hooks/community/usePublishing';
import { usePagedQuery } from '@/src/hooks/useApi';
import { useAccount } from '@/src/hooks/useServices';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { WritingMenu, type MenuSubject } from './WritingMenu';

const scopes = ['all', 'own'] as const;
/** The last post scrolls clear of the button that floats over the list. */
const MARGINS = { paddingHorizontal: 16, paddingBottom: 88 };

export function FeedScreen(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useAppNavigation();
  const { userId } = useAccount();
  const hasDraft = useHasDraft(postDraft);
  const list = useRef<FlashListRef<Post>>(null);
  const [scope, setScope] = useState<(typeof scopes)[number]>('all');
  const [menu, setMenu] = useState<MenuSubject | null>(null);
  const feed = usePagedQuery('GET /posts', { query: { scope } });

  const [newest] = feed.items;
  const justPostedId = newest?.authorId === userId && newest.id;
  useEffect(() => {
    if (justPostedId) list.current?.scrollToTop();
  }, [justPostedId]);

  function refresh(): void {
    list.current?.scrollToTop({ animated: true });
    void feed.retry();
  }

  return (
    <Screen title={t('title')} tabIcon="people" fixed>
      <View className="flex-row items-start gap-2 px-4 pb-2">
        <View className="flex-1">
          <Choices
            bare
            label={t('feed.scope')}
            options={scopes.map((value) => ({ value, label: t(`feed.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        </View>
        <IconButton
          icon="refresh"
          label={t('feed.refresh')}
          disabled={feed.fetching}
          onPress={refresh}
          className="rounded-lg border border-border bg-surface"
        />
      </View>
      <PagedList
        key={scope}
        ref={list}
        query={feed}
        keyExtractor={({ id }) => id}
        getItemType={({ images }) => Math.min(images.length, 2)}
        contentContainerStyle={MARGINS}
        renderItem={({ item }) => (
          <PostCard
            post={item}
            onOpen={() => navigation.navigate('Post', { id: item.id })}
            onMenu={() => setMenu({ ...item, kind: 'post' })}
          />
        )}
        empty={<EmptyState icon="people" title={t(`feed.${scope}_empty`)} hint={t('feed.empty_hint')} />}
      />
      <Button
        icon="create-outline"
        label={t(hasDraft ? 'new.resume' : 'new.title')}
        onPress={() => navigation.navigate('NewPost')}
        className="absolute bottom-3 right-4 shadow-lg shadow-black/25"
      />
      {menu && <WritingMenu subject={menu} onClose={() => setMenu(null)} />}
    </Screen>
  );
}
