declare module 'magvar' {
  /** Decimal years. */
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;

  /** Angles are in degrees, and the total strength `f` is in nanotesla. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; inclination: number; f: number; decimalYear: number };
}
