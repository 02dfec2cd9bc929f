import type { Position } from '@/src/contract/common';
import { tangentPlaneAt } from '../geodesy/enu';
import { planarDistance, type Planar } from '../geodesy/plane';
import { elapsedMs } from './epoch';
import type { Solution } from './solution';

const CHECK_SPAN_MS = 3000;
const LONGEST_GAP_MS = 1500;
/** 2 cm, and a micrometre for rounding in the arithmetic. */
const WIDEST_SPREAD_M = 0.020001;
/** Four decimals of minutes are a grid of 18 cm, on which the spread test is blind. Five are one of 1.8 cm. */
export const COARSE_DECIMALS = 4;
export const MARGINAL_DECIMALS = 5;

/** Each cause has advice of its own, under one of four reasons. */
const REASONS = {
  not_fixed: 'float solution',
  stale: 'float solution',
  gap: 'no data',
  background: 'no data',
  no_height: 'no data',
  coarse: 'coarse output',
  marginal: 'unstable',
  moved: 'unstable',
} as const;

type Cause = keyof typeof REASONS;

export interface CaptureFailure {
  ok: false;
  reason: (typeof REASONS)[Cause];
  cause: Cause;
  spreadM: number | null;
}

export interface CapturePass {
  ok: true;
  /** The mean position of the antenna. */
  antenna: Position;
  spreadM: number;
  samples: Solution[];
}

export type CaptureResult = CapturePass | CaptureFailure;

export interface CaptureCheck {
  /** Gives the result once the samples span three seconds of the receiver's time. */
  add(sample: Solution): CaptureResult | null;
  /** From 0 to 1. */
  progress(): number;
  /** The result when no more samples come. */
  giveUp(): CaptureFailure;
}

export function failureOf(cause: Cause, spreadM: number | null = null): CaptureFailure {
  return { ok: false, reason: REASONS[cause], cause, spreadM };
}

export function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function widestDistance(points: Planar[]): number {
  return Math.max(
    ...points.map((from, at) => Math.max(...points.slice(at).map((to) => planarDistance(from, to)))),
  );
}

function floatFailureIn(samples: Solution[]): CaptureFailure | null {
  const unfixed = samples.find((sample) => !sample.fixed);
  return unfixed ? failureOf(unfixed.stale ? 'stale' : 'not_fixed') : null;
}

function judgeFixed(samples: Solution[]): CaptureResult {
  const positions = samples.flatMap(({ place, h }) => (place && h !== null ? { ...place, h } : []));
  const [first] = positions;
  if (!first || positions.length < samples.length) return failureOf('no_height');
  const decimals = Math.min(...samples.map((sample) => sample.minuteDecimals));
  if (decimals <= COARSE_DECIMALS) return failureOf('coarse');

  const plane = tangentPlaneAt(first);
  const offsets = positions.map(plane.toEnu);
  const spreadM = widestDistance(offsets);
  if (spreadM > WIDEST_SPREAD_M)
    return failureOf(decimals === MARGINAL_DECIMALS ? 'marginal' : 'moved', spreadM);

  const meanOf = (axis: 'e' | 'n' | 'u'): number => mean(offsets.map((offset) => offset[axis]));
  const antenna = plane.toPosition({ e: meanOf('e'), n: meanOf('n'), u: meanOf('u') });
  return { ok: true, antenna, spreadM, samples };
}

/** One run of the three-second check, for the epochs that arrive from now on. */
export function startCaptureCheck(): CaptureCheck {
  const samples: Solution[] = [];
  let lastTimeMs: number | null = null;
  let spanMs = 0;
  let hasGap = false;

  return {
    add(sample) {
      samples.push(sample);
      if (sample.timeMs === null) return null;
      const stepMs = elapsedMs(lastTimeMs ?? sample.timeMs, sample.timeMs);
      lastTimeMs = sample.timeMs;
      spanMs += stepMs;
      hasGap ||= stepMs > LONGEST_GAP_MS;
      if (spanMs < CHECK_SPAN_MS) return null;
      return floatFailureIn(samples) ?? (hasGap ? failureOf('gap') : judgeFixed(samples));
    },
    progress: () => spanMs / CHECK_SPAN_MS,
    giveUp: () => floatFailureIn(samples) ?? failureOf('gap'),
  };
}
