import type { ReactNode } from 'react';
import type { SolarMonth } from '@/src/contract/study';
import type { Calendar } from '@/src/domain/calendar/calendar';
import { clockAt } from '@/src/domain/calendar/days';
import { CHINA_UTC_OFFSET, isInCalendar } from '@/src/domain/calendar/limits';
import { solarMonthAfter } from '@/src/domain/calendar/pillars';
import { NINE, periodOf } from '@/src/domain/schools/periods';
import { useStudyWords } from '@/src/hooks/study/useStudyWords';
import { periodFrom, visitingFrom, visitingText } from '@/src/services/study/schools/xuanKong';
import { formatInstant } from '@/src/services/study/words';
import { Button } from '../ui/Button';
import { Choices } from '../ui/Choices';
import { Field } from '../ui/Field';
import { Loading } from '../ui/Progress';
import type { ChartProps } from './chartProps';
import { Fold } from './Fold';
import { MomentField } from './MomentField';
import { MonthStepper } from './MonthStepper';

interface VisitingFieldProps {
  calendar: Calendar;
  value: SolarMonth;
  onChange(month: SolarMonth): void;
}

function VisitingField({ calendar, value, onChange }: VisitingFieldProps): ReactNode {
  const { t } = useStudyWords();
  const startAfter = (months: number): number => calendar.monthStart(solarMonthAfter(value, months));
  return (
    <Field
      label={t('xuanKong.visiting.title')}
      hint={t('xuanKong.visiting.begins', { moment: formatInstant(startAfter(0), CHINA_UTC_OFFSET) })}
    >
      <MonthStepper
        title={visitingText(value, t)}
        canStep={(months) => isInCalendar(clockAt(startAfter(months), CHINA_UTC_OFFSET).day)}
        onStep={(months) => onChange(solarMonthAfter(value, months))}
      />
    </Field>
  );
}

export function XuanKongFields({ draft, entry: { building } }: ChartProps): ReactNode {
  const { t } = useStudyWords();
  const { inputs, change, keepCompletion } = draft;
  const { completed = null, method = null } = inputs;
  const calendar = draft.calendar.data;
  if (!calendar) return draft.calendar.fetching && <Loading />;

  const periods = (
    <Choices
      perRow={5}
      label={t('xuanKong.period')}
      options={NINE.map((period) => ({ value: period as number, label: String(period) }))}
      value={periodFrom(inputs, calendar) ?? undefined}
      onChange={(period) => change({ period, completed: null })}
    />
  );
  return (
    <>
      <MomentField
        label={t('xuanKong.completed')}
        calendar={calendar}
        decides={periodOf}
        value={completed}
        onChange={(moment) => change({ completed: moment, period: null })}
      />
      {building && completed && completed.day !== building.completedOn && (
        <Button
          variant="secondary"
          icon="save"
          label={t('xuanKong.keep_date', { name: building.name })}
          busy={keepCompletion.busy}
          onPress={() => keepCompletion.run(building.id, completed.day)}
        />
      )}
      {!completed && periods}
      <Fold label={t(completed ? 'xuanKong.more_with_period' : 'xuanKong.more')}>
        {completed && periods}
        <Choices
          label={t('xuanKong.method')}
          options={[
            { value: null, label: t('xuanKong.by_lean') },
            { value: 'xiaGua', label: t('terms.xiaGua.name') },
            { value: 'tiGua', label: t('terms.tiGua.name') },
          ]}
          value={method}
          onChange={(chosen) => change({ method: chosen })}
        />
        <VisitingField
          calendar={calendar}
          value={visitingFrom(inputs, calendar)}
          onChange={(visiting) => change({ visiting })}
        />
      </Fold>
    </>
  );
}
