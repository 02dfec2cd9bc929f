import type { Attitude } from '@/src/domain/compass/heading';
import type { ReportedAccuracy } from '@/src/domain/compass/trust';

export const SAMPLE_INTERVAL_MS = 33;

export interface MotionSample extends Attitude {
  /** False in a browser, which tells the field's direction and not its strength or dip. */
  inMicrotesla: boolean;
  accuracy: ReportedAccuracy | null;
}

export interface MotionSensors {
  /** Tells of samples, also of a phone at rest, until the result is called. Without a compass it tells nothing. */
  watch(tell: (sample: MotionSample) => void): () => void;
  /** Present where a browser withholds the sensors until it is asked from a tap. */
  askPermission?(): Promise<unknown>;
}
