import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import type { Conversation, Remark } from '@/src/services/support/conversation';
import type { QueryStatus } from '../useApi';
import { useInView } from '../useInView';
import { useAccount } from '../useServices';

const POLL_MS = 2000;

interface Transcript extends QueryStatus {
  remarks: Remark[];
  hasEarlier: boolean;
}

/** Follows a conversation for as long as its screen is in view, and no longer. */
export function useConversation(conversation: Conversation): Transcript {
  const { queries } = useAccount();
  const poll = useQuery(
    {
      queryKey: ['conversation', conversation.name],
      queryFn: () => conversation.catchUp().then(() => true),
      // A query with no data forgets its error at each try, which would make the banner blink.
      initialData: false,
      enabled: useInView(),
      refetchInterval: POLL_MS,
    },
    queries,
  );
  return {
    remarks: useAtomValue(conversation.remarksAtom),
    hasEarlier: useAtomValue(conversation.hasEarlierAtom),
    loading: !poll.data && !poll.error,
    error: poll.error,
    // Read only after a failure, so that a poll with no news redraws nothing.
    fetching: !!poll.error && poll.isFetching,
    retry: () => poll.refetch(),
  };
}
