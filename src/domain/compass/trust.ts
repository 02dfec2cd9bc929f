import { toDegrees } from '../geodesy/angles';
import type { Attitude } from './heading';
import { cross, dot, magnitude } from './vectors';

const BEST_LEVEL = 3;
const WORST_GOOD_DEG = 15;

/** The Earth's field is 22 to 67 µT at the surface. */
const NATURAL_UT = { least: 20, most: 70 };
const STRENGTH_TOLERANCE = 0.15;
const DIP_TOLERANCE_DEG = 8;

/** Phones give a level from 0 to 3. Safari gives degrees, negative when the compass is not calibrated. */
export type ReportedAccuracy = { level: number } | { degrees: number };
export type Calibration = 'good' | 'poor' | 'unknown';

export function calibrationOf(accuracy: ReportedAccuracy | null): Calibration {
  if (!accuracy) return 'unknown';
  const isGood =
    'level' in accuracy
      ? accuracy.level >= BEST_LEVEL
      : accuracy.degrees >= 0 && accuracy.degrees <= WORST_GOOD_DEG;
  return isGood ? 'good' : 'poor';
}

export interface FieldMeasure {
  strengthUt: number;
  dipDeg: number;
}

/** The mean strength and dip of some samples whose field is in microtesla. */
export function measureField(samples: readonly Attitude[]): FieldMeasure {
  const mean = (of: (sample: Attitude) => number): number =>
    samples.reduce((sum, sample) => sum + of(sample), 0) / samples.length;
  return {
    strengthUt: mean(({ field }) => magnitude(field)),
    dipDeg: mean(({ down, field }) => toDegrees(Math.atan2(dot(down, field), magnitude(cross(down, field))))),
  };
}

/** Whether steel or wiring bends the field. With no model for the place, only a field unlike any on Earth tells. */
export function isDisturbed({ strengthUt, dipDeg }: FieldMeasure, model: FieldMeasure | null): boolean {
  if (!model) return strengthUt < NATURAL_UT.least || strengthUt > NATURAL_UT.most;
  return (
    Math.abs(strengthUt / model.strengthUt - 1) > STRENGTH_TOLERANCE ||
    Math.abs(dipDeg - model.dipDeg) > DIP_TOLERANCE_DEG
  );
}
