import type { ImageRef } from '@/src/contract/images';
import type { RowKind } from '@/src/contract/rows';

export interface ParentLink {
  kind: RowKind;
  field: string;
}

const inProject: ParentLink = { kind: 'project', field: 'projectId' };
const inBuilding: ParentLink = { kind: 'building', field: 'buildingId' };

/** Where each kind of row hangs, parents before children. */
export const parentLinks: Record<RowKind, ParentLink | null> = {
  project: null,
  building: inProject,
  record: inBuilding,
  reading: inBuilding,
  photo: inBuilding,
  overlay: inBuilding,
  chart: inProject,
  chosenDate: inProject,
  annotation: null,
  favorite: null,
  conflict: null,
};

export const rowKinds = Object.keys(parentLinks) as RowKind[];

/** Fields that mean something only together, such as a dial's rotation and the north that it is of. */
const fieldSets: Partial<Record<RowKind, string[][]>> = {
  overlay: [
    ['rotationDeg', 'north'],
    ['offsetX', 'offsetY'],
  ],
};

/** The names, with those of the fields that are sent, replaced and restored along with them. */
export function withCompanions(kind: RowKind, names: string[]): string[] {
  const setOf = (name: string): string[] => fieldSets[kind]?.find((set) => set.includes(name)) ?? [name];
  return [...new Set(names.flatMap(setOf))];
}

export function parentIdOf(kind: RowKind, fields: Record<string, unknown>): string | null {
  const link = parentLinks[kind];
  const id = link && fields[link.field];
  return typeof id === 'string' ? id : null;
}

/** The picture, if any, that a row shows, a change sets or a conflict note keeps. */
export function imagesOf({ kind, fields }: { kind: RowKind; fields?: Record<string, unknown> }): ImageRef[] {
  const holder = (kind === 'conflict' ? fields?.displaced : fields) as
    { image?: ImageRef | null } | undefined;
  return holder?.image ? [holder.image] : [];
}
