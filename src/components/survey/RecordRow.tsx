import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Position } from '@/src/contract/common';
import type { Row } from '@/src/contract/rows';
import { recordShapes } from '@/src/domain/shapes/recordShapes';
import { resultsOf } from '@/src/domain/survey/results';
import { projectOf } from '@/src/domain/survey/site';
import { formatArea, formatMetres } from '@/src/domain/survey/units';
import { formatDay } from '@/src/domain/text/dates';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useSurveyText } from '@/src/hooks/survey/useSurveyText';
import { useRows } from '@/src/hooks/useRows';
import { Thumbnail } from '../shapes/Thumbnail';
import { ListRow } from '../ui/ListRow';

interface SummaryProps {
  record: Row<'record'>;
  origin: Position | null;
  onPress(): void;
}

function Summary({ record, origin, onPress }: SummaryProps): ReactNode {
  const { t } = useTranslation('survey');
  const { mu } = useSurveyText();
  const { bearing } = useBearingText();
  const shapes = useMemo(() => recordShapes(record, origin), [record, origin]);
  const { areaM2, lengthM, selfCrossing } = useMemo(() => resultsOf(record, origin), [record, origin]);
  const details = [
    ...(areaM2 === null ? [] : [formatArea(areaM2), mu(areaM2)]),
    selfCrossing && t('results.crossing'),
    record.type === 'line' && lengthM !== null && formatMetres(lengthM),
    record.axis && bearing({ degrees: record.axis.azimuthDeg, north: 'true' }),
    t('record.points', { count: record.points.length }),
    formatDay(record.createdAt),
  ];
  return (
    <ListRow
      leading={<Thumbnail shapes={shapes} size={44} />}
      title={record.name}
      detail={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

export function RecordRow({ id, onPress }: { id: string; onPress(): void }): ReactNode {
  const rows = useRows();
  const record = rows.get('record', id);
  return (
    record && (
      <Summary
        record={record}
        origin={projectOf(rows, record.buildingId)?.origin ?? null}
        onPress={onPress}
      />
    )
  );
}
