import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SurveyPoint } from '@/src/contract/survey';
import { legOf } from '@/src/domain/survey/guidance';
import { formatCentimetres, formatMetres, NO_VALUE } from '@/src/domain/survey/units';
import { formatNumber } from '@/src/domain/text/numbers';
import { useSurveyText } from '@/src/hooks/survey/useSurveyText';
import type { Column } from '../ui/Table';
import { LongTable } from './LongTable';
import { PointName } from './PointName';

interface PointsProps {
  points: SurveyPoint[];
  onOpen(id: string): void;
}

function PointsTable({
  label,
  points,
  onOpen,
  figures,
}: PointsProps & { label: string; figures: Column<SurveyPoint>[] }): ReactNode {
  const { t } = useTranslation('survey');
  if (points.length === 0) return null;
  const columns: Column<SurveyPoint>[] = [
    { title: t('table.point'), width: 84, cell: (point) => <PointName point={point} onOpen={onOpen} /> },
    ...figures.map((figure) => ({ ...figure, numeric: true })),
  ];
  return <LongTable label={label} columns={columns} items={points} keyOf={({ id }) => id} />;
}

const DIGIT_WIDTH = 8.5;

export function CoordinateTable(props: PointsProps): ReactNode {
  const { t } = useTranslation('survey');
  const figures = (['e', 'n', 'u'] as const).map((axis) => {
    const cell = (point: SurveyPoint): string => formatNumber(point[axis], 3);
    const longest = Math.max(6, ...props.points.map((point) => cell(point).length));
    return { title: axis.toUpperCase(), width: 14 + longest * DIGIT_WIDTH, cell };
  });
  return <PointsTable {...props} label={t('table.points')} figures={figures} />;
}

export function StakeTable(props: PointsProps): ReactNode {
  const { t } = useTranslation('survey');
  const text = useSurveyText();
  const figures: Column<SurveyPoint>[] = [
    {
      title: t('guide.offset'),
      width: 104,
      cell: ({ stake }) => stake && text.offset(legOf(stake.rightM, 'right', 'left')),
    },
    { title: t('guide.along'), width: 98, cell: ({ stake }) => stake && formatCentimetres(stake.alongM) },
  ];
  return <PointsTable {...props} label={t('table.stakes')} figures={figures} />;
}

export function QualityTable(props: PointsProps): ReactNode {
  const { t } = useTranslation('survey');
  const text = useSurveyText();
  const figures: Column<SurveyPoint>[] = [
    { title: t('point.accuracy'), width: 84, cell: text.accuracy },
    { title: t('point.satellites'), width: 84, cell: ({ satellites }) => satellites ?? NO_VALUE },
    {
      title: t('table.pole'),
      width: 72,
      cell: ({ construction, poleHeightM }) => (construction ? NO_VALUE : formatMetres(poleHeightM, 3)),
    },
  ];
  return <PointsTable {...props} label={t('table.quality')} figures={figures} />;
}
