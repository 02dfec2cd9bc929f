import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDegrees } from '@/src/domain/bearings/angles';
import type { Segment } from '@/src/domain/survey/results';
import { formatMetres, orNone } from '@/src/domain/survey/units';
import { useSurveyText } from '@/src/hooks/survey/useSurveyText';
import type { Column } from '../ui/Table';
import { LongTable } from './LongTable';

export function SegmentTable({ segments }: { segments: Segment[] }): ReactNode {
  const { t } = useTranslation('survey');
  const text = useSurveyText();

  const ellipsoidal: Column<Segment> = {
    title: 'Δh',
    width: 76,
    cell: ({ from, to }) => formatMetres(to.h - from.h),
  };
  const figures: Column<Segment>[] = [
    { title: t('results.length'), width: 76, cell: ({ horizontalM }) => formatMetres(horizontalM) },
    { title: 'ΔU', width: 72, cell: ({ rise }) => formatMetres(rise.uM) },
    ...(segments.some(({ rise }) => rise.ellipsoidalM !== null) ? [ellipsoidal] : []),
    {
      title: t('table.slope'),
      width: segments.some(({ slopeDeg }) => slopeDeg === null) ? 84 : 58,
      cell: ({ slopeDeg }) => text.slope(slopeDeg),
    },
    {
      title: t('results.azimuth'),
      width: 72,
      cell: ({ azimuthDeg }) => orNone(azimuthDeg, formatDegrees),
    },
  ];
  const columns: Column<Segment>[] = [
    { title: t('table.segment'), width: 76, cell: ({ from, to }) => `${from.name}→${to.name}` },
    ...figures.map((figure) => ({ ...figure, numeric: true })),
  ];

  return (
    <LongTable label={t('table.segments')} columns={columns} items={segments} keyOf={({ from }) => from.id} />
  );
}
