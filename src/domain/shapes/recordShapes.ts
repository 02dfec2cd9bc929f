import type { Position } from '@/src/contract/common';
import type { Axis, Measurement, RecordType, SurveyPoint } from '@/src/contract/survey';
import { tangentPlaneAt } from '../geodesy/enu';
import { originFor } from '../survey/origin';
import { crossesItself } from '../survey/outline';
import { cornersOf, placePoints } from '../survey/results';
import { offsetsFrom } from '../survey/stakeout';
import { arrowAlong, pointShape, type Arrow, type PathShape, type Shape, type ShapeRow } from './shape';

const SHORTEST_AXIS_M = 5;

interface NamedMeasurement extends Measurement {
  id: string;
  buildingId: string;
  name: string;
}

function pathThrough(type: RecordType, corners: SurveyPoint[]): Pick<PathShape, 'type' | 'vertices'> | null {
  if ((type !== 'line' && type !== 'area') || corners.length < 2) return null;
  if (type === 'line' || corners.length === 2) return { type: 'line', vertices: corners };
  if (crossesItself(corners)) return { type: 'line', vertices: [...corners, ...corners.slice(0, 1)] };
  return { type: 'polygon', vertices: corners };
}

/** From the origin or the hindmost stake to a little past the foremost. */
function axisArrow(axis: Axis, stakes: SurveyPoint[], origin: Position): Arrow {
  const along = stakes.map((stake) => offsetsFrom(axis, stake).alongM);
  const tipM = 1.2 * Math.max(SHORTEST_AXIS_M, ...along);
  return arrowAlong(tangentPlaneAt(origin), axis, Math.min(0, ...along), tipM);
}

/** One record's axis, its line or outline, and its points, in drawing order. */
export function recordShapes(record: NamedMeasurement, projectOrigin: Position | null): Shape[] {
  const origin = originFor(record, projectOrigin);
  if (!origin) return [];
  const { id, buildingId, name, axis } = record;
  const row: ShapeRow = { kind: 'record', id, buildingId };
  const points = placePoints(record.points, origin);
  const path = pathThrough(record.type, cornersOf(points));

  const shapes: Shape[] = [];
  if (axis) shapes.push({ key: `${id}/axis`, row, name, type: 'axis', ...axisArrow(axis, points, origin) });
  if (path) shapes.push({ key: `${id}/path`, row, name, ...path });
  return [...shapes, ...points.map((point) => pointShape(point, row))];
}

/** The shapes of a draft or a preview, which stand for no row. */
export function unfiledShapes(measurement: Measurement, origin: Position | null): Shape[] {
  return recordShapes({ ...measurement, id: '', buildingId: '', name: '' }, origin);
}
