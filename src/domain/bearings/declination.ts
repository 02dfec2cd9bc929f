import { magneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';
import type { Place } from '@/src/contract/common';
import { turnBetween } from './angles';

/** The model is good to about half a degree, and local rock seldom adds more than one. */
const DOUBTFUL_BEYOND_DEG = 2;

/** The Earth's field by the World Magnetic Model. */
export interface ModelField {
  /** East positive. */
  declinationDeg: number;
  /** Downward positive. */
  dipDeg: number;
  strengthUt: number;
  /** The date is outside the years that the model was made for. */
  outdated: boolean;
}

export function modelFieldAt({ lat, lon }: Place, when: Date): ModelField {
  const { declination, inclination, f, decimalYear } = magneticField(lat, lon, 0, when);
  return {
    declinationDeg: declination,
    dipDeg: inclination,
    strengthUt: f / 1000,
    outdated: decimalYear < MODEL_EPOCH || decimalYear >= MODEL_VALID_UNTIL,
  };
}

/** Why a typed declination looks wrong beside the model's, if it does. */
export function doubtAbout(typedDeg: number, modelDeg: number): 'sign' | 'far' | null {
  const isNear = (degrees: number): boolean =>
    Math.abs(turnBetween(modelDeg, degrees)) <= DOUBTFUL_BEYOND_DEG;
  if (isNear(typedDeg)) return null;
  return isNear(-typedDeg) ? 'sign' : 'far';
}
