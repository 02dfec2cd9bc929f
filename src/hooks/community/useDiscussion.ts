import { useEffect } from 'react';
import type { Comment, Post } from '@/src/contract/community';
import { hasCode } from '@/src/domain/errors';
import { usePagedQuery, useRefresh, type PagedQuery } from '../useApi';
import { usePost } from './usePost';

interface Discussion {
  post: Post | undefined;
  /** Its status and its retry cover the post too. */
  comments: PagedQuery<Comment>;
  /** The post is deleted or hidden, or never existed. */
  gone: boolean;
}

export function useDiscussion(id: string): Discussion {
  const refresh = useRefresh();
  const post = usePost(id);
  const comments = usePagedQuery('GET /posts/:id/comments', { params: { id }, query: {} }, { gcTime: 0 });
  const error = post.error ?? comments.error;
  const gone = hasCode(error, 'common.not_found', 'common.invalid');

  useEffect(() => {
    if (gone) void refresh('GET /posts');
  }, [gone, refresh]);

  return {
    post: post.data,
    comments: { ...comments, error, retry: () => Promise.all([post.retry(), comments.retry()]) },
    gone,
  };
}
