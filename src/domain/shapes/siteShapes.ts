import type { Position } from '@/src/contract/common';
import { roughPlaceOf } from '../compass/places';
import { inNorth } from '../bearings/bearing';
import { tangentPlaneAt, type TangentPlane } from '../geodesy/enu';
import { positionOf, withAxisOrigin } from '../survey/origin';
import { facingRowOf, recordsOf, type Site, type SiteBuilding } from '../survey/site';
import { recordShapes } from './recordShapes';
import { arrowAlong, vertexAt, verticesOf, type Shape, type ShapeRow } from './shape';
import { extentOf } from './viewport';

const SHORTEST_FACING_M = 5;

interface TrueFacing {
  row: ShapeRow;
  azimuthDeg: number;
}

/** Where E/N start: the project origin or, before there is one, the first place that the site knows. */
export function drawingOriginOf(site: Site): Position | null {
  if (site.project.origin) return site.project.origin;
  const [point] = recordsOf(site).flatMap(withAxisOrigin);
  if (point) return positionOf(point);
  const place = site.buildings
    .map(({ building, readings }) => roughPlaceOf(building, readings))
    .find(Boolean);
  return place ? { ...place, h: 0 } : null;
}

/** A magnetic facing without a declination cannot be drawn. */
function facingOf({ building, readings }: SiteBuilding, declinationDeg: number | null): TrueFacing | null {
  const source = facingRowOf({ building, readings });
  const fromTrue = source?.facing && inNorth(source.facing, 'true', declinationDeg);
  if (!source || !fromTrue) return null;
  const kind = source === building ? 'building' : 'reading';
  return { row: { kind, id: source.id, buildingId: building.id }, azimuthDeg: fromTrue.degrees };
}

/** The arrow starts in the middle of the building's outlines, or of whatever else it has, and reaches past them. */
function facingShapes(
  part: SiteBuilding,
  facing: TrueFacing | null,
  drawn: Shape[],
  plane: TangentPlane,
): Shape[] {
  const outlines = drawn.filter(({ type }) => type === 'polygon');
  const vertices = verticesOf(outlines.length > 0 ? outlines : drawn);
  if (!facing || !vertices[0]) return [];

  const { centre, widthM, heightM } = extentOf(vertices);
  const ray = { origin: plane.toPosition({ ...centre, u: vertices[0].u }), azimuthDeg: facing.azimuthDeg };
  const lengthM = Math.max(SHORTEST_FACING_M, 0.6 * Math.hypot(widthM, heightM));
  const { id, name } = part.building;
  return [
    { key: `${id}/facing`, row: facing.row, name, type: 'facing', ...arrowAlong(plane, ray, 0, lengthM) },
  ];
}

function buildingShapes(part: SiteBuilding, origin: Position, declinationDeg: number | null): Shape[] {
  const plane = tangentPlaneAt(origin);
  const drawn = part.records.flatMap((record) => recordShapes(record, origin));
  const place = roughPlaceOf(part.building, part.readings);
  if (drawn.length === 0 && place) {
    const { id, name } = part.building;
    drawn.push({
      key: `${id}/place`,
      row: { kind: 'building', id, buildingId: id },
      name,
      type: 'place',
      vertices: [vertexAt(plane, { ...place, h: origin.h })],
    });
  }
  return [...drawn, ...facingShapes(part, facingOf(part, declinationDeg), drawn, plane)];
}

/**
 * Everything that the sketch, the map and the exports draw of a site, building by building.
 * `declinationDeg` serves the magnetic facings that were saved without one.
 */
export function siteShapes(site: Site, declinationDeg: number | null = null): Shape[] {
  const origin = drawingOriginOf(site);
  return origin ? site.buildings.flatMap((part) => buildingShapes(part, origin, declinationDeg)) : [];
}
