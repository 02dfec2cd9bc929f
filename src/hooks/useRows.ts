import { useAtomValue } from 'jotai';
import type { Rows } from '@/src/domain/sync/rowIndex';
import { useAccount } from './useServices';

/** The user's rows. The component draws again, with a new object, whenever any of them changes. */
export function useRows(): Rows {
  return useAtomValue(useAccount().store.rowsAtom);
}
