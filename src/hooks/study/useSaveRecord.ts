import { dequal } from 'dequal/lite';
import { useState } from 'react';
import type { Row } from '@/src/contract/rows';
import type { ChartPayload, DatePayload, StudyRecord } from '@/src/contract/study';
import type { FieldValues, Intent } from '@/src/domain/sync/edits';
import { useAccount } from '../useServices';

export type StudyRow = Row<'chart'> | Row<'chosenDate'>;
export type StudyContent =
  { kind: 'chart'; payload: ChartPayload } | { kind: 'chosenDate'; payload: DatePayload };

/** Makes a record, or saves what differs from `editing` as it was at first, which keeps another device's edits. */
export function useSaveRecord(
  editing?: StudyRow,
): (record: StudyRecord, content: StudyContent) => Promise<void> {
  const { store, newId } = useAccount();
  const [before] = useState<FieldValues>(editing ?? {});
  return (record, { kind, payload }) => {
    const all = { ...record, payload, ...(kind === 'chosenDate' && { date: payload.almanac.day }) };
    const fields = Object.fromEntries(
      Object.entries(all).filter(([name, value]) => !dequal(value, before[name])),
    );
    return store.save({
      op: editing ? 'update' : 'create',
      kind,
      id: editing?.id ?? newId(),
      fields,
    } as Intent);
  };
}
