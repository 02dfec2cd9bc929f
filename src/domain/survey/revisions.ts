import type { Measurement, SurveyPoint } from '@/src/contract/survey';
import { CodedError } from '../errors';
import type { CapturedPoint } from '../gnss/capturedPoint';
import { reconstruct } from './construction';
import { CHECKS_PER_RECORD, POINTS_PER_RECORD } from './limits';

/** A change to a draft or a record. Whoever stores it works the results out afterwards. */
export type Revision = (measurement: Measurement) => Partial<Measurement>;

export interface PointChanges extends Pick<SurveyPoint, 'name' | 'poleHeightM' | 'referenceOnly'> {
  /** Gives every captured point of the measurement this pole height. */
  poleForAll: boolean;
  /** Its place among the points, from 0. */
  index: number;
}

/** The prefix with a number one above the highest that it has among `taken`. */
export function nextName(prefix: string, taken: readonly { name: string }[]): string {
  const highest = taken
    .map(({ name }) => (name.startsWith(prefix) ? name.slice(prefix.length) : ''))
    .filter((rest) => /^\d{1,6}$/.test(rest))
    .reduce((most, digits) => Math.max(most, Number(digits)), 0);
  return `${prefix}${highest + 1}`;
}

/** Its E/N/U stay 0 until it is placed against an origin. */
export function newPoint(observed: CapturedPoint, id: string, name: string): SurveyPoint {
  return { ...observed, id, name, e: 0, n: 0, u: 0 };
}

export function addPoint(observed: CapturedPoint, id: string, leaveOutIds: readonly string[] = []): Revision {
  return ({ type, points }) => {
    if (points.length >= POINTS_PER_RECORD)
      throw new CodedError('survey.too_many_points', { limit: POINTS_PER_RECORD });
    const earlier = points.map((point) =>
      leaveOutIds.includes(point.id) ? { ...point, referenceOnly: true } : point,
    );
    return {
      points: [...earlier, newPoint(observed, id, nextName(type === 'stakeout' ? 'S' : 'P', points))],
    };
  };
}

export function addCheck(observed: CapturedPoint, id: string, original: SurveyPoint): Revision {
  return ({ checks }) => {
    if (checks.length >= CHECKS_PER_RECORD)
      throw new CodedError('survey.too_many_checks', { limit: CHECKS_PER_RECORD });
    return { checks: [...checks, { ...newPoint(observed, id, nextName('C', checks)), ofId: original.id }] };
  };
}

/** Removes a check, or a point with its checks. */
export function removePoint(id: string): Revision {
  return ({ points, checks }) => ({
    points: points.filter((point) => point.id !== id),
    checks: checks.filter((check) => check.id !== id && check.ofId !== id),
  });
}

/** Takes back the newest point. Points that were set aside only to construct it rejoin the outline. */
export const undoPoint: Revision = ({ points }) => {
  const newest = [...points].sort((a, b) => Date.parse(a.capturedAt) - Date.parse(b.capturedAt)).at(-1);
  const rest = points.filter((point) => point !== newest);
  const freedIds = newest?.construction?.fromIds.filter(
    (id) => !rest.some(({ construction }) => construction?.fromIds.includes(id)),
  );
  return {
    points: rest.map((point) => (freedIds?.includes(point.id) ? { ...point, referenceOnly: false } : point)),
  };
};

/** The antenna was where it was, so a longer pole means lower ground. */
function withPole<Point extends SurveyPoint>(point: Point, poleHeightM: number): Point {
  return point.construction
    ? point
    : { ...point, poleHeightM, h: point.h + (point.poleHeightM - poleHeightM) };
}

function movedTo(points: SurveyPoint[], id: string, index: number): SurveyPoint[] {
  const others = points.filter((point) => point.id !== id);
  return [...others.slice(0, index), ...points.filter((point) => point.id === id), ...others.slice(index)];
}

/** Changes a point, a check or the origin of the axis. Constructed points follow. */
export function changePoint(
  id: string,
  { poleHeightM, poleForAll, index, ...details }: PointChanges,
): Revision {
  const changed = <Point extends SurveyPoint>(point: Point): Point =>
    point.id === id ? withPole({ ...point, ...details }, poleHeightM) : point;

  return ({ points, checks, axis }) => {
    const corrected = points.map(changed).map((point) => (poleForAll ? withPole(point, poleHeightM) : point));
    return {
      points: reconstruct(movedTo(corrected, id, index)),
      checks: checks.map(changed),
      axis: axis && { ...axis, origin: changed(axis.origin) },
    };
  };
}
