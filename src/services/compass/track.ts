import { circularMean, turnBetween } from '@/src/domain/bearings/angles';
import { headingOf, type Sight } from '@/src/domain/compass/heading';
import { createHeadingFilter, type HeadingFilter } from '@/src/domain/compass/headingFilter';
import { measureField, type FieldMeasure } from '@/src/domain/compass/trust';
import type { MotionSample } from './motion';

const KEPT_MS = 1000;
/** A hand does not wobble this far, so the phone was still being turned into place. */
const TURN_DEG = 5;

/** One sample with its filtered heading from magnetic north. */
export interface Frame extends MotionSample {
  degrees: number;
  atMs: number;
  /** Since the frame before, or 0 for the first. */
  elapsedMs: number;
}

/** The last second of the heading. */
export interface Track {
  /** Null, and a fresh start, when the sample gives no heading. */
  add(sample: MotionSample, atMs: number): Frame | null;
  clear(): void;
  latest(): Frame | undefined;
  mean(): { degrees: number; spreadDeg: number } | null;
  field(): FieldMeasure | null;
}

export function createTrack(sight: Sight): Track {
  let frames: Frame[] = [];
  let filter: HeadingFilter;

  return {
    add(sample, atMs) {
      const raw = headingOf(sample, sight);
      frames = raw === null ? [] : frames.filter((frame) => atMs - frame.atMs < KEPT_MS);
      if (raw === null) return null;

      const last = frames.at(-1);
      if (!last) filter = createHeadingFilter(raw);
      const elapsedMs = last ? Math.max(1, atMs - last.atMs) : 0;
      const frame = { ...sample, atMs, elapsedMs, degrees: last ? filter(raw, elapsedMs / 1000) : raw };
      frames.push(frame);
      return frame;
    },
    clear() {
      frames = [];
    },
    latest: () => frames.at(-1),
    mean() {
      const headings = frames.map(({ degrees }) => degrees);
      const latest = headings.at(-1);
      if (latest === undefined) return null;
      return circularMean(headings.filter((heading) => Math.abs(turnBetween(latest, heading)) < TURN_DEG));
    },
    field: () =>
      frames.length > 0 && frames.every((frame) => frame.inMicrotesla) ? measureField(frames) : null,
  };
}
