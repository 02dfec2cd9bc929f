import type { ReactNode } from 'react';
import { ListRow } from '@/src/components/ui/ListRow';
import { useStudyWords } from '@/src/hooks/study/useStudyWords';
import { useRows } from '@/src/hooks/useRows';
import { dayHeading, daySummary } from '@/src/services/study/dayWords';
import { schools } from '@/src/services/study/schools';
import type { RowProps } from '../navigation/feature';

export function ChartRow({ id, onPress }: RowProps): ReactNode {
  const words = useStudyWords();
  const chart = useRows().get('chart', id);
  if (!chart) return null;
  const { title, payload } = chart;
  const school = schools[payload.school];
  const detail = `${words.t(`${payload.school}.name`)} · ${words.bearing(payload.facing)}\n${school.resultOf(payload, words)}`;
  return <ListRow icon={school.icon} title={title} detail={detail} onPress={onPress} />;
}

export function ChosenDateRow({ id, onPress }: RowProps): ReactNode {
  const words = useStudyWords();
  const chosen = useRows().get('chosenDate', id);
  if (!chosen) return null;
  const { title, payload } = chosen;
  const detail = `${dayHeading(payload, words)}\n${daySummary(payload.almanac, words)}`;
  return <ListRow icon="calendar" title={title} detail={detail} onPress={onPress} />;
}
