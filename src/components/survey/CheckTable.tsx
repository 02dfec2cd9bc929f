import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckResult } from '@/src/domain/survey/checks';
import { formatDay } from '@/src/domain/text/dates';
import { formatNumber } from '@/src/domain/text/numbers';
import { Section } from '../ui/Section';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { LongTable } from './LongTable';
import { PointName } from './PointName';

interface CheckTableProps {
  results: CheckResult[];
  onOpen(id: string): void;
}

function inCentimetres(title: string, metresOf: (result: CheckResult) => number): Column<CheckResult> {
  return { title, width: 52, numeric: true, cell: (result) => formatNumber(metresOf(result) * 100, 1) };
}

export function CheckTable({ results, onOpen }: CheckTableProps): ReactNode {
  const { t } = useTranslation('survey');
  if (results.length === 0) return null;

  const columns: Column<CheckResult>[] = [
    {
      title: t('check.column'),
      width: 88,
      cell: ({ check }) => <PointName point={check} note={formatDay(check.capturedAt)} onOpen={onOpen} />,
    },
    { title: t('table.point'), width: 52, cell: ({ original }) => original.name },
    inCentimetres(t('check.shift'), ({ horizontalM }) => horizontalM),
    inCentimetres('ΔE', ({ shift }) => shift.e),
    inCentimetres('ΔN', ({ shift }) => shift.n),
    inCentimetres('ΔU', ({ shift }) => shift.u),
  ];
  return (
    <Section title={t('check.list')}>
      <LongTable label={t('check.list')} columns={columns} items={results} keyOf={({ check }) => check.id} />
      <Text variant="caption" ink="secondary">
        {t('check.legend')}
      </Text>
    </Section>
  );
}
