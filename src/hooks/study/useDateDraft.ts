import { useMemo, useState } from 'react';
import type { Bearing } from '@/src/contract/common';
import type { DatePayload } from '@/src/contract/study';
import type { Calendar } from '@/src/domain/calendar/calendar';
import { monthOf } from '@/src/domain/calendar/days';
import { CHINA_UTC_OFFSET, isInCalendar } from '@/src/domain/calendar/limits';
import { formatDay } from '@/src/domain/text/dates';
import type { Slot } from '@/src/services/storage/savedValues';
import type { ApiQuery } from '../useApi';
import { useSaved } from '../useSaved';
import { useCalendar } from './useCalendar';

const zoneSlot: Slot<number> = { key: 'study.utcOffsetHours', initial: CHINA_UTC_OFFSET };

type DateChoice = Pick<DatePayload, 'hour' | 'activity' | 'utcOffsetHours'> & { day: string };

export interface DateDraft {
  choice: DateChoice;
  change(changes: Partial<DateChoice>): void;
  calendar: ApiQuery<Calendar>;
  /** Each whole day of the chosen day's month. */
  days: DatePayload[];
  /** Null until the calendar has loaded. */
  payload: DatePayload | null;
}

export function useDateDraft(facing: Bearing | null, saved?: DatePayload): DateDraft {
  const calendar = useCalendar(true);
  const [lastZone, rememberZone] = useSaved(zoneSlot);
  const [choice, setChoice] = useState<DateChoice>(() => ({
    day: saved && isInCalendar(saved.almanac.day) ? saved.almanac.day : formatDay(new Date()),
    hour: saved?.hour ?? null,
    activity: saved?.activity ?? null,
    utcOffsetHours: saved?.utcOffsetHours ?? lastZone,
  }));
  const { day, hour, activity, utcOffsetHours } = choice;
  const month = monthOf(day);
  const loaded = calendar.data;

  const pages = useMemo(
    () =>
      loaded
        ?.almanacOf(month, utcOffsetHours)
        .map((almanac) => ({ almanac, lunar: loaded.lunarDateOf(almanac.day) })),
    [loaded, month, utcOffsetHours],
  );
  const days = useMemo(
    () => pages?.map((page) => ({ ...page, hour: null, utcOffsetHours, activity, facing })) ?? [],
    [pages, utcOffsetHours, activity, facing],
  );
  const wholeDay = days.find(({ almanac }) => almanac.day === day);

  return {
    choice,
    change(changes) {
      setChoice((present) => ({ ...present, ...changes }));
      if (changes.utcOffsetHours !== undefined) rememberZone(changes.utcOffsetHours);
    },
    calendar,
    days,
    payload: wholeDay ? { ...wholeDay, hour } : null,
  };
}
