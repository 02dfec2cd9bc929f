import { COMMENT_LENGTH, POST_IMAGES, POST_LENGTH } from '@/src/domain/community/rules';
import { useRefresh } from '../useApi';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';
import type { Draft, DraftSpec } from './useDraft';

export const postDraft: DraftSpec = { name: 'post', maxLength: POST_LENGTH, maxImages: POST_IMAGES };

export function commentDraft(postId: string): DraftSpec {
  return { name: `comment/${postId}`, maxLength: COMMENT_LENGTH, maxImages: 0 };
}

interface Publishing {
  post(draft: Draft): Promise<void>;
  comment(postId: string, draft: Draft): Promise<void>;
}

export function usePublishing(): Publishing {
  const { api, images } = useAccount();
  const refresh = useRefresh();
  const toast = useToast();
  return {
    async post({ id, ...body }) {
      await images.upload(body.images);
      await api.call('PUT /posts/:id', { params: { id }, body });
      images.discard(body.images).catch(toast.error);
      void refresh('GET /posts');
    },
    async comment(postId, { id, text }) {
      await api.call('PUT /comments/:id', { params: { id }, body: { postId, text } });
      await refresh('GET /posts/:id', 'GET /posts/:id/comments');
    },
  };
}
