import type { Position } from '@/src/contract/common';
import type { Row } from '@/src/contract/rows';
import type { SurveyPoint } from '@/src/contract/survey';
import { inGalleryOrder } from '../projects/photos';
import { pointShape, type Shape } from '../shapes/shape';
import { drawingOriginOf, siteShapes } from '../shapes/siteShapes';
import { checkResultsOf, type CheckResult } from '../survey/checks';
import { placePoints, resultsOf, type Results } from '../survey/results';
import { siteOf } from '../survey/site';
import { frameKeyOf } from '../survey/sources';
import type { Rows } from '../sync/rowIndex';

/** A project, or one of its buildings. */
export interface Scope {
  project: Row<'project'>;
  building?: Row<'building'>;
}

export interface DossierRecord {
  building: Row<'building'>;
  record: Row<'record'>;
  results: Results;
  /** The point that its axis runs through, with present E/N/U. */
  axisOrigin: SurveyPoint | undefined;
  checks: CheckResult[];
  shapes: Shape[];
}

export interface DossierBuilding {
  building: Row<'building'>;
  records: DossierRecord[];
  readings: readonly Row<'reading'>[];
  photos: readonly Row<'photo'>[];
  overlays: readonly Row<'overlay'>[];
  /** Those of its records, then its place and facing. */
  shapes: Shape[];
}

/** All that an export can say of a scope. Every format only lays it out. */
export interface Dossier extends Scope {
  /** Where E/N/U start. Without a surveyed point it is a rough place, or null. */
  origin: Position | null;
  /** Serves the directions that were saved without one. */
  declinationDeg: number | null;
  buildings: DossierBuilding[];
  records: DossierRecord[];
  points: SurveyPoint[];
  shapes: Shape[];
  /** These two belong to the project, so a building's dossier has none. */
  charts: readonly Row<'chart'>[];
  dates: readonly Row<'chosenDate'>[];
}

function grouped<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

function figuresOf(
  record: Row<'record'>,
  origin: Position | null,
): Pick<DossierRecord, 'results' | 'axisOrigin' | 'checks'> {
  const results = resultsOf(record, origin);
  const [axisOrigin] = record.axis ? placePoints([record.axis.origin], origin) : [];
  return { results, axisOrigin, checks: checkResultsOf({ ...record, checks: results.checks }) };
}

export function dossierOf(rows: Rows, scope: Scope, declinationDeg: number | null): Dossier {
  const site = siteOf(rows, scope.project, scope.building?.id);
  const origin = drawingOriginOf(site);
  const shapes = siteShapes(site, declinationDeg);
  const byBuilding = grouped(shapes, ({ row }) => row.buildingId);
  const byRow = grouped(shapes, ({ row }) => row.id);

  const buildings = site.buildings.map(({ building, records, readings }) => ({
    building,
    readings,
    records: records.map((record) => ({
      building,
      record,
      ...figuresOf(record, origin),
      shapes: byRow.get(record.id) ?? [],
    })),
    photos: inGalleryOrder(rows.list('photo', building.id)),
    overlays: rows.list('overlay', building.id),
    shapes: byBuilding.get(building.id) ?? [],
  }));
  const records = buildings.flatMap((part) => part.records);
  return {
    ...scope,
    origin,
    declinationDeg,
    buildings,
    records,
    points: records.flatMap(({ results }) => results.points),
    shapes,
    charts: scope.building ? [] : rows.list('chart', scope.project.id),
    dates: scope.building ? [] : rows.list('chosenDate', scope.project.id),
  };
}

export const titleOf = ({ project, building }: Scope): string =>
  building ? `${project.name} - ${building.name}` : project.name;

/** The reference frames that points were measured in. A label is empty where none was recorded. */
export function framesOf(points: readonly SurveyPoint[]): { label: string; count: number }[] {
  const labels = points.map(({ corrections }) => corrections?.frame ?? '');
  return [...grouped(labels, frameKeyOf).values()].map((same) => ({
    label: same[0] ?? '',
    count: same.length,
  }));
}

/** By the receiver's own geoid model. Null if it gave no separation. */
export function heightAboveSea({ h, geoidSeparationM }: SurveyPoint): number | null {
  return geoidSeparationM === null ? null : h - geoidSeparationM;
}

export const pointCount = ({ records }: DossierBuilding): number =>
  records.reduce((count, { results }) => count + results.points.length, 0);

/** A building's outlines may overlap or repeat one another, so their areas are never added up. */
export function largestArea({ records }: DossierBuilding): number | null {
  const areas = records.flatMap(({ results }) => results.areaM2 ?? []);
  return areas.length > 0 ? Math.max(...areas) : null;
}

/** The point that an axis runs through. It is not one of the record's points, but a builder sets out from it. */
export function axisOriginShapes({ shapes: [axis], axisOrigin }: DossierRecord): Shape[] {
  return axis && axisOrigin ? [pointShape(axisOrigin, axis.row)] : [];
}
