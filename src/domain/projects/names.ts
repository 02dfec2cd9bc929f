import type { Row } from '@/src/contract/rows';
import type { RowState } from '../sync/edits';
import type { Rows } from '../sync/rowIndex';
import { formatMinute } from '../text/dates';
import { NAME_LENGTH } from '../text/limits';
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

const NAMING_FIELDS = ['name', 'title', 'caption', 'quote', 'date'];

/** A row's own name, whatever its kind. A reading goes by its time. Empty when it has none. */
export function nameOf({ fields }: Pick<RowState, 'fields'>): string {
  if (typeof fields.takenAt === 'string') return formatMinute(fields.takenAt);
  const name = NAMING_FIELDS.map((field) => fields[field]).find(
    (value) => typeof value === 'string' && value,
  );
  return shortened(String(name ?? ''), NAME_LENGTH);
}

export function shortened(text: string, length: number): string {
  const characters = Array.from(text);
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text;
}
