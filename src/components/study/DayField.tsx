import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CALENDAR_DAYS, isInCalendar } from '@/src/domain/calendar/limits';
import { DateField } from '../ui/DateField';
import type { FieldProps } from '../ui/Field';

interface DayFieldProps extends FieldProps {
  value: string;
  /** Called only with a day that the calendar has. */
  onChange(day: string): void;
}

export function DayField({ value, onChange, error, ...field }: DayFieldProps): ReactNode {
  const { t } = useTranslation('study');
  const [refused, setRefused] = useState<{ day: string | null; over: string } | null>(null);
  if (refused && refused.over !== value) setRefused(null);

  function change(day: string | null): void {
    if (day === null || !isInCalendar(day)) return setRefused({ day, over: value });
    setRefused(null);
    onChange(day);
  }

  return (
    <DateField
      {...field}
      error={refused ? t('dates.out_of_range', { ...CALENDAR_DAYS, day: value }) : error}
      value={refused ? refused.day : value}
      onChange={change}
    />
  );
}
