import { useQuery } from '@tanstack/react-query';
import { clearCaches, measureSpace, type Space } from '@/src/services/account/space';
import { useAction, type Action } from '../useAction';
import type { ApiQuery } from '../useApi';
import { useAccount } from '../useServices';

export function useSpace(): { space: Omit<ApiQuery<Space>, 'loading'>; clear: Action<[]> } {
  const account = useAccount();
  const { data, error, isFetching, refetch } = useQuery(
    { queryKey: ['space'], queryFn: () => measureSpace(account) },
    account.queries,
  );
  const clear = useAction(() => clearCaches(account).finally(refetch));
  return { space: { data, error, fetching: isFetching, retry: refetch }, clear };
}
