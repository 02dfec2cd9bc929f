import { useTranslation } from 'react-i18next';
import { nameOf } from '@/src/domain/projects/names';
import { lineageOf, type RowState } from '@/src/domain/sync/edits';
import { useRowName } from '../projects/useRowName';
import { useRows } from '../useRows';

/** What a row is and where it lies: Building · North courtyard. A row with no name is already called by its kind. */
export function useRowPlace(row: RowState): string {
  const { t } = useTranslation('projects');
  const rowName = useRowName();
  const path = lineageOf(row, useRows().stateOf).slice(1).reverse().map(rowName).join(' › ');
  return [nameOf(row) && t(`kind.${row.kind}`), path].filter(Boolean).join(' · ');
}
