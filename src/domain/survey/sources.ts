import type { CorrectionSource, SurveyPoint } from '@/src/contract/survey';

/** `CGCS 2000` and `cgcs2000` name one frame. */
export const frameKeyOf = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\s_-]/g, '')
    .toLowerCase();

/** Mountpoints are case-sensitive. Host names and the labels that people give frames are not. */
export function isSameSource(a: CorrectionSource | null, b: CorrectionSource | null): boolean {
  if (!a || !b) return a === b;
  return (
    a.port === b.port &&
    a.mountpoint === b.mountpoint &&
    a.host.toLowerCase() === b.host.toLowerCase() &&
    (a.frame === b.frame || frameKeyOf(a.frame) === frameKeyOf(b.frame))
  );
}

/** A point that was corrected by something other than the present source. */
export function pointFromOtherSource(
  points: readonly SurveyPoint[],
  present: CorrectionSource | null,
): SurveyPoint | undefined {
  return points.find(({ corrections }) => !isSameSource(corrections, present));
}

/** Such as `CGCS2000 · caster.example:8003/RTCM32`. */
export function describeSource({ frame, host, port, mountpoint }: CorrectionSource): string {
  return [frame, `${host}:${port}/${mountpoint}`].filter(Boolean).join(' · ');
}
