import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ReportLine, ReportRow, ReportTable, TermId } from '@/src/services/study/report';
import { Icon } from '../ui/Icon';
import { Table } from '../ui/Table';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { verdictLooks } from './verdictLooks';

const LEAST_COLUMN_WIDTH = 88;

function Line({ label, value, reason, verdict }: ReportLine): ReactNode {
  const look = verdict && verdictLooks[verdict];
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-4">
        <View className="max-w-full flex-row items-center gap-1">
          <Text variant="small" className="shrink">
            {label}
          </Text>
          <Icon name="information-circle-outline" size={14} ink="secondary" />
        </View>
        <View className="max-w-full flex-row items-center gap-1">
          {look && <Icon name={look.icon} size={16} ink={look.ink} />}
          <Text weight="semibold" ink={look?.ink} className="shrink">
            {value}
          </Text>
        </View>
      </View>
      {!!reason && (
        <Text variant="small" ink="secondary">
          {reason}
        </Text>
      )}
    </>
  );
}

/** Ruled lines, each of which opens the explanation of its term. */
export function ReportLines({
  lines,
  onExplain,
}: {
  lines: ReportLine[];
  onExplain(term: TermId): void;
}): ReactNode {
  return (
    <View className="-my-2">
      {lines.map(({ term, ...line }, at) => (
        <Touchable
          key={line.label}
          onPress={term && (() => onExplain(term))}
          className={`min-h-11 justify-center gap-0.5 border-border py-2 ${at > 0 ? 'border-t' : ''}`}
        >
          <Line {...line} />
        </Touchable>
      ))}
    </View>
  );
}

function Cell({ row: { cells, verdict, marked }, at }: { row: ReportRow; at: number }): ReactNode {
  const [main, detail] = cells[at]?.split('\n') ?? [];
  const ink = verdict && at === cells.length - 1 ? verdictLooks[verdict].ink : 'text';
  const pointed = marked && at === 0;
  return (
    <>
      <View className={`max-w-full ${pointed ? '-ml-1 rounded bg-primary px-1' : ''}`}>
        <Text variant="small" weight={marked ? 'bold' : 'normal'} ink={pointed ? 'onPrimary' : ink}>
          {main}
        </Text>
      </View>
      {!!detail && (
        <Text variant="caption" ink="secondary" className="max-w-full">
          {detail}
        </Text>
      )}
    </>
  );
}

export function ReportRows({ label, table }: { label: string; table: ReportTable }): ReactNode {
  const columns = table.columns.map((title, at) => ({
    title,
    width: LEAST_COLUMN_WIDTH,
    cell: (row: ReportRow) => <Cell row={row} at={at} />,
  }));
  return (
    <View className="-mx-2">
      <Table label={label} columns={columns} items={table.rows} keyOf={({ cells }) => cells.join()} />
    </View>
  );
}
