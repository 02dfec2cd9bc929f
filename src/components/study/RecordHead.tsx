import type { ReactNode } from 'react';
import type { StudyRecord } from '@/src/contract/study';
import type { Report } from '@/src/services/study/report';
import { Facts } from '../ui/Facts';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface RecordHeadProps {
  record: StudyRecord;
  projectName: string | undefined;
  report: Report;
  children: ReactNode;
}

export function RecordHead({
  record: { title, note },
  projectName,
  report,
  children,
}: RecordHeadProps): ReactNode {
  return (
    <Panel className="gap-1 p-4">
      <Text variant="caption" ink="secondary">
        {projectName}
      </Text>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text weight="semibold" ink="primary">
        {report.heading}
      </Text>
      {!!note && <Text selectable>{note}</Text>}
      <Facts facts={report.inputs.map(({ label, value }) => [label, value])} />
      {children}
    </Panel>
  );
}
