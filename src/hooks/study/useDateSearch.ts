import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Bearing } from '@/src/contract/common';
import { dayAfter } from '@/src/domain/calendar/days';
import { CALENDAR_DAYS, isInCalendar } from '@/src/domain/calendar/limits';
import { searchDays, type FoundDays } from '@/src/services/study/search';
import { useAccount } from '../useServices';
import { useToast } from '../useToast';
import type { DateDraft } from './useDateDraft';

const USUAL_RANGE_DAYS = 180;

interface Range {
  from: string;
  to: string;
}

export interface DateSearch {
  range: Range;
  setRange(range: Range): void;
  /** Absent while the search lacks an activity or its range runs backward. */
  start?(): void;
  cancel(): void;
  /** Drops the results, to ask again. */
  clear(): void;
  /** From 0 to 1 while it runs. */
  progress: number | null;
  found: FoundDays | null | undefined;
}

function usualRange(from: string): Range {
  const to = dayAfter(from, USUAL_RANGE_DAYS);
  return { from, to: isInCalendar(to) ? to : CALENDAR_DAYS.last };
}

/** Results belong to their query: a change of any input, or leaving the screen, stops the search and drops them. */
export function useDateSearch({ choice, calendar }: DateDraft, facing: Bearing | null): DateSearch {
  const { queries } = useAccount();
  const toast = useToast();
  const [chosenRange, setRange] = useState<Range>();
  const [progress, onProgress] = useState(0);
  const range = chosenRange ?? usualRange(choice.day);
  const { activity, utcOffsetHours } = choice;
  const loaded = calendar.data;

  const query = activity && range.from <= range.to ? { ...range, activity, facing, utcOffsetHours } : null;
  const queryKey = ['study.search', query];
  const { data, isFetching, refetch } = useQuery(
    {
      queryKey,
      queryFn:
        loaded && query ? ({ signal }) => searchDays(loaded, query, { signal, onProgress }) : skipToken,
      enabled: false,
    },
    queries,
  );

  function start(): void {
    setRange(range);
    onProgress(0);
    void refetch().then(({ error }) => error && toast.error(error));
  }

  return {
    range,
    setRange,
    start: query ? start : undefined,
    cancel: () => void queries.cancelQueries({ queryKey }),
    clear: () => void queries.resetQueries({ queryKey }),
    progress: isFetching ? progress : null,
    found: data,
  };
}
