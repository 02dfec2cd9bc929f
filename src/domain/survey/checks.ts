import type { Measurement, PointCheck, SurveyPoint } from '@/src/contract/survey';
import { tangentPlaneAt, type Enu } from '../geodesy/enu';
import { withAxisOrigin } from './origin';

export interface CheckResult {
  check: PointCheck;
  original: SurveyPoint;
  /** From the original to the check. */
  shift: Enu;
  horizontalM: number;
}

export function checkResultsOf(measurement: Measurement): CheckResult[] {
  const originals = new Map(withAxisOrigin(measurement).map((point) => [point.id, point]));
  return measurement.checks.flatMap((check) => {
    const original = originals.get(check.ofId);
    if (!original) return [];
    const shift = tangentPlaneAt(original).toEnu(check);
    return [{ check, original, shift, horizontalM: Math.hypot(shift.e, shift.n) }];
  });
}
