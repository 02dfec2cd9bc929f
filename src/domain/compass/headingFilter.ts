import { turnBetween, wrapDegrees } from '../bearings/angles';

/** How far back the average reaches while the phone is still. */
const LONGEST_MEMORY_S = 1.1;
const DRIFT_WINDOW_S = 0.15;
const NOISE_WINDOW_S = 1.5;
const FIRST_NOISE_DEG = 0.5;
const LEAST_NOISE_DEG = 0.02;
/** The start or end of a turn must not pass for noise, so one sample counts for only this much over the usual. */
const NOISE_ALLOWANCE_DEG = 0.1;
/** White noise of deviation 1 changes the step between samples by this much on average. */
const JOLT_PER_DEVIATION = 1.95;
/** A drift of this many deviations is a turn, and halves the memory. */
const TURN_DEVIATIONS = 4.5;

/** Takes a raw heading and the seconds since the last one, and gives the reading. */
export type HeadingFilter = (degrees: number, elapsedS: number) => number;

/**
 * An average whose memory is long while the samples scatter around it, and collapses when they drift
 * away by more than their noise explains. It learns that noise, so a quiet sensor shows finer turns.
 */
export function createHeadingFilter(firstDeg: number): HeadingFilter {
  let reading = firstDeg;
  let last = { degrees: firstDeg, step: 0 };
  let noiseDeg = FIRST_NOISE_DEG;
  let driftDeg = 0;
  let memoryS = 0;
  let ageS = 0;

  return (degrees, elapsedS) => {
    const shareOf = (windowS: number): number => elapsedS / (windowS + elapsedS);
    ageS += elapsedS;

    const step = turnBetween(last.degrees, degrees);
    const jolt = Math.min(
      Math.abs(step - last.step) / JOLT_PER_DEVIATION,
      3 * noiseDeg + NOISE_ALLOWANCE_DEG,
    );
    noiseDeg += (Math.max(jolt, LEAST_NOISE_DEG) - noiseDeg) * shareOf(Math.min(ageS, NOISE_WINDOW_S));
    last = { degrees, step };

    const error = turnBetween(reading, degrees);
    const driftShare = shareOf(DRIFT_WINDOW_S);
    driftDeg += (error - driftDeg) * driftShare;
    const deviations = driftDeg / (noiseDeg * Math.sqrt(driftShare / (2 - driftShare)));
    memoryS = Math.min(memoryS + elapsedS, LONGEST_MEMORY_S) / (1 + (deviations / TURN_DEVIATIONS) ** 6);

    const gain = shareOf(memoryS);
    driftDeg *= 1 - gain;
    reading = wrapDegrees(reading + error * gain);
    return reading;
  };
}
