import type { Position } from '@/src/contract/common';
import type { Construction, SurveyPoint } from '@/src/contract/survey';
import { horizontalDistance, trueAzimuth } from '../geodesy/lines';
import type { Offsets } from '../geodesy/plane';
import type { CapturedPoint } from '../gnss/capturedPoint';
import { SHORTEST_BASE_M } from './limits';
import { positionAt } from './stakeout';

const TAPE_ERROR_M = 0.005;
/** Tapes that meet within about 6° of a straight line fix no point. */
const FLATTEST_SINE = 0.1;

export type ConstructionProblem = 'base_missing' | 'base_too_short' | 'tapes_apart' | 'tapes_in_line';
export type Solved<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: ConstructionProblem };

/** The corner as if it lay to the right of the base, and how much the layout magnifies errors. */
function layOut({ method, lengthsM }: Construction, baseM: number): Solved<Offsets & { weakness: number }> {
  const [first, second] = lengthsM;
  if (method === 'offsets') {
    const weakness = Math.max(1, Math.hypot(first, second) / baseM);
    return { value: { alongM: first, rightM: second, weakness } };
  }
  if (first + second < baseM - TAPE_ERROR_M || Math.abs(first - second) > baseM + TAPE_ERROR_M) {
    return { problem: 'tapes_apart' };
  }
  const alongM = (first ** 2 - second ** 2 + baseM ** 2) / (2 * baseM);
  const rightM = Math.sqrt(Math.max(0, first ** 2 - alongM ** 2));
  if (baseM * rightM <= FLATTEST_SINE * first * second) return { problem: 'tapes_in_line' };
  return { value: { alongM, rightM, weakness: (first * second) / (baseM * rightM) } };
}

/** Level tapes say nothing of height, so a corner takes that of the nearest place on its base. */
function heightBeside(from: Position, to: Position, fraction: number): number {
  return from.h + (to.h - from.h) * Math.min(1, Math.max(0, fraction));
}

/** The point that taped distances from two of `points` lead to. */
export function construct(
  points: readonly SurveyPoint[],
  construction: Construction,
  capturedAt: string,
): Solved<CapturedPoint> {
  const [from, to] = construction.fromIds.map((id) => points.find((point) => point.id === id));
  if (!from || !to) return { problem: 'base_missing' };
  const baseM = horizontalDistance(from, to);
  if (baseM < SHORTEST_BASE_M) return { problem: 'base_too_short' };
  const layout = layOut(construction, baseM);
  if (layout.problem) return layout;

  const { alongM, rightM, weakness } = layout.value;
  const base = { origin: from, azimuthDeg: trueAzimuth(from, to) };
  const corner: CapturedPoint = {
    ...positionAt(base, { alongM, rightM: construction.side === 'right' ? rightM : -rightM }),
    h: heightBeside(from, to, alongM / baseM),
    fix: from.fix,
    hAccM: weakness * Math.hypot(from.hAccM, to.hAccM, TAPE_ERROR_M, TAPE_ERROR_M),
    accuracySource: to.accuracySource === 'gst' ? from.accuracySource : 'spread',
    capturedAt,
    poleHeightM: 0,
    sampleCount: 0,
    spreadM: 0,
    satellites: null,
    hdop: null,
    correctionAgeS: null,
    geoidSeparationM: from.geoidSeparationM,
    corrections: from.corrections,
    construction,
  };
  return { value: corner };
}

/** Works each constructed point out again. One whose base has been removed stays where it is. */
export function reconstruct(points: SurveyPoint[]): SurveyPoint[] {
  return points.map((point) =>
    point.construction
      ? { ...point, ...construct(points, point.construction, point.capturedAt).value }
      : point,
  );
}
