import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { DatePayload } from '@/src/contract/study';
import { DAY_MS, dayNumberOf, monthAfter, monthOf, weekdayOf } from '@/src/domain/calendar/days';
import { isInCalendar } from '@/src/domain/calendar/limits';
import { markOf } from '@/src/domain/calendar/ranking';
import { formatDay } from '@/src/domain/text/dates';
import { Panel } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Wrap } from '../ui/Section';
import { CellText, DayCell, markLooks } from './DayCell';
import { MonthStepper } from './MonthStepper';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const A_MONDAY = dayNumberOf('2024-01-01');
/** Below this, the grid takes the screen's margins so that each day stays wide enough to tap. */
const NARROW_SCREEN = 350;

function useDateNames(): { month: Intl.DateTimeFormat; weekday: Intl.DateTimeFormat } {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      month: new Intl.DateTimeFormat(language, { timeZone: 'UTC', year: 'numeric', month: 'long' }),
      weekday: new Intl.DateTimeFormat(language, { timeZone: 'UTC', weekday: 'short' }),
    }),
    [language],
  );
}

interface MonthCalendarProps {
  /** The days of the month that holds `value`. */
  days: DatePayload[];
  value: string;
  onChange(day: string): void;
}

export function MonthCalendar({ days, value, onChange }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation('study');
  const names = useDateNames();
  const narrow = useWindowDimensions().width < NARROW_SCREEN;
  const [today] = useState(() => formatDay(new Date()));
  const marks = useMemo(() => days.map(markOf), [days]);
  const firstAfter = (months: number): string => `${monthAfter(monthOf(value), months)}-01`;
  const blanks = weekdayOf(firstAfter(0));
  const weeks = Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
    WEEK.map((weekday) => week * 7 + weekday - blanks),
  );

  function drawDay(at: number): ReactNode {
    const payload = days[at];
    if (!payload) return null;
    const { day } = payload.almanac;
    return (
      <DayCell
        payload={payload}
        mark={marks[at]}
        chosen={day === value}
        isToday={day === today}
        onPress={() => onChange(day)}
      />
    );
  }

  return (
    <Panel className={narrow ? '-mx-3 pb-1' : 'p-1'}>
      <MonthStepper
        title={names.month.format(dayNumberOf(value) * DAY_MS)}
        canStep={(months) => isInCalendar(firstAfter(months))}
        onStep={(months) => onChange(firstAfter(months))}
      />
      <View aria-hidden className="flex-row pb-1">
        {WEEK.map((weekday) => (
          <View key={weekday} className="flex-1 items-center">
            <CellText ink="secondary">{names.weekday.format((A_MONDAY + weekday) * DAY_MS)}</CellText>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('pillar.day')}>
        {weeks.map((week, row) => (
          <View key={row} className="flex-row border-t border-border py-0.5">
            {week.map((at, weekday) => (
              <View key={weekday} className="flex-1">
                {drawDay(at)}
              </View>
            ))}
          </View>
        ))}
      </View>
      {marks.some(Boolean) && (
        <Wrap className="p-2">
          {Object.values(markLooks)
            .filter(({ id }) => marks.includes(id))
            .map(({ id, tone, icon }) => (
              <Pill key={id} tone={tone} icon={icon} label={t(`dates.mark.${id}`)} />
            ))}
        </Wrap>
      )}
    </Panel>
  );
}
