import type { Place } from '@/src/contract/common';
import type { Row } from '@/src/contract/rows';
import { surfaceDistance } from '../geodesy/lines';
import type { Rows } from '../sync/rowIndex';
import { formatDay } from '../text/dates';

/** Declination changes by about a hundredth of a degree over this distance. */
const SAME_PLACE_M = 1000;

export interface KnownPlace extends Place {
  source: 'receiver' | 'phone' | 'project' | 'typed';
  /** Whether the user asked for it, or the app came across it. */
  chosen: boolean;
  at: string;
}

/** Whether a place that the app came across replaces the known one. The user's choice holds for its day. */
export function supersedes(found: KnownPlace, known: KnownPlace | null): boolean {
  if (!known || formatDay(known.at) !== formatDay(found.at)) return true;
  if (known.chosen && (known.source === 'project' || known.source === 'typed')) return false;
  return surfaceDistance(known, found) > SAME_PLACE_M;
}

/** Where a building stands before it is surveyed: at its pin, or else where its latest reading was taken. */
export function roughPlaceOf(building: Row<'building'>, readings: readonly Row<'reading'>[]): Place | null {
  return building.pin ?? readings.flatMap(({ place }) => place ?? []).at(-1) ?? null;
}

/** Where a project is: its survey origin, or else the rough place of one of its buildings. */
export function placeOfProject(rows: Rows, projectId: string | undefined): Place | null {
  const project = rows.get('project', projectId);
  if (!project) return null;
  const placeOf = (building: Row<'building'>): Place | null =>
    roughPlaceOf(building, rows.list('reading', building.id));
  return project.origin ?? rows.list('building', project.id).map(placeOf).find(Boolean) ?? null;
}

/** By default to about ten metres, which is all that a rough position is worth. */
export function formatPlace({ lat, lon }: Place, decimals = 4): string {
  return `${Math.abs(lat).toFixed(decimals)}°${lat < 0 ? 'S' : 'N'} ${Math.abs(lon).toFixed(decimals)}°${lon < 0 ? 'W' : 'E'}`;
}
