import type { ReactNode } from 'react';
import { UnreadCount } from '@/src/components/support/UnreadCount';
import { useApiQuery } from '@/src/hooks/useApi';
import { useInView } from '@/src/hooks/useInView';

const POLL_MS = 60_000;

export function UnreadBadge(): ReactNode {
  const { data } = useApiQuery('GET /support/unread', {}, { enabled: useInView(), refetchInterval: POLL_MS });
  return <UnreadCount count={data?.count ?? 0} />;
}
