import type { Position } from '@/src/contract/common';
import type { SurveyPoint } from '@/src/contract/survey';
import type { Enu, TangentPlane } from '../geodesy/enu';
import { positionAt, type Ray } from '../survey/stakeout';

/** One place both ways: E/N/U from the site's origin, and unshifted WGS84. */
export type Vertex = Enu & Position;

/** The row that a shape stands for. */
export interface ShapeRow {
  kind: 'record' | 'reading' | 'building';
  id: string;
  buildingId: string;
}

interface Drawn {
  /** Unique in one list. */
  key: string;
  row: ShapeRow;
  name: string;
}

/** There is exactly one for each point of a record. */
export interface PointShape extends Drawn {
  type: 'point';
  vertices: [SurveyPoint];
  constructed: boolean;
}

/** A building with no surveyed point, at its pin or where a compass reading was taken. Its height is not known. */
export interface PlaceShape extends Drawn {
  type: 'place';
  vertices: [Vertex];
}

/** A polygon does not repeat its first vertex. An outline that crosses itself is a line that does. */
export interface PathShape extends Drawn {
  type: 'line' | 'polygon';
  vertices: Vertex[];
}

export interface Arrow {
  vertices: [tail: Vertex, tip: Vertex];
  head: [leftBarb: Vertex, tip: Vertex, rightBarb: Vertex];
  /** From true north. */
  azimuthDeg: number;
}

export interface ArrowShape extends Drawn, Arrow {
  type: 'axis' | 'facing';
}

export type Shape = PointShape | PlaceShape | PathShape | ArrowShape;

/** What a legend tells apart. */
export type ShapeSymbol = Shape['type'] | 'constructed';

export const symbolOf = (shape: Shape): ShapeSymbol =>
  shape.type === 'point' && shape.constructed ? 'constructed' : shape.type;

export function pointShape(point: SurveyPoint, row: ShapeRow): PointShape {
  const constructed = point.construction !== undefined;
  return {
    key: `${row.id}/${point.id}`,
    row,
    name: point.name,
    type: 'point',
    vertices: [point],
    constructed,
  };
}

export const verticesOf = (shapes: readonly Shape[]): Vertex[] =>
  shapes.flatMap(({ vertices }): Vertex[] => vertices);

export function vertexAt(plane: TangentPlane, position: Position): Vertex {
  return { ...position, ...plane.toEnu(position) };
}

/** An arrow on a ray, between two distances from its origin. */
export function arrowAlong(plane: TangentPlane, ray: Ray, tailM: number, tipM: number): Arrow {
  const at = (alongM: number, rightM: number): Vertex => vertexAt(plane, positionAt(ray, { alongM, rightM }));
  const barbM = (tipM - tailM) / 8;
  const tip = at(tipM, 0);
  return {
    vertices: [at(tailM, 0), tip],
    head: [at(tipM - barbM, -barbM / 2), tip, at(tipM - barbM, barbM / 2)],
    azimuthDeg: ray.azimuthDeg,
  };
}
