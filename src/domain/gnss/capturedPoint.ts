import type { NtripProfile } from '@/src/contract/rtk';
import type { CorrectionSource, SurveyPoint } from '@/src/contract/survey';
import { mean, type CapturePass } from './captureCheck';
import { elapsedMs } from './epoch';
import type { Solution } from './solution';

/** A point as it was observed, before a measurement names and places it. */
export type CapturedPoint = Omit<SurveyPoint, 'id' | 'name' | 'e' | 'n' | 'u'>;

/** What a point keeps of its caster. The login is no part of it. */
export function sourceOf(profile: NtripProfile | null): CorrectionSource | null {
  if (!profile) return null;
  const { host, port, mountpoint, frame } = profile;
  return { host, port, mountpoint, frame };
}

/** Leaves out an estimate from before the tap, which may be a float solution's. */
function accuraciesDuring(samples: Solution[]): number[] {
  const startMs = samples[0]?.timeMs ?? 0;
  return samples.flatMap(({ accuracy, timeMs }) =>
    accuracy && elapsedMs(startMs, accuracy.timeMs) <= elapsedMs(startMs, timeMs ?? 0)
      ? accuracy.horizontalM
      : [],
  );
}

/** The point on the ground under a check that passed. */
export function toCapturedPoint(
  { antenna, spreadM, samples }: CapturePass,
  setting: Pick<CapturedPoint, 'poleHeightM' | 'corrections' | 'capturedAt'>,
): CapturedPoint {
  const last = samples.at(-1);
  const accuracies = accuraciesDuring(samples);
  return {
    ...setting,
    ...antenna,
    h: antenna.h - setting.poleHeightM,
    fix: 'fixed',
    hAccM: accuracies.length > 0 ? mean(accuracies) : spreadM,
    accuracySource: accuracies.length > 0 ? 'gst' : 'spread',
    sampleCount: samples.length,
    spreadM,
    satellites: last?.satellites ?? null,
    hdop: last?.hdop ?? null,
    correctionAgeS: last?.correctionAgeS ?? null,
    geoidSeparationM: last?.geoidSeparationM ?? null,
  };
}
