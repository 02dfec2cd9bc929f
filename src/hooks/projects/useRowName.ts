import { useTranslation } from 'react-i18next';
import { nameOf } from '@/src/domain/projects/names';
import type { RowState } from '@/src/domain/sync/edits';

/** What to call a row of any kind: its own name, or else what it is. */
export function useRowName(): (row: Pick<RowState, 'kind' | 'fields'>) => string {
  const { t } = useTranslation('projects');
  return (row) => nameOf(row) || t(`kind.${row.kind}`);
}
