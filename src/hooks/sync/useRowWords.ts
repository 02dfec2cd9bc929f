import { useTranslation } from 'react-i18next';
import type { Fields } from '@/src/contract/rows';
import { lineageOf, type RowState } from '@/src/domain/sync/edits';
import { useBearingText } from '../bearings/useBearingText';
import { useRows } from '../useRows';

export interface RowWords {
  nameOf(row: RowState): string;
  /** Its kind and where it lies: Measurement · North courtyard › Main hall */
  placeOf(row: RowState): string;
}

const NAMING_FIELDS = ['name', 'title', 'caption', 'date', 'citation'];

/** Words for a row of any kind. */
export function useRowWords(): RowWords {
  const { t } = useTranslation('sync');
  const { bearing } = useBearingText();
  const rows = useRows();

  function nameOf({ kind, fields }: RowState): string {
    if (kind === 'reading' && fields.facing) return bearing((fields as Fields<'reading'>).facing);
    const name = NAMING_FIELDS.map((field) => fields[field]).find(Boolean);
    return typeof name === 'string' ? name : t(`kinds.${kind}`);
  }

  return {
    nameOf,
    placeOf(row) {
      const kind = t(`kinds.${row.kind}`);
      const path = lineageOf(row, rows.stateOf).slice(1).reverse().map(nameOf).join(' › ');
      return [kind !== nameOf(row) && kind, path].filter(Boolean).join(' · ');
    },
  };
}
