import type { Position } from '@/src/contract/common';
import type { Row } from '@/src/contract/rows';
import type { Measurement, MeasurementRecord } from '@/src/contract/survey';
import { found } from '@/src/domain/errors';
import { originFor } from '@/src/domain/survey/origin';
import { settleRecord } from '@/src/domain/survey/results';
import type { Revision } from '@/src/domain/survey/revisions';
import { projectOf } from '@/src/domain/survey/site';
import type { Intent } from '@/src/domain/sync/edits';
import type { RowStore } from '../store/rowStore';

type Filed = Measurement & Pick<MeasurementRecord, 'buildingId' | 'name'>;

function claimOrigin(project: Row<'project'>, origin: Position | null): Intent[] {
  return project.origin ? [] : [{ op: 'update', kind: 'project', id: project.id, fields: { origin } }];
}

/** One edit holds the record with its results and, for a project's first record, the origin. */
export async function writeRecord(
  store: RowStore,
  op: 'create' | 'update',
  id: string,
  record: Filed,
): Promise<void> {
  const { buildingId, name, type, points, checks, axis } = record;
  const project = found(projectOf(store.rows, buildingId));
  const origin = originFor(record, project.origin);
  const fields = settleRecord({ buildingId, name, type, points, checks, axis }, origin);
  await store.save(...claimOrigin(project, origin), { op, kind: 'record', id, fields });
}

export async function reviseRecord(store: RowStore, id: string, revise: Revision): Promise<void> {
  const record = found(store.rows.get('record', id));
  await writeRecord(store, 'update', id, { ...record, ...revise(record) });
}

export async function moveRecord(store: RowStore, id: string, buildingId: string): Promise<void> {
  await writeRecord(store, 'update', id, { ...found(store.rows.get('record', id)), buildingId });
}
