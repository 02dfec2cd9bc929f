import type { Bearing } from '@/src/contract/common';
import type { Facing } from '@/src/contract/projects';
import type { SurveyPoint } from '@/src/contract/survey';
import { around, turnBetween, wrapDegrees } from '../bearings/angles';
import { inNorth } from '../bearings/bearing';
import { divisions, type Division } from '../bearings/divisions';
import { toDegrees } from '../geodesy/angles';
import { horizontalDistance, trueAzimuth } from '../geodesy/lines';

/** Each side's turn from the line of two points: square to a wall, or along an axis. */
export const sideTurns = { left: -90, right: 90, ahead: 0, behind: 180 };
export type Side = keyof typeof sideTurns;

export type SurveyedFacing = Facing & { uncertaintyDeg: number };

export function surveyedFacing(
  from: SurveyPoint,
  to: SurveyPoint,
  side: Side,
  declinationDeg: number | null,
): SurveyedFacing {
  return {
    degrees: wrapDegrees(trueAzimuth(from, to) + sideTurns[side]),
    north: 'true',
    declinationDeg,
    source: 'rtk',
    uncertaintyDeg: toDegrees(Math.atan2(Math.hypot(from.hAccM, to.hAccM), horizontalDistance(from, to))),
  };
}

/** The divisions at the two ends of the uncertainty, when they differ. Rounding first would hide a near edge. */
export function divisionsInDoubt(degrees: number, uncertaintyDeg: number): [Division, Division] | null {
  const divisionOf = (end: number): Division => around(divisions, Math.round((end / 360) * divisions.length));
  const ends: [Division, Division] = [
    divisionOf(degrees - uncertaintyDeg),
    divisionOf(degrees + uncertaintyDeg),
  ];
  return ends[0] === ends[1] ? null : ends;
}

/** How far clockwise of the facing a compass reading lies. */
export function deviationOf(reading: Bearing, facing: Bearing): number | null {
  const comparable = inNorth(reading, facing.north, facing.declinationDeg);
  return comparable && turnBetween(facing.degrees, comparable.degrees);
}
