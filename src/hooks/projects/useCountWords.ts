import { useTranslation } from 'react-i18next';
import type { RowKind } from '@/src/contract/rows';
import type { Contents } from '@/src/domain/projects/contents';
import { rowKinds } from '@/src/domain/sync/kinds';

/** Words such as "2 buildings" and "14 records", for the kinds that there are any of. */
export function useCountWords(): (contents: Contents, kinds?: RowKind[]) => string[] {
  const { t } = useTranslation('projects');
  return ({ counts }, kinds = rowKinds) =>
    kinds.flatMap((kind) =>
      kind !== 'conflict' && counts[kind] ? t(`count.${kind}`, { count: counts[kind] }) : [],
    );
}
