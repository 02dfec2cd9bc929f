import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatUtcOffset, plainUtcOffset } from '@/src/domain/calendar/days';
import { UTC_OFFSETS } from '@/src/domain/calendar/limits';
import { NumberField } from '../ui/NumberField';

/** While its text is no zone, the last good one stays in force, and the hint or the error names it. */
export function ZoneField({ value, onChange }: { value: number; onChange(hours: number): void }): ReactNode {
  const { t } = useTranslation('study');
  const [typed, setTyped] = useState<number | null>(value);
  const zone = formatUtcOffset(value);
  return (
    <NumberField
      {...UTC_OFFSETS}
      label={t('zone.label')}
      hint={t('zone.hint', { zone })}
      error={typed === value ? undefined : t('zone.invalid', { zone })}
      prepare={plainUtcOffset}
      value={typed}
      onChange={(hours) => {
        setTyped(hours);
        if (hours !== null && Number.isInteger(hours * 4)) onChange(hours);
      }}
    />
  );
}
