import type { InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { Page } from '@/src/contract/common';
import type { Post } from '@/src/contract/community';
import { useApiQuery, type ApiQuery } from '../useApi';
import { useAccount } from '../useServices';

type Feed = InfiniteData<Page<Post>>;
const FEEDS = { queryKey: ['GET /posts'] };

function withPost(feed: Feed, fresh: Post): Feed {
  const pages = feed.pages.map((page) => ({
    ...page,
    items: page.items.map((post) => (post.id === fresh.id ? fresh : post)),
  }));
  return { ...feed, pages };
}

/** One post. It opens at once with the feed's copy, and keeps that copy current without reloading the feed. */
export function usePost(id: string): ApiQuery<Post> {
  const { queries } = useAccount();
  const query = useApiQuery('GET /posts/:id', { params: { id } }, { gcTime: 0 });
  const fresh = query.data;
  const listed = useMemo(
    () =>
      queries
        .getQueriesData<Feed>(FEEDS)
        .flatMap(([, feed]) => feed?.pages.flatMap(({ items }) => items) ?? [])
        .find((post) => post.id === id),
    [queries, id],
  );

  useEffect(() => {
    if (fresh) queries.setQueriesData<Feed>(FEEDS, (feed) => feed && withPost(feed, fresh));
  }, [queries, fresh]);

  return { ...query, data: fresh ?? listed };
}
