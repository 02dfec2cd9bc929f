import { useQuery } from '@tanstack/react-query';
import type { CasterLogin } from '@/src/contract/rtk';
import type { RankedMountpoint } from '@/src/domain/ntrip/sourceTable';
import type { ApiQuery } from '../useApi';
import { useAccount } from '../useServices';

/** A caster's source table, fetched once for as long as it is on show. */
export function useMountpoints(login: CasterLogin): ApiQuery<RankedMountpoint[]> {
  const { rtk, queries } = useAccount();
  const { data, error, isLoading, isFetching, refetch } = useQuery(
    {
      queryKey: ['mountpoints', login.host, login.port],
      queryFn: ({ signal }) => rtk.profiles.mountpointsOf(login, signal),
      staleTime: Infinity,
      gcTime: 0,
    },
    queries,
  );
  return { data, error, loading: isLoading, fetching: isFetching, retry: () => refetch() };
}
