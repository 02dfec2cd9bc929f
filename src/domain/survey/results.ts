import type { Position } from '@/src/contract/common';
import type { Axis, Measurement, MeasurementRecord, PointCheck, SurveyPoint } from '@/src/contract/survey';
import { toDegrees } from '../geodesy/angles';
import { tangentPlaneAt } from '../geodesy/enu';
import { trueAzimuth } from '../geodesy/lines';
import { planarDistance } from '../geodesy/plane';
import { originFor } from './origin';
import { crossesItself, pairsOf, signedArea } from './outline';
import { offsetsFrom } from './stakeout';

const SHORTEST_RUN_M = 0.01;
const NOTABLE_CURVATURE_M = 0.01;

export interface HeightDifference {
  /** Of U, which is measured from the plane that is level at the project origin. */
  uM: number;
  /** Of ellipsoidal heights. Null unless Earth curvature makes the two differ by over 1 cm. */
  ellipsoidalM: number | null;
}

export interface Segment {
  from: SurveyPoint;
  to: SurveyPoint;
  horizontalM: number;
  rise: HeightDifference;
  /** Slope and true azimuth are null, and read "undefined", under 0.01 m. */
  slopeDeg: number | null;
  azimuthDeg: number | null;
}

export interface Results {
  /** With E/N/U from the present origin, and the offsets of stakes. */
  points: SurveyPoint[];
  checks: PointCheck[];
  /** The first is from point 1 to point 2. An area's last one closes it. */
  segments: Segment[];
  /** The sum of the segments: a line's length or an area's perimeter. */
  lengthM: number | null;
  /** Horizontal. Null under three corners, and for an outline that crosses itself. */
  areaM2: number | null;
  selfCrossing: boolean;
  /** Highest minus lowest, from three points. */
  heightRange: HeightDifference | null;
}

/** The points that the line or outline runs through. */
export function cornersOf<Point extends SurveyPoint>(points: Point[]): Point[] {
  return points.filter((point) => !point.referenceOnly);
}

function differenceOf(uM: number, ellipsoidalM: number): HeightDifference {
  return { uM, ellipsoidalM: Math.abs(uM - ellipsoidalM) > NOTABLE_CURVATURE_M ? ellipsoidalM : null };
}

function segmentOf([from, to]: [SurveyPoint, SurveyPoint]): Segment {
  const horizontalM = planarDistance(from, to);
  const defined = horizontalM >= SHORTEST_RUN_M;
  return {
    from,
    to,
    horizontalM,
    rise: differenceOf(to.u - from.u, to.h - from.h),
    slopeDeg: defined ? toDegrees(Math.atan((to.u - from.u) / horizontalM)) : null,
    azimuthDeg: defined ? trueAzimuth(from, to) : null,
  };
}

function rangeOf(points: SurveyPoint[], height: 'u' | 'h'): number {
  const heights = points.map((point) => point[height]);
  return Math.max(...heights) - Math.min(...heights);
}

/** The same points, with E/N/U from `origin`. */
export function placePoints<Point extends SurveyPoint>(points: Point[], origin: Position | null): Point[] {
  const plane = origin && tangentPlaneAt(origin);
  return points.map((point) => ({ ...point, ...plane?.toEnu(point) }));
}

function withOffsets({ points, axis }: Measurement): SurveyPoint[] {
  return axis ? points.map((point) => ({ ...point, stake: offsetsFrom(axis, point) })) : points;
}

/** Every figure of a draft or a record, from latitude, longitude and height alone. */
export function resultsOf(measurement: Measurement, projectOrigin: Position | null): Results {
  const origin = originFor(measurement, projectOrigin);
  const points = placePoints(withOffsets(measurement), origin);
  const corners = cornersOf(points);
  const closed = measurement.type === 'area' && corners.length >= 3;
  const selfCrossing = closed && crossesItself(corners);
  const segments = pairsOf(corners, closed).map(segmentOf);
  return {
    points,
    checks: placePoints(measurement.checks, origin),
    segments,
    lengthM: segments.length > 0 ? segments.reduce((sum, { horizontalM }) => sum + horizontalM, 0) : null,
    areaM2: closed && !selfCrossing ? Math.abs(signedArea(corners)) : null,
    selfCrossing,
    heightRange: corners.length >= 3 ? differenceOf(rangeOf(corners, 'u'), rangeOf(corners, 'h')) : null,
  };
}

function placeAxis(axis: Axis, origin: Position): Axis {
  return { ...axis, origin: { ...axis.origin, ...tangentPlaneAt(origin).toEnu(axis.origin) } };
}

type StoredResults = Pick<MeasurementRecord, 'areaM2' | 'heightDiffM' | 'slopeDeg'>;

/** A measurement with every stored figure brought up to date. */
export function settleRecord<Source extends Measurement>(
  measurement: Source,
  projectOrigin: Position | null,
): Source & StoredResults {
  const origin = originFor(measurement, projectOrigin);
  const { points, checks, segments, areaM2 } = resultsOf(measurement, origin);
  const axis = measurement.axis && origin && placeAxis(measurement.axis, origin);
  const [first] = segments;
  const heightDiffM = first?.rise.uM ?? null;
  return { ...measurement, points, checks, axis, areaM2, heightDiffM, slopeDeg: first?.slopeDeg ?? null };
}
