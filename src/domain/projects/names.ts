import type { Row } from '@/src/contract/rows';
import type { Rows } from '../sync/rowIndex';
import { matcherFor } from '../text/matching';

/** The first numbered name, counting on from the rows there are, that none of them has. */
export function nextName(siblings: readonly { name: string }[], nameFor: (number: number) => string): string {
  const taken = new Set(siblings.map(({ name }) => name));
  let number = siblings.length + 1;
  while (taken.has(nameFor(number))) number++;
  return nameFor(number);
}

/** Finds projects by their name, their address and the names of their buildings. */
export function searchProjects(rows: Rows, projects: Row<'project'>[], query: string): Row<'project'>[] {
  const matches = matcherFor(query);
  return projects.filter(({ id, name, address }) =>
    matches(name, address, ...rows.list('building', id).map((building) => building.name)),
  );
}
