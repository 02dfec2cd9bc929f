import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Moment } from '@/src/contract/study';
import type { Calendar } from '@/src/domain/calendar/calendar';
import { CHINA_UTC_OFFSET, UTC_OFFSETS } from '@/src/domain/calendar/limits';
import { formatInstant } from '@/src/services/study/words';
import { DateField } from '../ui/DateField';
import { Notice } from '../ui/Notice';
import { ZoneField } from './ZoneField';

interface MomentFieldProps {
  label: string;
  hint?: string;
  calendar: Calendar | undefined;
  /** What the solar year is wanted for, if that changes less often than the year. */
  decides?(solarYear: number): number;
  value: Moment | null;
  onChange(moment: Moment | null): void;
}

/** The instant of a Li Chun that matters and that falls on this day somewhere on Earth. */
function turnOn(day: string, calendar: Calendar, decides: (solarYear: number) => number): number | null {
  const [before] = calendar.solarYearsOf({ day, time: null, utcOffsetHours: UTC_OFFSETS.max });
  const [, year] = calendar.solarYearsOf({ day, time: null, utcOffsetHours: UTC_OFFSETS.min });
  return decides(before) === decides(year) ? null : calendar.monthStart({ year, month: 0 });
}

/** A date that asks for its time and zone only where Li Chun makes them matter. */
export function MomentField({
  calendar,
  decides = Number,
  value,
  onChange,
  ...field
}: MomentFieldProps): ReactNode {
  const { t } = useTranslation('study');
  const turn = value && calendar ? turnOn(value.day, calendar, decides) : null;
  const utcOffsetHours = value?.utcOffsetHours ?? CHINA_UTC_OFFSET;

  return (
    <>
      <DateField
        {...field}
        value={value?.day ?? null}
        onChange={(day) => onChange(day === null ? null : { day, time: null, utcOffsetHours })}
      />
      {value && turn !== null && (
        <>
          <Notice
            tone={value.time ? 'neutral' : 'warning'}
            text={t('moment.turn', { moment: formatInstant(turn, utcOffsetHours) })}
          />
          <DateField
            mode="time"
            label={t('moment.time')}
            value={value.time}
            onChange={(time) => onChange({ ...value, time })}
          />
          <ZoneField
            value={utcOffsetHours}
            onChange={(hours) => onChange({ ...value, utcOffsetHours: hours })}
          />
        </>
      )}
    </>
  );
}
