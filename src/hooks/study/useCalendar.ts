import { useQuery } from '@tanstack/react-query';
import type { Calendar } from '@/src/domain/calendar/calendar';
import { notLoaded } from '@/src/domain/errors';
import type { ApiQuery } from '../useApi';
import { useAccount } from '../useServices';

const loadCalendar = (): Promise<Calendar> => import('@/src/domain/calendar/almanac').catch(notLoaded);

/** Loads the calendar library the first time that it is needed. */
export function useCalendar(needed: boolean): ApiQuery<Calendar> {
  const { data, isLoading, isFetching, error, refetch } = useQuery(
    { queryKey: ['study.calendar'], queryFn: loadCalendar, enabled: needed, staleTime: 'static' },
    useAccount().queries,
  );
  return {
    data,
    loading: isLoading,
    fetching: isFetching,
    error: needed ? error : null,
    retry: () => refetch(),
  };
}
