import type { DatePayload } from '@/src/contract/study';
import type { Activity } from '@/src/domain/calendar/activities';
import type { Calendar } from '@/src/domain/calendar/calendar';
import { dayNumberOf, monthAfter, monthOf } from '@/src/domain/calendar/days';
import { SEARCH_RESULTS } from '@/src/domain/calendar/limits';
import { bestFirst, rankDay, type RankedDay } from '@/src/domain/calendar/ranking';

/** How long to work before letting the screen draw and take a tap. */
const SLICE_MS = 30;

export interface DateQuery extends Pick<DatePayload, 'facing' | 'utcOffsetHours'> {
  activity: Activity;
  from: string;
  to: string;
}

export interface FoundDays {
  /** How many days of the range the almanac recommends. */
  total: number;
  best: RankedDay[];
}

interface SearchControl {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Ranks the days of a range, both ends included. Resolves to null if it is cancelled. */
export async function searchDays(
  calendar: Calendar,
  { from, to, activity, facing, utcOffsetHours }: DateQuery,
  { signal, onProgress }: SearchControl,
): Promise<FoundDays | null> {
  const found: FoundDays = { total: 0, best: [] };
  let rested = Date.now();

  for (let month = monthOf(from); month <= monthOf(to); month = monthAfter(month, 1)) {
    if (Date.now() - rested >= SLICE_MS) {
      onProgress(
        (dayNumberOf(`${month}-01`) - dayNumberOf(from)) / (dayNumberOf(to) + 1 - dayNumberOf(from)),
      );
      await new Promise((resume) => setTimeout(resume, 0));
      rested = Date.now();
    }
    if (signal.aborted) return null;
    const ranked = calendar
      .almanacOf(month, utcOffsetHours)
      .filter(({ day }) => day >= from && day <= to)
      .flatMap((almanac) => rankDay({ almanac, hour: null, activity, facing }) ?? []);
    found.total += ranked.length;
    found.best = [...found.best, ...ranked].sort(bestFirst).slice(0, SEARCH_RESULTS);
  }
  return found;
}
