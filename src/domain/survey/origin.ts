import type { Place, Position } from '@/src/contract/common';
import type { Measurement, SurveyPoint } from '@/src/contract/survey';
import { surfaceDistance } from '../geodesy/lines';

const FAR_FROM_ORIGIN_M = 10_000;

export const positionOf = ({ lat, lon, h }: Position): Position => ({ lat, lon, h });

/** A measurement's points, after the origin of its axis if it has one. */
export function withAxisOrigin({ axis, points }: Pick<Measurement, 'axis' | 'points'>): SurveyPoint[] {
  return axis ? [axis.origin, ...points] : points;
}

/** The project's origin, or the one that saving this measurement would give it: its first fixed point. */
export function originFor(measurement: Measurement, projectOrigin: Position | null): Position | null {
  if (projectOrigin) return projectOrigin;
  let first: SurveyPoint | undefined;
  for (const point of withAxisOrigin(measurement)) {
    if (!first || point.capturedAt < first.capturedAt) first = point;
  }
  return first ? positionOf(first) : null;
}

/** How far a place is from the origin, if that is far enough to suggest the wrong project. */
export function suspectDistance(origin: Position | null, place: Place): number | null {
  const distanceM = origin ? surfaceDistance(origin, place) : 0;
  return distanceM > FAR_FROM_ORIGIN_M ? distanceM : null;
}
