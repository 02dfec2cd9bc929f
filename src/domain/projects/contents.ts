import type { Row, RowKind } from '@/src/contract/rows';
import { parentLinks, rowKinds } from '../sync/kinds';
import type { Rows } from '../sync/rowIndex';

type Dated = readonly { id: string; updatedAt: string }[];

/** All that lies under a row, at any depth. */
export interface Contents {
  counts: Partial<Record<RowKind, number>>;
  /** When any of it last changed; empty when there is nothing. */
  updatedAt: string;
}

export function kindsUnder(parent: RowKind): RowKind[] {
  return rowKinds.filter((kind) => parentLinks[kind]?.kind === parent);
}

const later = (a: string, b: string): string => (a > b ? a : b);

/** A list keeps its identity until it changes, so a save does not read every record again. */
const latestTimes = new WeakMap<Dated, string>();

function latestIn(list: Dated): string {
  const latest = latestTimes.get(list) ?? list.reduce((time, row) => later(time, row.updatedAt), '');
  latestTimes.set(list, latest);
  return latest;
}

export function contentsOf(rows: Rows, kind: RowKind, id: string): Contents {
  const contents: Contents = { counts: {}, updatedAt: '' };

  function gather(kinds: RowKind[], parentId: string): void {
    for (const child of kinds) {
      const list = rows.list(child, parentId);
      if (list.length === 0) continue;
      contents.counts[child] = (contents.counts[child] ?? 0) + list.length;
      contents.updatedAt = later(contents.updatedAt, latestIn(list));
      const below = kindsUnder(child);
      if (below.length > 0) for (const row of list) gather(below, row.id);
    }
  }

  gather(kindsUnder(kind), id);
  return contents;
}

/** The project that was last worked in comes first. */
export function recentProjects(rows: Rows): Row<'project'>[] {
  return rows
    .list('project')
    .map((project) => ({
      project,
      at: Date.parse(later(project.updatedAt, contentsOf(rows, 'project', project.id).updatedAt)),
    }))
    .sort((a, b) => b.at - a.at)
    .map(({ project }) => project);
}
