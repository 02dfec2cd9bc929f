import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DatePayload } from '@/src/contract/study';
import { BRANCHES } from '@/src/domain/bearings/divisions';
import { isBarredBy } from '@/src/domain/calendar/checks';
import { clockSpanOf, hourPillar } from '@/src/domain/calendar/pillars';
import { faultsOf } from '@/src/domain/calendar/ranking';
import { useStudyWords } from '@/src/hooks/study/useStudyWords';
import { hourText } from '@/src/services/study/dayWords';
import { dateReport } from '@/src/services/study/reports';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FaultPills } from './FaultPills';
import { Fold } from './Fold';
import { ReportView } from './ReportView';

const HOURS = [...Array.from(BRANCHES, (_, hour) => hour), null];

interface DayResultProps {
  payload: DatePayload;
  onHour(hour: number | null): void;
}

function HourTile({ payload, hour, onHour }: DayResultProps & { hour: number | null }): ReactNode {
  const words = useStudyWords();
  const { t } = words;
  const chosen = hour === payload.hour;
  const barred = isBarredBy('hour', { ...payload, hour });
  const name = hour === null ? t('day.whole') : hourText(hour, words);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={barred ? words.list([name, t('check.barred')]) : name}
      onPress={() => onHour(hour)}
      className={`min-h-11 min-w-[3.5rem] grow basis-[22%] items-center justify-center rounded-lg py-1 ${chosen ? 'bg-primary' : barred ? 'bg-dangerTint' : 'bg-background'}`}
    >
      <View className="flex-row items-center">
        {barred && <Icon name="close" size={14} ink={chosen ? 'onPrimary' : 'danger'} />}
        <Text variant="small" weight="semibold" ink={chosen ? 'onPrimary' : 'text'}>
          {hour === null ? name : hourPillar(payload.almanac.day, hour).name}
        </Text>
      </View>
      {hour !== null && (
        <Text variant="caption" ink={chosen ? 'onPrimary' : 'text'} numeric>
          {clockSpanOf(hour).join('–').replaceAll(':00', '')}
        </Text>
      )}
    </Touchable>
  );
}

/** The chosen day: what speaks against it, its hours, and its whole report. */
export function DayResult({ payload, onHour }: DayResultProps): ReactNode {
  const words = useStudyWords();
  const { t } = words;
  const report = dateReport(payload, words);
  return (
    <>
      <Panel className="gap-2 p-4">
        <View>
          <Text role="heading" variant="heading" ink="primary">
            {payload.almanac.day}
          </Text>
          <Text ink="secondary">{report.summary}</Text>
        </View>
        <FaultPills against={faultsOf(payload).against} />
        <Fold label={payload.hour === null ? t('day.choose_hour') : hourText(payload.hour, words)}>
          <View role="radiogroup" aria-label={t('pillar.hour')} className="flex-row flex-wrap gap-1">
            {HOURS.map((hour) => (
              <HourTile key={String(hour)} payload={payload} hour={hour} onHour={onHour} />
            ))}
          </View>
        </Fold>
      </Panel>
      <ReportView report={report} />
    </>
  );
}
