import type { Fields, Row } from '@/src/contract/rows';
import { buildingFacingOf } from '@/src/domain/compass/reading';
import type { Intent } from '@/src/domain/sync/edits';
import { useAccount } from '../useServices';

export interface Readings {
  /** The reading and the building's facing are one edit. */
  add(reading: Fields<'reading'>, asFacing: boolean): Promise<void>;
  change(id: string, fields: Partial<Fields<'reading'>>): Promise<void>;
  makeFacing(reading: Row<'reading'>): Promise<void>;
}

function facingIntent(reading: Fields<'reading'>): Intent {
  return {
    op: 'update',
    kind: 'building',
    id: reading.buildingId,
    fields: { facing: buildingFacingOf(reading) },
  };
}

export function useReadings(): Readings {
  const { store, newId } = useAccount();
  return {
    add: (fields, asFacing) =>
      store.save(
        { op: 'create', kind: 'reading', id: newId(), fields },
        ...(asFacing ? [facingIntent(fields)] : []),
      ),
    change: (id, fields) => store.update('reading', id, fields),
    makeFacing: (reading) => store.save(facingIntent(reading)),
  };
}
