import { createRowIndex } from '@/src/domain/sync/rowIndex';

export const aProject = (fields = {}) => ({ name: 'North courtyard', address: '', origin: null, ...fields });

export const aBuilding = (fields) => ({
  name: 'Main hall',
  kind: 'yang',
  facing: null,
  notes: '',
  completedOn: null,
  pin: null,
  ...fields,
});

/** Rows with no store behind them. `put` adds or replaces one. */
export function rowsOf() {
  const rows = createRowIndex();
  const at = '2026-03-01T00:00:00.000Z';
  const put = (kind, id, fields, times) =>
    rows.put({ kind, id, fields, createdAt: at, updatedAt: at, deletedAt: null, ...times });
  return { rows, put };
}
