import type { RowSection } from '@/src/components/projects/RowSections';
import { parentLinks } from '@/src/domain/sync/kinds';
import { useRows } from '@/src/hooks/useRows';
import { useSay } from '@/src/hooks/useWords';
import type { RowView } from '../navigation/feature';
import { byOrder, useFeatures } from '../navigation/registry';
import { useOpenRoute } from '../navigation/useAppNavigation';

/** The lists that the features keep under a project or a building, newest row first. */
export function useRowSections(
  parent: 'project' | 'building',
  parentId: string,
): { filled: RowSection[]; empty: RowSection[] } {
  const rows = useRows();
  const say = useSay();
  const open = useOpenRoute();

  const sectionOf = ({ kind, title, Row, route, add }: RowView): RowSection => ({
    title: say(title),
    rows: [...rows.list(kind, parentId)].reverse(),
    Row,
    addLabel: say(add.label),
    onOpen: (id) => open(route, { id }),
    onAdd: () => open(add.route, { [`${parent}Id`]: parentId }),
  });

  const sections = useFeatures()
    .flatMap((feature) => feature.rowViews ?? [])
    .filter(({ kind }) => parentLinks[kind]?.kind === parent)
    .sort(byOrder)
    .map(sectionOf);
  return {
    filled: sections.filter((section) => section.rows.length > 0),
    empty: sections.filter((section) => section.rows.length === 0),
  };
}
