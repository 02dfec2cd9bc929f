import type { Place } from '@/src/contract/common';

/** The receiver's own estimate of its error, from GST: one standard deviation. */
export interface Accuracy {
  timeMs: number;
  horizontalM: number;
  verticalM: number | null;
}

/** One solution of the receiver's, from GGA. What it left empty is null, never 0. */
export interface Epoch {
  /** Since midnight UTC. */
  timeMs: number | null;
  quality: number;
  place: Place | null;
  /** The antenna's ellipsoidal height: altitude plus geoid separation. */
  h: number | null;
  geoidSeparationM: number | null;
  minuteDecimals: number;
  satellites: number | null;
  hdop: number | null;
  correctionAgeS: number | null;
  accuracy: Accuracy | null;
  /** The sentence as it came, between `$` and `*`. */
  gga: string;
}

/** In the order of GGA's quality numbers. */
export const FIX_TYPES = [
  'none',
  'single',
  'dgps',
  'pps',
  'fixed',
  'float',
  'estimated',
  'manual',
  'simulated',
] as const;
export type FixType = (typeof FIX_TYPES)[number];

export function fixTypeOf({ quality }: Epoch): FixType | 'other' {
  return FIX_TYPES[quality] ?? 'other';
}

const DAY_MS = 86_400_000;

/** From one time of day forward to another, across midnight if need be. */
export function elapsedMs(from: number, to: number): number {
  return (to - from + DAY_MS) % DAY_MS;
}
