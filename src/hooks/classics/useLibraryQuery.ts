import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { hasCode } from '@/src/domain/errors';
import type { Library } from '@/src/services/classics/library';
import { useRefresh, type ApiQuery, type QueryStatus } from '../useApi';
import { useAccount } from '../useServices';

type Ask = <Answer>(question: (library: Library) => Answer | Promise<Answer>) => Promise<Answer>;

/** Asks the library. A refusal that shows the catalogue to be out of date has it fetched again. */
export function useLibrary(): Ask {
  const { classics } = useAccount();
  const refresh = useRefresh();
  return useCallback(
    async (question) => {
      try {
        return await question(await classics.library());
      } catch (error) {
        if (hasCode(error, 'classics.text_changed', 'classics.members_only')) void refresh('GET /books');
        throw error;
      }
    },
    [classics, refresh],
  );
}

export function statusOf({ isLoading, isFetching, error, refetch }: UseQueryResult): QueryStatus {
  return { loading: isLoading, fetching: isFetching, error, retry: () => refetch() };
}

/** Like `useApiQuery`, for what may come from this device or from the server. */
export function useLibraryQuery<Data>(
  queryKey: unknown[],
  question: (library: Library) => Data | Promise<Data>,
  options?: { enabled?: boolean; staleTime?: number },
): ApiQuery<Data> {
  const ask = useLibrary();
  const query = useQuery({ ...options, queryKey, queryFn: () => ask(question) }, useAccount().queries);
  return { ...statusOf(query), data: query.data };
}
