import { useMemo, type ReactNode } from 'react';
import { formatAngle, formatDegrees } from '@/src/domain/bearings/angles';
import { useStudyWords } from '@/src/hooks/study/useStudyWords';
import { useIsWide } from '@/src/hooks/useTheme';
import { chartReport } from '@/src/services/study/reports';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import type { ChartProps } from './chartProps';
import { ReportView } from './ReportView';

function Neighbours({ draft, entry: { facing, errorDeg } }: ChartProps): ReactNode {
  const { t, bearing } = useStudyWords();
  const { neighbours, shownNeighbour, showNeighbour } = draft;
  if (!facing || neighbours.length === 0) return null;

  if (shownNeighbour) {
    return (
      <Notice
        icon="swap-horizontal"
        title={t('neighbour.showing', { bearing: bearing({ ...facing, ...shownNeighbour }) })}
      >
        <Button
          variant="secondary"
          label={t('neighbour.back', { degrees: formatDegrees(facing.degrees) })}
          onPress={() => showNeighbour()}
          className="grow"
        />
      </Notice>
    );
  }
  const results = neighbours.map(({ degrees, result }) => `${formatDegrees(degrees)}  ${result}`);
  return (
    <Notice
      tone="warning"
      icon="swap-horizontal"
      title={t('neighbour.title', { error: formatAngle(errorDeg) })}
      text={results.join('\n')}
    >
      {neighbours.map((neighbour) => (
        <Button
          key={neighbour.result}
          variant="secondary"
          label={t('neighbour.show', { degrees: formatDegrees(neighbour.degrees) })}
          onPress={() => showNeighbour(neighbour)}
          className="grow"
        />
      ))}
    </Notice>
  );
}

export function ChartResult({ draft, entry }: ChartProps): ReactNode {
  const words = useStudyWords();
  const { t } = words;
  const { payload, calendar } = draft;
  const wide = useIsWide();
  const report = useMemo(() => payload && chartReport(payload, words), [payload, words]);

  if (!payload || !report) {
    if (calendar.loading || calendar.error) return null;
    const lack = entry.facing ? 'period' : entry.entered ? 'declination' : 'facing';
    const icon = entry.facing ? 'time' : 'compass';
    const [title, hint] = [t(`needs.${lack}.title`), t(`needs.${lack}.hint`)];
    return wide ? (
      <EmptyState icon={icon} title={title} hint={hint} />
    ) : (
      <Notice icon={icon} title={title} text={hint} />
    );
  }
  return (
    <>
      <Neighbours draft={draft} entry={entry} />
      <ReportView report={report} badge={words.bearing(payload.facing)} />
    </>
  );
}
