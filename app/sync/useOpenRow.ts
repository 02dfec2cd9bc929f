import { lineageOf, type RowState } from '@/src/domain/sync/edits';
import { useRows } from '@/src/hooks/useRows';
import { useFeatures } from '../navigation/registry';
import { useOpenRoute } from '../navigation/useAppNavigation';

/** Opens a row's own screen, or else that of what holds it. Undefined when there is neither. */
export function useOpenRow(row: RowState): (() => void) | undefined {
  const open = useOpenRoute();
  const rows = useRows();
  const views = useFeatures().flatMap(({ rowViews = [] }) => rowViews);
  for (const { kind, id } of lineageOf(row, rows.stateOf)) {
    if (kind === 'project') return () => open('Project', { projectId: id });
    if (kind === 'building') return () => open('Building', { buildingId: id });
    const view = views.find((each) => each.kind === kind);
    if (view) return () => open(view.route, { id });
  }
  return undefined;
}
