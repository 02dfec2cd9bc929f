import type { Row } from '@/src/contract/rows';
import type { Rows } from '../sync/rowIndex';

export interface SiteBuilding {
  building: Row<'building'>;
  /** As stored. `resultsOf(record, project.origin)` gives their present figures. */
  records: readonly Row<'record'>[];
  readings: readonly Row<'reading'>[];
}

export interface Site {
  project: Row<'project'>;
  buildings: SiteBuilding[];
}

/** What has been observed in a project, or in one of its buildings. */
export function siteOf(rows: Rows, project: Row<'project'>, buildingId?: string): Site {
  const buildings = rows
    .list('building', project.id)
    .filter(({ id }) => buildingId === undefined || id === buildingId)
    .map((building) => ({
      building,
      records: rows.list('record', building.id),
      readings: rows.list('reading', building.id),
    }));
  return { project, buildings };
}

export const recordsOf = (site: Site): Row<'record'>[] => site.buildings.flatMap(({ records }) => records);

export function recordsIn(rows: Rows, project: Row<'project'> | undefined): Row<'record'>[] {
  return project ? recordsOf(siteOf(rows, project)) : [];
}

export function projectOf(rows: Rows, buildingId: string | null): Row<'project'> | undefined {
  return rows.get('project', rows.get('building', buildingId)?.projectId);
}

/** The row whose facing stands for a building: the building itself, or else its latest reading. */
export function facingRowOf({
  building,
  readings,
}: Pick<SiteBuilding, 'building' | 'readings'>): Row<'building'> | Row<'reading'> | undefined {
  return building.facing ? building : readings.at(-1);
}
