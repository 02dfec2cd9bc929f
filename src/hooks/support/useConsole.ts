import { useTranslation } from 'react-i18next';
import type { SupportThread } from '@/src/contract/support';
import type { ThreadState } from '@/src/domain/support/rules';
import type { Conversation } from '@/src/services/support/conversation';
import { CONSOLE_READS } from '@/src/services/support/lines';
import { useAction, type Action } from '../useAction';
import { useApiQuery, usePagedQuery, useRefresh, type ApiQuery, type PagedQuery } from '../useApi';
import { useInView } from '../useInView';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';

const POLL_MS = 5000;

export function useThreads(state: ThreadState, search: string): PagedQuery<SupportThread> {
  const polled = { enabled: useInView(), refetchInterval: POLL_MS };
  return usePagedQuery('GET /staff/threads', { query: { state, search } }, polled);
}

interface Desk {
  thread: ApiQuery<SupportThread>;
  conversation: Conversation;
  markDone: Action<[]>;
}

export function useDesk(userId: string, onDone: () => void): Desk {
  const { t } = useTranslation('support');
  const { api, support } = useAccount();
  const refresh = useRefresh();
  const toast = useToast();
  const params = { id: userId };
  const conversation = support.conversation(userId);
  return {
    conversation,
    thread: useApiQuery(
      'GET /staff/threads/:id',
      { params },
      { enabled: useInView(), refetchInterval: POLL_MS },
    ),
    markDone: useAction(async () => {
      await api.call('POST /staff/threads/:id/done', {
        params,
        body: { upTo: conversation.seenUpTo() ?? 0 },
      });
      void refresh(...CONSOLE_READS);
      toast.success(t('console.marked'));
      onDone();
    }),
  };
}
