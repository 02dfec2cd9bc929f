import type { Place, Position } from '@/src/contract/common';
import type { Measurement, SurveyPoint } from '@/src/contract/survey';
import { surfaceDistance } from '../geodesy/lines';

const SITE_RADIUS_M = 10_000;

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

export const isSameSite = (a: Place, b: Place): boolean => surfaceDistance(a, b) <= SITE_RADIUS_M;

/** How far a measurement reaches from the origin, if that is far enough to suggest the wrong project. */
export function suspectReachOf(measurement: Measurement, projectOrigin: Position | null): number | null {
  const origin = originFor(measurement, projectOrigin);
  const stray = origin && withAxisOrigin(measurement).find((point) => !isSameSite(origin, point));
  return stray ? surfaceDistance(origin, stray) : null;
}
